import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createHttpServices, NOAA_URL } from '@/services/createHttpServices';
import type { Services } from '@/services/services';

const isLive = process.env.EXPO_PUBLIC_DEV_LIVE === '1';

const DevApp = lazy(async () => {
  // Importing the phone's native modules would crash the browser.
  const { environment } = await (Platform.OS === 'web'
    ? import('./browser/environment')
    : import('./phone/environment'));
  const { deviceServices, nativeViews, upstreamUrl, serverUrl } = environment;
  const services: Services = {
    ...deviceServices,
    ...createHttpServices(isLive ? NOAA_URL : upstreamUrl, serverUrl, deviceServices.clock),
    isSampleData: !isLive,
  };
  return { default: () => createElement(App, { services, nativeViews }) };
});

registerRootComponent(DevApp);
