import Constants from 'expo-constants';

import { GoogleMapPicker } from './GoogleMapPicker';
import type { NativeViews } from './NativeViewsContext';

export const deviceViews: NativeViews = {
  // Google's SDK ends the process when a map is created without a key.
  MapPicker: Constants.expoConfig?.extra?.hasGoogleMapsKeys === true ? GoogleMapPicker : null,
};
