import Constants from 'expo-constants';

import { deviceViews } from '@/components/deviceViews';
import { deviceServices } from '@/services/deviceServices';

import type { DevEnvironment } from '../environment';
import { DEV_PORTS } from '../ports';
import { loadStandInPushToken } from '../standInPushToken';

// The upstream and the server run on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

/** A development build without Firebase or APNs credentials gets no token from the system. */
const fetchPushToken = () =>
  deviceServices.notifications.fetchPushToken().catch(loadStandInPushToken);

export const environment: DevEnvironment = {
  deviceServices: {
    ...deviceServices,
    notifications: { ...deviceServices.notifications, fetchPushToken },
  },
  nativeViews: deviceViews,
  upstreamUrl: `http://${hostname}:${DEV_PORTS.upstream}`,
  serverUrl: `http://${hostname}:${DEV_PORTS.server}`,
};
