import { serveStatic } from '@hono/node-server/serve-static';
import { expect, test as baseTest } from '@playwright/test';
import { Hono } from 'hono';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOOPBACK_ADDRESS } from '@dev/ports';
import { startHttpServer } from '@dev/upstream/startHttpServer';
import { startUpstream } from '@dev/upstream/startUpstream';
import { createUpstreamControl, type UpstreamControl } from '@dev/upstream/upstreamControl';

import { TestServer } from './TestServer';
import { EXPORT_DIRECTORY, TEST_PORTS } from './environment';
import { collectPageErrors } from './pageErrors';

export { expect };

interface Fixtures {
  /**
   * The time at which the app and the upstream start. The server's clock cannot be set, so a test
   * of its alerts passes null, which selects the system time.
   */
  startTimeMs: number | null;
  upstream: UpstreamControl;
  server: TestServer;
}

/** A dark evening in northern Europe, with a crescent Moon and Vega above the horizon. */
const DEFAULT_START_TIME_MS = Date.parse('2027-03-13T19:40:00Z');

/** Each test gets a new stand-in upstream, and a new server process with an empty database. */
export const test = baseTest.extend<Fixtures>({
  startTimeMs: [DEFAULT_START_TIME_MS, { option: true }],

  upstream: async ({ startTimeMs }, provide) => {
    const clock = { getTimeMs: () => startTimeMs ?? Date.now() };
    const upstream = await startUpstream({ ports: TEST_PORTS, clock });
    await provide(createUpstreamControl(upstream.url));
    await upstream.stop();
  },

  server: [
    // Depends on `upstream` because the server polls it at start.
    async ({ upstream: _upstream }, provide) => {
      const dataDirectory = await mkdtemp(path.join(tmpdir(), 'ovalis-e2e-'));
      const server = new TestServer(dataDirectory);
      try {
        await server.start();
        await provide(server);
      } finally {
        await server.stop();
        await rm(dataDirectory, { recursive: true });
      }
    },
    { auto: true },
  ],

  context: async ({ context }, provide) => {
    const appServer = await startHttpServer({
      fetch: new Hono().use(serveStatic({ root: EXPORT_DIRECTORY })).fetch,
      hostname: LOOPBACK_ADDRESS,
      port: TEST_PORTS.metro,
    });
    await provide(context);
    await appServer.stop();
  },

  page: async ({ page, startTimeMs }, provide) => {
    const errorMessages = collectPageErrors(page);
    await page.clock.install({ time: startTimeMs ?? Date.now() });
    await provide(page);
    expect(errorMessages, 'page and shader errors').toEqual([]);
  },
});

/** Resolves once the server has begun two more polls, by which time it has completed one. */
export async function waitForServerPoll(upstream: UpstreamControl): Promise<void> {
  const getResponseCount = async () => (await upstream.getStatus()).kpResponseCount;
  const initialCount = await getResponseCount();
  await expect.poll(getResponseCount).toBeGreaterThanOrEqual(initialCount + 2);
}
