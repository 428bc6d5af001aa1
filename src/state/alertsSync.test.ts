import { SECOND_MS } from '@/domain/time/duration';
import { FakeStorage } from '@test/FakeStorage';
import { createFakeServices } from '@test/createFakeServices';
import { createStations, HOBART, TROMSO } from '@test/fixtures';

import { selectAlertFailure, selectAlertStatus } from './alerts';
import { refreshAlerts } from './alertsSync';
import { dismissNotice, selectNotice } from './notice';
import { SETTINGS_KEY, STORED_DOCUMENTS } from './persistence/documents';
import { loadStore } from './persistence/loadStore';
import { resumeSaving } from './persistence/saveDocuments';
import { updateSettings } from './settings';
import { deleteStation, saveStation } from './stations';

const ENABLED = { settings: { alertsEnabled: true } };
const FAILURE_NOTICE = 'Could not update your storm alerts. Settings has the details.';

let services;
let store;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  jest.spyOn(services.pushGateway, 'register');
  jest.spyOn(services.pushGateway, 'unregister');
});

async function dispatchAction(action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

/** Secure storage and the server keep their content from an earlier launch. */
async function launchStore(stored = {}) {
  services.storage = new FakeStorage(stored);
  store = await loadStore(services);
  await dispatchAction(refreshAlerts());
}

const setAlertsEnabled = (alertsEnabled) => dispatchAction(updateSettings({ alertsEnabled }));
const listRegistrations = () => [...services.pushGateway.registrations.values()];

describe('before alerts are first turned on', () => {
  test('nothing is sent to the server or the push service', async () => {
    await launchStore();
    await dispatchAction(updateSettings({ stormThreshold: 3 }));
    expect(services.pushGateway.register).not.toHaveBeenCalled();
    expect(services.pushGateway.unregister).not.toHaveBeenCalled();
    expect(services.notifications.fetchPushToken).not.toHaveBeenCalled();
  });

  test('no device ID exists', async () => {
    await launchStore();
    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('the device ID', () => {
  test('is the same after a restart', async () => {
    await launchStore(ENABLED);
    await launchStore(ENABLED);
    expect(listRegistrations()).toHaveLength(1);
  });

  test('is in neither the store nor ordinary storage', async () => {
    await launchStore(ENABLED);
    const [deviceId] = services.pushGateway.registrations.keys();
    expect(JSON.stringify([store.getState(), ...services.storage.items])).not.toContain(deviceId);
  });

  test('is not sent when it cannot be stored', async () => {
    services.secureStorage.isFull = true;
    await launchStore(ENABLED);
    expect(listRegistrations()).toEqual([]);
    expect(selectAlertFailure(store.getState())).toBe('noSecureStorage');
  });
});

describe('permission', () => {
  test('is not requested at launch', async () => {
    await launchStore(ENABLED);
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested each time alerts turn on', async () => {
    await launchStore();
    for (const alertsEnabled of [true, false, true]) await setAlertsEnabled(alertsEnabled);
    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(2);
  });
});

describe('requests', () => {
  test('an unrelated setting sends nothing', async () => {
    await launchStore(ENABLED);
    await dispatchAction(updateSettings({ nightVision: true }));
    expect(services.pushGateway.register).toHaveBeenCalledTimes(1);
  });

  test('changes during a request wait for it, and only the latest is sent', async () => {
    services.pushGateway.mode = 'slow';
    await launchStore(ENABLED);
    await dispatchAction(updateSettings({ stormThreshold: 2 }));
    await dispatchAction(updateSettings({ stormThreshold: 4 }));
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    const { calls } = services.pushGateway.register.mock;
    expect(calls.map(([, , threshold]) => threshold)).toEqual([1, 4]);
  });

  test('the confirmation of an older request leaves a newer change pending', async () => {
    await launchStore();
    services.pushGateway.mode = 'slow';
    services.pushGateway.register.mockResolvedValueOnce();
    store.dispatch(updateSettings({ alertsEnabled: true }));
    await dispatchAction(updateSettings({ stormThreshold: 2 }));
    expect(selectAlertStatus(store.getState())).toBe('pending');
  });

  test('the token fetch times out after 10 seconds', async () => {
    services.notifications.fetchPushToken.mockReturnValue(new Promise(() => {}));
    await launchStore(ENABLED);
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    expect(selectAlertFailure(store.getState())).toBe('noPushToken');
  });

  test('a refresh restores a registration that the server lost', async () => {
    await launchStore(ENABLED);
    services.pushGateway.registrations.clear();
    await dispatchAction(refreshAlerts());
    expect(listRegistrations()).toHaveLength(1);
  });

  test('a reinstall that kept the device ID removes the old registration', async () => {
    await launchStore(ENABLED);
    await launchStore();
    expect(listRegistrations()).toEqual([]);
  });
});

describe('stations', () => {
  const stations = createStations({ ...TROMSO, notify: true }, { ...HOBART, notify: true });

  beforeEach(() => launchStore({ ...ENABLED, stations }));

  test('a deleted station leaves the registration', async () => {
    await dispatchAction(deleteStation(stations[0].id));
    expect(listRegistrations()[0].stations).toEqual([{ lat: -42.9, lon: 147.3 }]);
  });

  test('muting the last station unregisters', async () => {
    for (const station of stations)
      await dispatchAction(saveStation({ ...station, notify: false }));
    expect(listRegistrations()).toEqual([]);
  });

  test('renaming a station sends nothing', async () => {
    await dispatchAction(saveStation({ ...stations[0], name: 'Home' }));
    expect(services.pushGateway.register).toHaveBeenCalledTimes(1);
  });
});

describe('a launch with an unreadable document', () => {
  const UNREADABLE_DATA = 7;

  beforeEach(() =>
    launchStore({ ...ENABLED, stations: createStations({ ...HOBART, notify: true }) }),
  );

  test.each(['settings', 'stations'])(
    'keeps the registration when it holds the %s',
    async (name) => {
      await launchStore({ ...ENABLED, [name]: UNREADABLE_DATA });
      expect(listRegistrations()).toMatchObject([{ stations: [{ lat: -42.9, lon: 147.3 }] }]);
    },
  );

  test('does not report that alerts are off', async () => {
    await launchStore({ settings: UNREADABLE_DATA });
    expect(selectAlertStatus(store.getState())).toBe('unconfirmed');
  });

  test('still sends an opt-out', async () => {
    await launchStore({ ...ENABLED, stations: UNREADABLE_DATA });
    await setAlertsEnabled(false);
    expect(listRegistrations()).toEqual([]);
  });

  test('sends the default settings once the user accepts them', async () => {
    await launchStore({ settings: UNREADABLE_DATA });
    await dispatchAction(resumeSaving(STORED_DOCUMENTS.find(({ key }) => key === SETTINGS_KEY)));
    expect(listRegistrations()).toEqual([]);
  });
});

describe('notices', () => {
  test('a denied permission is reported', async () => {
    services.notifications.promptResult = 'denied';
    await launchStore();
    await setAlertsEnabled(true);
    expect(selectNotice(store.getState())).toMatch('until you allow notifications');
  });

  test('a failed opt-out is reported', async () => {
    await launchStore(ENABLED);
    services.pushGateway.mode = 'unreachable';
    await setAlertsEnabled(false);
    expect(selectNotice(store.getState())).toBe(FAILURE_NOTICE);
  });

  test('a routine registration that keeps failing is reported once', async () => {
    services.pushGateway.mode = 'unreachable';
    await launchStore(ENABLED);
    expect(selectNotice(store.getState())).toBe(FAILURE_NOTICE);
    await dispatchAction(dismissNotice());
    await dispatchAction(refreshAlerts());
    expect(selectNotice(store.getState())).toBeNull();
  });

  test('an offline launch with alerts off reports nothing', async () => {
    await launchStore(ENABLED);
    services.pushGateway.mode = 'unreachable';
    await launchStore();
    expect(selectNotice(store.getState())).toBeNull();
  });
});
