import { act, screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/time/duration';
import { FakeNotifications } from '@test/FakeNotifications';
import { createStations, HOBART, TROMSO } from '@test/fixtures';
import {
  advanceTime,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
} from '@test/renderApp';
import { fillFields } from '@test/stationActions';

const ENABLED = { alertsEnabled: true };

async function openSettings(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

const toggleAlerts = () => pressControl(/Storm alerts/, 'switch');
const getStatusRow = () => screen.getByLabelText(/^Alert status/);
const listRegistrations = (pushGateway) => [...pushGateway.registrations.values()];

test('check 10: at G1, a predicted Kp of 5.33 sends one push', async () => {
  const { pushGateway } = await openSettings();
  await toggleAlerts();
  pushGateway.injectPredictedKp(5.33);
  expect(pushGateway.sentPushes).toMatchObject([{ level: 1, kp: 5.33 }]);
});

test('check 10: a repeat of the same bin sends no second push, even after a restart', async () => {
  const services = await openSettings();
  await toggleAlerts();
  services.pushGateway.injectPredictedKp(5.33);
  await restartApp(services);
  services.pushGateway.injectPredictedKp(5.33);
  expect(services.pushGateway.sentPushes).toHaveLength(1);
});

describe('registration', () => {
  test('a new threshold is registered', async () => {
    const { pushGateway } = await openSettings({ stored: { settings: ENABLED } });
    await pressControl(/Strong/, 'radio');
    expect(listRegistrations(pushGateway)).toMatchObject([{ threshold: 3 }]);
  });

  test('a rotated token is registered', async () => {
    const { notifications, pushGateway } = await renderApp({ stored: { settings: ENABLED } });
    await act(async () => notifications.rotateToken('second-token'));
    expect(listRegistrations(pushGateway)).toMatchObject([{ token: { value: 'second-token' } }]);
  });

  test('turning alerts off unregisters', async () => {
    const { pushGateway } = await openSettings({ stored: { settings: ENABLED } });
    await toggleAlerts();
    expect(listRegistrations(pushGateway)).toEqual([]);
  });

  test('a request that timed out is retried on the next foreground', async () => {
    const { pushGateway } = await openSettings();
    pushGateway.mode = 'slow';
    await toggleAlerts();
    await advanceTime(10 * SECOND_MS);
    pushGateway.mode = 'normal';
    await returnToForeground();
    expect(getStatusRow()).toHaveTextContent(/Active/);
  });
});

describe('saving a station with its alerts on', () => {
  async function saveNotifyingStation() {
    const services = await renderApp();
    await openTab('Stations');
    await pressControl('Add station');
    await fillFields({ Name: 'Camp A', Latitude: '69.63', Longitude: '19.04' });
    await toggleAlerts();
    await pressControl('Save');
    return services;
  }

  test('asks for permission', async () => {
    const { notifications } = await saveNotifyingStation();
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('registers its rounded position', async () => {
    const { pushGateway } = await saveNotifyingStation();
    expect(listRegistrations(pushGateway)[0].stations).toEqual([{ lat: 69.6, lon: 19 }]);
  });
});

describe('status', () => {
  test('a change is pending until the server answers', async () => {
    const { pushGateway } = await openSettings();
    pushGateway.mode = 'slow';
    await toggleAlerts();
    expect(getStatusRow()).toHaveTextContent(/Pending/);
  });

  test('it counts the stations with alerts on', async () => {
    await openSettings({
      stored: { stations: createStations({ ...TROMSO, notify: true }, HOBART) },
    });
    await toggleAlerts();
    expect(getStatusRow()).toHaveTextContent(/Watching for 1 station/);
  });

  test('a banner explains that all stations are muted', async () => {
    await openSettings({ stored: { stations: createStations(TROMSO) } });
    await toggleAlerts();
    expect(screen.getByRole('alert')).toHaveTextContent(/All your stations have alerts off/);
  });

  test('that banner unmutes a station', async () => {
    await openSettings({ stored: { stations: createStations(TROMSO) } });
    await toggleAlerts();
    await pressControl('Unmute');
    expect(getStatusRow()).toHaveTextContent(/Watching for 1 station/);
  });
});

describe('failure', () => {
  async function failRegistration(mode) {
    const services = await openSettings();
    services.pushGateway.mode = mode;
    await toggleAlerts();
    return services;
  }

  test.each([
    ['refusing', /refused the request/],
    ['unreachable', /Could not reach the alert server/],
  ])('a banner explains that the server is %s', async (mode, expectedText) => {
    await failRegistration(mode);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  test('a banner explains a missing push token', async () => {
    const { notifications } = await openSettings();
    notifications.fetchPushToken.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));
    await toggleAlerts();
    expect(screen.getByRole('alert')).toHaveTextContent(/push service/);
  });

  test('the settings are kept', async () => {
    await restartApp(await failRegistration('refusing'));
    await openTab('Settings');
    expect(screen.getByRole('switch', { name: /Storm alerts/ })).toBeChecked();
  });

  test('a successful retry removes the banner', async () => {
    const { pushGateway } = await failRegistration('unreachable');
    pushGateway.mode = 'normal';
    await pressControl('Retry');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a notice reports it on another screen', async () => {
    await failRegistration('slow');
    await openTab('Forecast');
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText(/Could not update your storm alerts/)).toBeOnTheScreen();
  });
});

describe('denied permission', () => {
  async function denyPermission(promptResult = 'denied') {
    const notifications = new FakeNotifications({ promptResult });
    const services = await openSettings({ services: { notifications } });
    await toggleAlerts();
    return services;
  }

  test('the banner leads to the system settings', async () => {
    const { links } = await denyPermission();
    await pressControl('Turn on');
    expect(links.openSystemSettings).toHaveBeenCalled();
  });

  test('the banner prompts again while the system allows it', async () => {
    const { notifications } = await denyPermission('requestable');
    notifications.promptResult = 'granted';
    await pressControl('Allow');
    expect(getStatusRow()).toHaveTextContent(/Active/);
  });

  test('the threshold stays editable', async () => {
    await denyPermission();
    await pressControl(/Severe/, 'radio');
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/G4/);
  });

  test('a permission granted in the system settings removes the banner', async () => {
    const { notifications } = await denyPermission();
    notifications.permission = 'granted';
    await returnToForeground();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a tap on an alert opens Forecast', () => {
  test('from a cold start', async () => {
    await renderApp({
      services: { notifications: new FakeNotifications({ wasLaunchedByTap: true }) },
    });
    expect(screen.getByLabelText('Forecast tab')).toBeSelected();
  });

  test('without the sheet that was open', async () => {
    const { notifications } = await renderApp({ stored: { stations: createStations(TROMSO) } });
    await openTab('Sky');
    await pressControl(/Change place/);
    await act(async () => notifications.tapNotification());
    expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
  });

  test('from a pushed screen', async () => {
    const { notifications } = await openSettings();
    await pressControl(/What leaves your phone/);
    await act(async () => notifications.tapNotification());
    expect(screen.getByLabelText('Forecast tab')).toBeSelected();
  });
});
