import { createForecastClient } from '@/services/http/forecastClient';
import { createBins } from '@test/fixtures';
import { startStubServer } from '@test/startStubServer';

import { startUpstream } from './startUpstream';
import { createUpstreamControl } from './upstreamControl';

let upstream;

async function startTestUpstream({ serverPort = 0, recordedBins } = {}) {
  upstream = await startUpstream({
    ports: { upstream: 0, apns: 0, server: serverPort },
    recordedBins,
  });
  return {
    control: createUpstreamControl(upstream.url),
    client: createForecastClient(upstream.url, Date.now),
  };
}

const fetchKpValues = async (client) => (await client.fetchKpForecast()).map((bin) => bin.kp);

afterEach(() => upstream.stop());

test('serves a recording instead of the sample', async () => {
  const { client } = await startTestUpstream({ recordedBins: createBins([7, 8]) });
  expect(await fetchKpValues(client)).toEqual([7, 8]);
});

test('serves replaced Kp values', async () => {
  const { control, client } = await startTestUpstream();
  await control.setKpValues([0, 9]);
  expect(await fetchKpValues(client)).toEqual([0, 9]);
});

test('serves an injected Kp in both products', async () => {
  const { control, client } = await startTestUpstream();
  const startUtc = await control.injectPredictedKp(7.33);
  const expectedBin = expect.objectContaining({ startUtc, kp: 7.33, kind: 'predicted' });
  expect(await client.fetchKpForecast()).toContainEqual(expectedBin);
  expect((await client.fetchOutlook()).bins).toContainEqual(expectedBin);
});

test('refuses to inject a Kp above 9', async () => {
  const { control } = await startTestUpstream();
  await expect(control.injectPredictedKp(10)).rejects.toMatchObject({ status: 400 });
});

test('answers 503 while failing', async () => {
  const { control, client } = await startTestUpstream();
  await control.setMode('failing');
  await expect(client.fetchSolarWind()).rejects.toMatchObject({ status: 503 });
});

test('serves the sample again after a reset', async () => {
  const { control, client } = await startTestUpstream();
  await control.setKpValues([0]);
  await control.setMode('failing');
  await control.resetState();
  expect(await fetchKpValues(client)).toHaveLength(24);
});

describe('/server/*', () => {
  test('forwards the method, path, query, credential and body', async () => {
    const server = await startStubServer(() => new Response(null, { status: 204 }));
    await startTestUpstream({ serverPort: server.port });
    const request = { method: 'PUT', headers: { authorization: 'Bearer id' }, body: '{}' };

    await fetch(`${upstream.url}/server/places?query=a`, request);

    expect(server.requests).toMatchObject([{ ...request, path: '/places', query: { query: 'a' } }]);
  });

  test.each([
    ['allows', 'http://localhost:8081', 'http://localhost:8081'],
    ['does not allow', 'https://example.com', null],
  ])('%s the origin %s', async (_description, origin, expectedHeader) => {
    await startTestUpstream();
    const response = await fetch(`${upstream.url}/server/registration`, {
      method: 'OPTIONS',
      headers: { origin },
    });
    expect(response.headers.get('access-control-allow-origin')).toBe(expectedHeader);
  });
});
