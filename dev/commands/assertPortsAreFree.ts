import { once } from 'node:events';
import { createServer } from 'node:net';

/** Throws an error that names the first of `ports` which cannot be bound at `bindAddress`. */
export async function assertPortsAreFree(
  ports: Record<string, number>,
  bindAddress: string,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, bindAddress);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the process that holds it, or set ` +
          'EXPO_PUBLIC_DEV_PORT_OFFSET to shift all development ports.',
      );
    });
    await once(server.close(), 'close');
  }
}
