import {
  createKpForecastResponse,
  createOutlookResponse,
  createSolarWindResponse,
} from '@dev/upstream/noaaResponses';
import { NOW_MS } from '@test/fixtures';
import { startStubServer } from '@test/startStubServer';

import { createForecastClient } from './forecastClient';

const KP_RESPONSE = createKpForecastResponse(NOW_MS, [3]);

async function createClient(...responses) {
  const { url, requests } = await startStubServer(() => responses.shift());
  return { client: createForecastClient(url, () => NOW_MS), requests };
}

test.each([
  {
    method: 'fetchKpForecast',
    path: '/products/noaa-planetary-k-index-forecast.json',
    body: KP_RESPONSE,
    expected: [{ kp: 3, fetchedAt: NOW_MS }],
  },
  {
    method: 'fetchOutlook',
    path: '/text/3-day-forecast.txt',
    body: createOutlookResponse(NOW_MS, [9]),
    expected: { outlook: { gLevels: [5, 0, 0], fetchedAt: NOW_MS } },
  },
  {
    method: 'fetchSolarWind',
    path: '/products/geospace/propagated-solar-wind-1-hour.json',
    body: createSolarWindResponse(NOW_MS),
    expected: { bzNt: -6.4, fetchedAt: NOW_MS },
  },
])('$method parses $path', async ({ method, path, body, expected }) => {
  const { client, requests } = await createClient(new Response(body));
  expect(await client[method]()).toMatchObject(expected);
  expect(requests).toMatchObject([{ method: 'GET', path }]);
});

test('repeats the request after a truncated body', async () => {
  const { client } = await createClient(
    new Response(KP_RESPONSE.slice(0, 20)),
    new Response(KP_RESPONSE),
  );
  expect(await client.fetchKpForecast()).toMatchObject([{ kp: 3 }]);
});

test('rejects after a second invalid body', async () => {
  const { client } = await createClient(
    new Response('[]'),
    new Response('[]'),
    new Response(KP_RESPONSE),
  );
  await expect(client.fetchKpForecast()).rejects.toThrow('no Kp value');
});

test('does not repeat the request after an error status', async () => {
  const { client } = await createClient(
    new Response('', { status: 503 }),
    new Response(KP_RESPONSE),
  );
  await expect(client.fetchKpForecast()).rejects.toMatchObject({ status: 503 });
});
