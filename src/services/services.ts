import type { AssetReader } from './assetReader';
import type { Clock } from './clock';
import type { Haptics } from './haptics';
import type { ForecastClient } from './http/forecastClient';
import type { PlaceSearch } from './http/placeSearch';
import type { PushGateway } from './http/pushGateway';
import type { TleClient } from './http/tleClient';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Locator } from './locator';
import type { MotionSensor } from './motionSensor';
import type { Notifications } from './notifications';

export interface HttpServices {
  forecastClient: ForecastClient;
  placeSearch: PlaceSearch;
  pushGateway: PushGateway;
  tleClient: TleClient;
}

/** Everything outside the app's own code. An entry point creates these and passes them to `App`. */
export interface Services extends HttpServices {
  appVersion: string;
  assetReader: AssetReader;
  clock: Clock;
  createUuid: () => string;
  haptics: Haptics;
  /** True when `forecastClient` does not reach NOAA; the screens then say "Sample data". */
  isSampleData: boolean;
  links: Links;
  locale: Locale;
  locator: Locator;
  motionSensor: MotionSensor;
  notifications: Notifications;
  /** Encrypted, and never restored to another phone. */
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
}

export type DeviceServices = Omit<Services, keyof HttpServices | 'isSampleData'>;
