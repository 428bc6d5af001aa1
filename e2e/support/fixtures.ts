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

export { expect };

/** Each test gets a new stand-in upstream, and a new server process with an empty database. */
export const test = baseTest.extend<{ upstream: UpstreamControl; server: TestServer }>({
  upstream: async ({}, provide) => {
    const upstream = await startUpstream({ ports: TEST_PORTS });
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
});

/** Resolves once the server has begun two more polls, by which time it has completed one. */
export async function waitForServerPoll(upstream: UpstreamControl): Promise<void> {
  const getResponseCount = async () => (await upstream.getStatus()).kpResponseCount;
  const initialCount = await getResponseCount();
  await expect.poll(getResponseCount).toBeGreaterThanOrEqual(initialCount + 2);
}
