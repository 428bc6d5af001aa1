import { inspect } from 'node:util';

import { TROMSO } from '@test/fixtures';
import { startStubServer } from '@test/startStubServer';

import { createPushGateway } from './pushGateway';

const DEVICE_ID = '7b1e4a52-3c0d-4f6e-9a88-5d2c1b0e7f43';
const TOKEN = { platform: 'ios', value: 'ab12', apnsEnvironment: 'sandbox' };

async function createGateway(response = new Response(null, { status: 204 })) {
  const { url, requests } = await startStubServer(() => response);
  return { gateway: createPushGateway(url), requests };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['register', 'PUT'],
  ['unregister', 'DELETE'],
])('%s sends a %s with the device ID as the credential', async (operation, method) => {
  const { gateway, requests } = await createGateway();
  await gateway[operation](DEVICE_ID, TOKEN, 2, []);
  expect(requests).toMatchObject([
    { method, path: '/registration', headers: { authorization: `Bearer ${DEVICE_ID}` } },
  ]);
});

test('sends only the coordinates of a station', async () => {
  const { gateway, requests } = await createGateway();
  await gateway.register(DEVICE_ID, TOKEN, 2, [{ ...TROMSO, lat: 69.7, lon: 19 }]);
  expect(JSON.parse(requests[0].body)).toEqual({
    token: TOKEN,
    threshold: 2,
    stations: [{ lat: 69.7, lon: 19 }],
  });
});

test("reports a refusal with the server's code", async () => {
  const body = { code: 'pushProviderDisabled', message: 'no credentials' };
  const { gateway } = await createGateway(Response.json(body, { status: 503 }));
  await expect(gateway.register(DEVICE_ID, TOKEN, 1, [])).rejects.toMatchObject({
    reason: 'refused',
    code: 'pushProviderDisabled',
  });
});

test.each([
  ['a reverse proxy', 502],
  ['a captive portal', 200],
])('reports the server as unreachable when %s answers', async (_description, status) => {
  const { gateway } = await createGateway(new Response('<html></html>', { status }));
  await expect(gateway.unregister(DEVICE_ID)).rejects.toMatchObject({ reason: 'unreachable' });
});

describe('when the server does not answer within 10 s', () => {
  async function getTimeoutError() {
    const { gateway } = await createGateway(new Promise(() => {}));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const request = gateway.register(DEVICE_ID, TOKEN, 1, []).catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);
    return request;
  }

  test('reports it as unreachable', async () => {
    expect(await getTimeoutError()).toMatchObject({ reason: 'unreachable' });
  });

  test('keeps the device ID out of the error', async () => {
    expect(inspect(await getTimeoutError(), { depth: null })).not.toContain(DEVICE_ID);
  });
});
