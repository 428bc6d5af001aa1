import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { deviceLocator } from './locator';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 69.6, longitude: 19 } });
});

describe('requestPosition', () => {
  test('returns a new fix', async () => {
    expect(await deviceLocator.requestPosition()).toEqual({
      status: 'located',
      position: { lat: 69.6, lon: 19 },
    });
  });

  test('prefers a recent fix', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });
    expect((await deviceLocator.requestPosition()).position).toEqual({ lat: 1, lon: 2 });
  });

  test('does not request a permission that is granted', async () => {
    await deviceLocator.requestPosition();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('uses GPS without a settings dialog on Android, and the defaults on iOS', async () => {
    await deviceLocator.requestPosition();
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      Platform.OS === 'android' ? { accuracy: 4, mayShowUserSettingsDialog: false } : undefined,
    );
  });

  test('reports a denied permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await deviceLocator.requestPosition()).toEqual({ status: 'denied' });
  });

  test('reports that location is switched off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await deviceLocator.requestPosition()).toEqual({ status: 'disabled' });
  });

  test('times out after 15 s without a fix', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const result = deviceLocator.requestPosition();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await result).toEqual({ status: 'timedOut' });
  });

  test('does not count the permission prompt towards the timeout', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    Location.requestForegroundPermissionsAsync.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 60_000, { granted: true })),
    );
    const result = deviceLocator.requestPosition();
    await jest.advanceTimersByTimeAsync(60_000);
    expect((await result).status).toBe('located');
  });

  test('reports a native error as unavailable', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('No provider'));
    expect(await deviceLocator.requestPosition()).toEqual({ status: 'unavailable' });
  });
});

describe('canLocateSilently', () => {
  test.each([
    { granted: true, isEnabled: true, expected: true },
    { granted: false, isEnabled: true, expected: false },
    { granted: true, isEnabled: false, expected: false },
  ])(
    'is $expected when granted is $granted and enabled is $isEnabled',
    async ({ granted, isEnabled, expected }) => {
      Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
      Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
      expect(await deviceLocator.canLocateSilently()).toBe(expected);
    },
  );

  test('never asks for permission', async () => {
    await deviceLocator.canLocateSilently();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});
