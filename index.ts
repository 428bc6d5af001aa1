import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { deviceViews } from '@/components/deviceViews';
import { createHttpServices, NOAA_URL } from '@/services/createHttpServices';
import { deviceServices } from '@/services/deviceServices';
import { parseServerUrl } from '@/services/serverUrl';
import type { Services } from '@/services/services';

const serverUrl = parseServerUrl(Constants.expoConfig?.extra?.serverUrl);

const services: Services = {
  ...deviceServices,
  ...createHttpServices(NOAA_URL, serverUrl, deviceServices.clock),
  isSampleData: false,
};

registerRootComponent(() => createElement(App, { services, nativeViews: deviceViews }));
