import * as SecureStore from 'expo-secure-store';

import { deviceSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => `value of ${key}`),
  setItemAsync: jest.fn(),
}));

test('an item is written for this device only', async () => {
  await deviceSecureStorage.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

test('an item is read from the secure store', async () => {
  expect(await deviceSecureStorage.getItem('key')).toBe('value of key');
});
