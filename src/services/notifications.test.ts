jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 'low', HIGH: 'high' },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'aa11' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

/** Loads the module afresh, because it sets its handler on import and keeps the last token. */
function loadService(platform = 'android') {
  jest.resetModules();
  jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', platform);
  return {
    application: jest.requireMock('expo-application'),
    expo: jest.requireMock('expo-notifications'),
    service: jest.requireActual('./notifications').deviceNotifications,
  };
}

function emitEvent(addListener, event) {
  addListener.mock.calls.forEach(([listener]) => listener(event));
}

describe('permission', () => {
  test.each([
    ['allowed', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['unasked on iOS', 'requestable', { status: 'undetermined', canAskAgain: true }],
    ['unasked on Android 13', 'requestable', { status: 'denied', canAskAgain: true }],
    ['refused permanently', 'denied', { status: 'denied', canAskAgain: false }],
    ['held but disabled', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('%s is "%s"', async (_situation, expected, response) => {
    const { expo, service } = loadService();
    expo.getPermissionsAsync.mockResolvedValue(response);
    expect(await service.getPermission()).toBe(expected);
  });
});

describe('Android channels', () => {
  test('an audible and a silent channel exist once a token is fetched', async () => {
    const { expo, service } = loadService('android');
    await service.fetchPushToken();
    expect(expo.setNotificationChannelAsync.mock.calls).toMatchObject([
      ['storm-alerts', { importance: 'high' }],
      ['storm-alerts-silent', { importance: 'low', sound: null }],
    ]);
  });

  test('they are created before the permission prompt', async () => {
    const { expo, service } = loadService('android');
    await service.requestPermission();
    expect(expo.setNotificationChannelAsync.mock.invocationCallOrder[1]).toBeLessThan(
      expo.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('iOS creates none', async () => {
    const { expo, service } = loadService('ios');
    await service.requestPermission();
    await service.fetchPushToken();
    expect(expo.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('push token', () => {
  test('an Android token carries its platform', async () => {
    const { service } = loadService('android');
    expect(await service.fetchPushToken()).toEqual({ platform: 'android', value: 'aa11' });
  });

  test.each([
    ['development', 'sandbox'],
    ['production', 'production'],
    [null, 'production'],
  ])('the iOS profile environment %s selects APNs %s', async (environment, apnsEnvironment) => {
    const { application, service } = loadService('ios');
    application.getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(environment);
    const token = await service.fetchPushToken();
    expect(token).toEqual({ platform: 'ios', value: 'aa11', apnsEnvironment });
  });

  test('the event that each fetch emits is no rotation', () => {
    const { expo, service } = loadService();
    const listener = jest.fn();
    service.subscribeToTokenRotation(listener);
    emitEvent(expo.addPushTokenListener, { data: 'aa11' });
    emitEvent(expo.addPushTokenListener, { data: 'aa11' });
    expect(listener).not.toHaveBeenCalled();
  });

  test('a rotation is reported once to a listener that fetches the new token', async () => {
    const { expo, service } = loadService();
    await service.fetchPushToken();
    const listener = jest.fn(() => emitEvent(expo.addPushTokenListener, { data: 'bb22' }));
    service.subscribeToTokenRotation(listener);
    emitEvent(expo.addPushTokenListener, { data: 'bb22' });
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  test('a tap is reported while the app runs', () => {
    const { expo, service } = loadService();
    const listener = jest.fn();
    service.subscribeToTaps(listener);
    emitEvent(expo.addNotificationResponseReceivedListener, {});
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('the tap that launched the app is reported once', () => {
    const { expo, service } = loadService();
    expo.getLastNotificationResponse.mockReturnValue({});
    expo.clearLastNotificationResponse.mockImplementation(() =>
      expo.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();
    service.subscribeToTaps(listener);
    service.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('a push is shown in the foreground', async () => {
  const [handler] = loadService().expo.setNotificationHandler.mock.lastCall;
  const behavior = await handler.handleNotification();
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});
