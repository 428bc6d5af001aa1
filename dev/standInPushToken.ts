import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { PushToken } from '@/services/http/pushGateway';
import { deviceStorage } from '@/services/keyValueStorage';

const STORAGE_KEY = 'ovalis-dev/pushToken';

/** A token that only the stand-in providers accept. Like a real one, it is unique to an install. */
export async function loadStandInPushToken(): Promise<PushToken> {
  // The server accepts only hexadecimal APNs tokens.
  const value =
    (await deviceStorage.getItem(STORAGE_KEY)) ?? randomUUID().replaceAll('-', '').repeat(2);
  await deviceStorage.setItem(STORAGE_KEY, value);
  return Platform.OS === 'android'
    ? { platform: 'android', value }
    : { platform: 'ios', value, apnsEnvironment: 'sandbox' };
}
