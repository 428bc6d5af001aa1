import { createAdaptorServer } from '@hono/node-server';
import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';

interface RunningHttpServer {
  port: number;
  /** Also closes open connections, which would otherwise keep the server alive. */
  stop(): Promise<void>;
}

/** Resolves once the server listens, and rejects when it cannot. Port 0 selects a free port. */
export async function startHttpServer(
  options: Parameters<typeof createAdaptorServer>[0] & { hostname: string; port: number },
): Promise<RunningHttpServer> {
  const server = createAdaptorServer({ ...options, overrideGlobalObjects: false });
  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  await once(server.listen(options.port, options.hostname), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const closed = once(server.close(), 'close');
      sockets.forEach((socket) => socket.destroy());
      await closed;
    },
  };
}
