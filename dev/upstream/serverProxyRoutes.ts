import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { proxy } from 'hono/proxy';

import { LOOPBACK_ADDRESS } from '../ports';

const PATH_PREFIX = '/server';

/**
 * Forwards /server/* to the Rust server at `serverUrl`, adding the CORS headers that only the
 * browser preview needs.
 */
export function createServerProxyRoutes(serverUrl: string) {
  return new Hono()
    .basePath(PATH_PREFIX)
    .use(
      cors({
        origin: (origin, context) => (isPreviewOrigin(origin, context.req.url) ? origin : null),
      }),
    )
    .all('/*', async (context) => {
      const { pathname, search } = new URL(context.req.url);
      const targetUrl = serverUrl + pathname.slice(PATH_PREFIX.length) + search;
      try {
        return await proxy(targetUrl, { raw: context.req.raw });
      } catch {
        return context.text(`No response from the server at ${serverUrl}`, 502);
      }
    });
}

/** The preview is served by this computer, under a loopback name or the name in `requestUrl`. */
function isPreviewOrigin(origin: string, requestUrl: string): boolean {
  const hostnames = ['localhost', LOOPBACK_ADDRESS, new URL(requestUrl).hostname];
  return URL.canParse(origin) && hostnames.includes(new URL(origin).hostname);
}
