import { randomBytes, randomUUID } from 'node:crypto';

import { createPushGateway } from '@/services/http/pushGateway';

import { expect, test, waitForServerPoll } from './support/fixtures';

const STATIONS = [{ lat: 69.6, lon: 19 }];
const TOKENS = {
  APNs: { platform: 'ios', value: randomBytes(32).toString('hex'), apnsEnvironment: 'sandbox' },
  FCM: { platform: 'android', value: randomBytes(105).toString('base64url') },
} as const;

test.use({ startTimeMs: null });

for (const [provider, token] of Object.entries(TOKENS)) {
  test.describe(`a device registered with ${provider} at threshold G1`, () => {
    const deviceId = randomUUID();

    test.beforeEach(async ({ upstream, server }) => {
      await upstream.setKpValues(Array(24).fill(2));
      await waitForServerPoll(upstream);
      await createPushGateway(server.url).register(deviceId, token, 1, STATIONS);
    });

    test('gets one push for a predicted Kp of 5.33, and none for a repeat', async ({
      upstream,
    }) => {
      await upstream.injectPredictedKp(5.33);
      await expect.poll(upstream.listPushes).toHaveLength(1);

      await upstream.injectPredictedKp(5.33);
      await waitForServerPoll(upstream);

      expect(await upstream.listPushes()).toMatchObject([
        { provider, token: token.value, title: expect.stringContaining('G1'), data: { level: 1 } },
      ]);
    });

    test('gets no second push after the server restarts', async ({ upstream, server }) => {
      await upstream.injectPredictedKp(5.33);
      await expect.poll(upstream.listPushes).toHaveLength(1);

      await server.restart();
      await waitForServerPoll(upstream);

      expect(await upstream.listPushes()).toHaveLength(1);
    });

    test('gets no push after it unregisters', async ({ upstream, server }) => {
      await createPushGateway(server.url).unregister(deviceId);

      await upstream.injectPredictedKp(5.33);
      await waitForServerPoll(upstream);

      expect(await upstream.listPushes()).toEqual([]);
    });
  });
}
