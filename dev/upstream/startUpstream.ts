import { getConnInfo } from '@hono/node-server/conninfo';
import { type ErrorHandler, Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ipRestriction } from 'hono/ip-restriction';
import { createServer as createHttp2Server } from 'node:http2';

import type { KpForecastBin } from '@/domain/forecast/types';
import { type Clock, systemClock } from '@/services/clock';

import { UpstreamState } from './UpstreamState';
import { createControlRoutes } from './controlRoutes';
import { createDataRoutes } from './dataRoutes';
import { createApnsRoutes, createFcmRoutes } from './pushRoutes';
import type { ReceivedPush } from './receivedPush';
import { createServerProxyRoutes } from './serverProxyRoutes';
import { startHttpServer } from './startHttpServer';
import { type DevPorts, getLoopbackUrl, LOOPBACK_ADDRESS } from '../ports';

interface UpstreamOptions {
  ports: Omit<DevPorts, 'metro'>;
  /** The push and control routes answer only loopback clients, whatever this address is. */
  bindAddress?: string;
  /** A recorded forecast to serve instead of the sample. */
  recordedBins?: readonly KpForecastBin[];
  /** The time that the forecast and the element sets are shifted to. */
  clock?: Clock;
  onPush?: (push: ReceivedPush) => void;
}

/** Apart from an `HTTPException`, a route throws only when it cannot parse the request body. */
const handleRouteError: ErrorHandler = (error, context) =>
  error instanceof HTTPException ? error.getResponse() : context.text(error.message, 400);

/** Starts the stand-in for NOAA, CelesTrak, FCM and, on a second port for HTTP/2, APNs. */
export async function startUpstream(options: UpstreamOptions) {
  const {
    ports,
    bindAddress = LOOPBACK_ADDRESS,
    recordedBins,
    clock = systemClock,
    onPush,
  } = options;
  const state = new UpstreamState(recordedBins);
  const recordPush = (push: ReceivedPush) => {
    state.pushes.push(push);
    onPush?.(push);
  };

  const app = new Hono()
    .route('/', createDataRoutes(state, clock))
    .route('/', createServerProxyRoutes(getLoopbackUrl(ports.server)))
    .use(ipRestriction(getConnInfo, { allowList: [LOOPBACK_ADDRESS] }))
    .route('/', createFcmRoutes(recordPush))
    .route('/control', createControlRoutes(state, clock))
    .onError(handleRouteError);

  const mainServer = await startHttpServer({
    fetch: app.fetch,
    hostname: bindAddress,
    port: ports.upstream,
  });
  const apnsServer = await startHttpServer({
    fetch: createApnsRoutes(recordPush).onError(handleRouteError).fetch,
    createServer: createHttp2Server,
    hostname: LOOPBACK_ADDRESS,
    port: ports.apns,
  });

  return {
    url: getLoopbackUrl(mainServer.port),
    apnsUrl: getLoopbackUrl(apnsServer.port),
    async stop() {
      await Promise.all([mainServer.stop(), apnsServer.stop()]);
    },
  };
}
