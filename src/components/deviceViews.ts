import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { AndroidDatePicker, IosDatePicker } from './NativeDatePicker';
import { GoogleMapPicker } from './GoogleMapPicker';
import type { NativeViews } from './NativeViewsContext';

export const deviceViews: NativeViews = {
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  // Google's SDK ends the process when a map is created without a key.
  MapPicker: Constants.expoConfig?.extra?.hasGoogleMapsKeys === true ? GoogleMapPicker : null,
};
