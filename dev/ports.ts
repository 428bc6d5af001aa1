/** Lets several checkouts run at once. Expo inlines the variable into the app's bundle. */
export const DEV_PORT_OFFSET = Number(process.env.EXPO_PUBLIC_DEV_PORT_OFFSET ?? 0);

export const DEV_PORTS = getDevPorts(DEV_PORT_OFFSET);
export type DevPorts = typeof DEV_PORTS;

export const LOOPBACK_ADDRESS = '127.0.0.1';

export function getDevPorts(offset: number) {
  return {
    metro: 8081 + offset,
    server: 8787 + offset,
    upstream: 8788 + offset,
    apns: 8789 + offset,
  };
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_ADDRESS}:${port}`;
}
