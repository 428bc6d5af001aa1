import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { GeoPosition } from '@/domain/geo/position';
import type { SkyObject } from '@/domain/skyObject';
import type { Observer } from '@/domain/stations/station';

export type TabParamList = {
  Globe: undefined;
  Forecast: undefined;
  Sky: undefined;
  Stations: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits the station `stationId`, or adds one, optionally starting from `position`. */
  StationEditor: { stationId?: string; position?: GeoPosition } | undefined;
  /** The compass for a place other than the selected observer. */
  Compass: { observer: Observer };
  /** `observer` defaults to the selected one. */
  SunMoon: { observer: Observer } | undefined;
  Cameras: undefined;
  /** Opens tracking `object` when one is given. */
  SkyView: { object: SkyObject } | undefined;
  ObjectDetail: { object: SkyObject };
  Privacy: undefined;
  Credits: undefined;
  DemoVideo: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
