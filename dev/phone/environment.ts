
import { deviceViews } from '@/components/deviceViews';
import { deviceServices } from '@/services/deviceServices';
import Constants from 'expo-constants';

import type { DevEnvironment } from '../environment';
import { DEV_PORTS } from '../ports';

// The upstream and the server run on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

export const environment: DevEnvironment = {
  deviceServices,
  nativeViews: deviceViews,
  upstreamUrl: `http://${hostname}:${DEV_PORTS.upstream}`,
  serverUrl: `http://${hostname}:${DEV_PORTS.server}`,
};
