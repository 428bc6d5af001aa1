import { randomUUID } from 'expo-crypto';

import { systemClock } from '@/services/clock';
import { deviceHaptics } from '@/services/haptics';
import { deviceStorage } from '@/services/keyValueStorage';
import { deviceLocale } from '@/services/locale';
import { deviceLocator } from '@/services/locator';

import { BrowserDatePicker } from './BrowserDatePicker';
import { WorldMapPicker } from './WorldMapPicker';
import { browserAssetReader } from './assetReader';
import { browserLinks } from './links';
import { browserMotionSensor } from './motionSensor';
import { browserNotifications } from './notifications';
import { version } from '../../package.json';
import type { DevEnvironment } from '../environment';
import { DEV_PORTS } from '../ports';

// The slider's web implementation measures its left edge only after a resize. Without one, its thumb
// is offset from the pointer.
window.addEventListener('pointerdown', () => window.dispatchEvent(new Event('resize')), {
  capture: true,
});

const upstreamUrl = `http://${window.location.hostname}:${DEV_PORTS.upstream}`;

export const environment: DevEnvironment = {
  deviceServices: {
    appVersion: version,
    assetReader: browserAssetReader,
    clock: systemClock,
    createUuid: randomUUID,
    haptics: deviceHaptics,
    links: browserLinks,
    locale: deviceLocale,
    locator: deviceLocator,
    motionSensor: browserMotionSensor,
    notifications: browserNotifications,
    secureStorage: deviceStorage,
    storage: deviceStorage,
  },
  nativeViews: {
    DatePicker: BrowserDatePicker,
    MapPicker: WorldMapPicker,
  },
  upstreamUrl,
  // The upstream forwards this path to the server and adds the CORS headers that a browser needs.
  serverUrl: `${upstreamUrl}/server`,
};
