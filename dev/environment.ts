import type { NativeViews } from '@/components/NativeViewsContext';
import type { DeviceServices } from '@/services/services';

/** What differs between a development build on a phone and the browser preview. */
export interface DevEnvironment {
  deviceServices: DeviceServices;
  nativeViews: NativeViews;
  upstreamUrl: string;
  serverUrl: string;
}
