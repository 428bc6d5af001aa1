import { randomUUID } from 'node:crypto';

import { systemClock } from '@/services/clock';
import { FakePushGateway } from '@dev/FakePushGateway';

import { FakeForecastClient } from './FakeForecastClient';
import { FakeMotionSensor } from './FakeMotionSensor';
import { FakeNotifications } from './FakeNotifications';
import { FakePlaceSearch } from './FakePlaceSearch';
import { FakeStorage } from './FakeStorage';
import { fileAssetReader } from './fileAssetReader';

/** A phone in Norway that is online and denies location. Jest's fake timers control its clock. */
export function createFakeServices(overrides = {}) {
  return {
    appVersion: '1.2.3',
    assetReader: fileAssetReader,
    clock: systemClock,
    createUuid: randomUUID,
    forecastClient: new FakeForecastClient(),
    haptics: { playSelection: jest.fn(), playImpact: jest.fn() },
    isSampleData: false,
    links: { openUrl: jest.fn(async () => true), openSystemSettings: jest.fn(async () => true) },
    locale: {
      getTimeZone: jest.fn(() => 'Europe/Oslo'),
      getLocaleSettings: jest.fn(() => ({ units: 'metric', clock: '24h' })),
    },
    locator: {
      canLocateSilently: jest.fn(async () => false),
      requestPosition: jest.fn(async () => ({ status: 'denied' })),
    },
    motionSensor: new FakeMotionSensor(),
    notifications: new FakeNotifications(),
    placeSearch: new FakePlaceSearch(),
    pushGateway: new FakePushGateway(),
    secureStorage: new FakeStorage(),
    storage: new FakeStorage(),
    tleClient: { fetchTles: jest.fn(async () => []) },
    ...overrides,
  };
}
