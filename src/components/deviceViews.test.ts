import { Platform } from 'react-native';

import { deviceViews } from './deviceViews';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasIosMapKey: true, hasAndroidMapKey: false } },
}));
jest.mock('./GoogleMapPicker', () => ({ GoogleMapPicker: 'GoogleMapPicker' }));
jest.mock('./NativeDatePicker', () => ({}));

test('a build with only the iOS map key has a map only on iOS', () => {
  expect(deviceViews.MapPicker).toBe(Platform.OS === 'ios' ? 'GoogleMapPicker' : null);
});
