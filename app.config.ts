import type { ExpoConfig } from 'expo/config';
import path from 'node:path';

import { version } from './package.json';

const BUNDLE_ID = 'app.ovalis';
const BACKGROUND_COLOR = '#030816';

const env: Record<string, string | undefined> = process.env;

// Absolute, because dev/ is a second project root that shares this configuration.
const getIconPath = (fileName: string) => path.join(__dirname, 'assets/icons', fileName);
const getPluginPath = (fileName: string) => path.join(__dirname, 'plugins', fileName);

const config: ExpoConfig = {
  name: 'Ovalis',
  slug: 'ovalis',
  scheme: 'ovalis',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: getIconPath('icon.png'),
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: BUNDLE_ID,
    googleServicesFile: env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: getIconPath('adaptive-icon.png'),
      monochromeImage: getIconPath('monochrome-icon.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without it, Android 12 and later deliver motion events at about 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: getIconPath('splash-icon.png'), imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Ovalis uses your location to show the aurora and the sky above you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-sensors',
      { motionPermission: 'Ovalis turns the compass and the sky as you move your phone.' },
    ],
    [
      'expo-notifications',
      {
        icon: getIconPath('notification-icon.png'),
        color: '#4ADE9B',
        defaultChannel: 'storm-alerts',
      },
    ],
    // The app is in English. A right-to-left phone would mirror its labels but not its charts.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    getPluginPath('withIosSourceMap.ts'),
    getPluginPath('withStorageBackup.ts'),
    getPluginPath('withoutFirebaseAutoInit.ts'),
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ],
  extra: {
    serverUrl: env.OVALIS_SERVER_URL,
    hasIosMapKey: Boolean(env.GOOGLE_MAPS_IOS_KEY),
    hasAndroidMapKey: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
  },
};

export default config;
