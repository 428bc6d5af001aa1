// An offset lets several checkouts run at once. Expo inlines the variable into the app's bundle.
const portOffset = Number(process.env.EXPO_PUBLIC_DEV_PORT_OFFSET ?? 0);

export const DEV_PORTS = {
  metro: 8081 + portOffset,
  server: 8787 + portOffset,
  upstream: 8788 + portOffset,
  apns: 8789 + portOffset,
};
