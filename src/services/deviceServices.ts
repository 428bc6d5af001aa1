import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { deviceAssetReader } from './assetReader';
import { systemClock } from './clock';
import { deviceHaptics } from './haptics';
import { deviceStorage } from './keyValueStorage';
import { deviceLinks } from './links';
import { deviceLocale } from './locale';
import { deviceLocator } from './locator';
import { deviceMotionSensor } from './motionSensor';
import { deviceNotifications } from './notifications';
import { deviceSecureStorage } from './secureStorage';
import type { DeviceServices } from './services';

export const deviceServices: DeviceServices = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  assetReader: deviceAssetReader,
  clock: systemClock,
  createUuid: randomUUID,
  haptics: deviceHaptics,
  links: deviceLinks,
  locale: deviceLocale,
  locator: deviceLocator,
  motionSensor: deviceMotionSensor,
  notifications: deviceNotifications,
  secureStorage: deviceSecureStorage,
  storage: deviceStorage,
};
