import { getLoopbackUrl, LOOPBACK_ADDRESS } from '@dev/ports';
import { startHttpServer } from '@dev/upstream/startHttpServer';

const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.stop())));

/** Starts a loopback server that records its requests. It stops when the test ends. */
export async function startStubServer(createResponse) {
  const requests = [];
  const server = await startHttpServer({
    hostname: LOOPBACK_ADDRESS,
    port: 0,
    async fetch(request) {
      const url = new URL(request.url);
      requests.push({
        method: request.method,
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        headers: Object.fromEntries(request.headers),
        body: await request.text(),
      });
      return createResponse(request);
    },
  });
  runningServers.push(server);
  return { url: getLoopbackUrl(server.port), port: server.port, requests };
}
