import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { GoogleMapPicker } from './GoogleMapPicker';
import { AndroidDatePicker, IosDatePicker } from './NativeDatePicker';
import type { NativeViews } from './NativeViewsContext';

const isIos = Platform.OS === 'ios';
const extra = Constants.expoConfig?.extra;
const hasMapKey = Boolean(isIos ? extra?.hasIosMapKey : extra?.hasAndroidMapKey);

export const deviceViews: NativeViews = {
  DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
  // Google's SDK ends the process when a map is created without a key.
  MapPicker: hasMapKey ? GoogleMapPicker : null,
};
