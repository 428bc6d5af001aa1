import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { CompassDial } from '@/features/compass/CompassDial';
import { FakeForecastClient } from '@test/FakeForecastClient';
import { FakeMotionSensor } from '@test/FakeMotionSensor';
import { EDINBURGH, FAIRBANKS, LONGYEARBYEN, TROMSO } from '@test/fixtures';
import { openSkyTab } from '@test/openSkyTab';
import { advanceTime, openTab, pressControl, setAppState } from '@test/renderApp';

const REYKJAVIK = { lat: 64.15, lon: -21.94 };
const ROME = { name: 'Rome', lat: 41.9, lon: 12.5, timeZone: 'Europe/Rome' };
const NORTH_UP_NOTICE = 'No heading sensor · north is up';

async function emitHeading({ motionSensor }, magneticHeadingDeg) {
  await act(async () => motionSensor.emitReading(magneticHeadingDeg));
  await advanceTime(300);
}

function getDialRotation() {
  const { transform } = getAnimatedStyle(screen.getByRole('img', { name: /^Sky plot/ }));
  return parseFloat(transform[0].rotate);
}

function stepForward() {
  fireEvent(screen.getByRole('adjustable', { name: 'Time tonight' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

describe('heading', () => {
  test('is corrected by the station’s declination when the device’s position is unknown', async () => {
    await emitHeading(await openSkyTab(TROMSO), 355);
    expect(screen.getByText('Facing 6° N')).toBeOnTheScreen();
  });

  test('is corrected by the declination at the device, not at a remote station', async () => {
    const locator = {
      canLocateSilently: async () => true,
      requestPosition: async () => ({ status: 'located', position: REYKJAVIK }),
    };
    const settings = { selectedStationId: 'station-0' };
    await emitHeading(await openSkyTab(TROMSO, { settings, services: { locator } }), 5);
    expect(screen.getByText('Facing 354° N')).toBeOnTheScreen();
  });

  test('turns the dial the opposite way', async () => {
    await emitHeading(await openSkyTab(TROMSO), 355);
    expect(getDialRotation()).toBeCloseTo(-6.3, 0);
  });

  test('changes without a render of the dial', async () => {
    const services = await openSkyTab(TROMSO);
    await emitHeading(services, 10);
    const { props } = screen.UNSAFE_getByType(CompassDial);
    await emitHeading(services, 100);
    expect(screen.UNSAFE_getByType(CompassDial).props).toBe(props);
  });

  test('is replaced by the north-up notice without a sensor', async () => {
    const motionSensor = new FakeMotionSensor({ isPresent: false });
    await openSkyTab(TROMSO, { services: { motionSensor } });
    expect(screen.getByText(NORTH_UP_NOTICE)).toBeOnTheScreen();
  });

  test('is replaced by the north-up notice when the sensor never emits', async () => {
    await openSkyTab(TROMSO);
    await advanceTime(2000);
    expect(screen.getByText(NORTH_UP_NOTICE)).toBeOnTheScreen();
  });

  test('replaces the notice when the sensor starts late', async () => {
    const services = await openSkyTab(TROMSO);
    await advanceTime(3000);
    await emitHeading(services, 355);
    expect(screen.getByText('Facing 6° N')).toBeOnTheScreen();
  });

  test.each([
    ['on another tab', () => openTab('Settings')],
    ['in the background', () => setAppState('background')],
  ])('is not read %s', async (_description, hideScreen) => {
    const { motionSensor } = await openSkyTab(TROMSO);
    expect(motionSensor.listeners.size).toBe(1);
    await hideScreen();
    expect(motionSensor.listeners.size).toBe(0);
  });
});

describe('time', () => {
  test('steps through tonight by half hours', async () => {
    await openSkyTab(TROMSO);
    stepForward();
    expect(screen.getByText('19:30')).toBeOnTheScreen();
  });

  test('steps from the daytime to the first half hour after sunset', async () => {
    await openSkyTab(EDINBURGH, { isoTime: '2027-01-20T12:00Z' });
    stepForward();
    expect(screen.getByText('16:30 GMT')).toBeOnTheScreen();
  });

  test('returns to the present', async () => {
    await openSkyTab(TROMSO);
    stepForward();
    await pressControl('Now');
    expect(screen.getByText('19:00')).toBeOnTheScreen();
  });

  test('is in the station’s zone', async () => {
    await openSkyTab(FAIRBANKS);
    expect(screen.getByText('09:00 AKST')).toBeOnTheScreen();
  });

  test('is current after the tab was hidden', async () => {
    await openSkyTab(TROMSO);
    await openTab('Settings');
    await advanceTime(120_000);
    await openTab('Sky');
    expect(screen.getByText('19:02')).toBeOnTheScreen();
  });
});

test('prompts for a place, and draws no sky, when location is denied', async () => {
  await openSkyTab(null);
  await pressControl('Use my location');
  expect(screen.getByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /^Sky plot/ })).toBeNull();
});

test('gives the direction and distance of an oval below the horizon', async () => {
  await openSkyTab(ROME, { settings: { units: 'imperial' } });
  expect(
    screen.getByText(/^Oval below the horizon\. Its edge is [12],\d{3} mi to the N/),
  ).toBeOnTheScreen();
});

test('quotes the Kp of the current bin, as Forecast does', async () => {
  const services = { forecastClient: new FakeForecastClient([2, 6]) };
  await openSkyTab(TROMSO, { isoTime: '2027-01-10T20:50Z', services });
  expect(screen.getByText('Kp 2.0')).toBeOnTheScreen();
});

test('has the cusp over Svalbard at magnetic noon', async () => {
  await openSkyTab(LONGYEARBYEN, { isoTime: '2027-01-10T09:00Z' });
  expect(screen.getByRole('img', { name: /The cusp is above the horizon/ })).toBeOnTheScreen();
});

describe('with no forecast', () => {
  function openOffline() {
    const forecastClient = Object.assign(new FakeForecastClient(), { isOffline: true });
    return openSkyTab(TROMSO, { services: { forecastClient } });
  }

  test('the plot has the Sun and the Moon but no oval', async () => {
    await openOffline();
    expect(screen.getByRole('img', { name: /^Sky plot\. Sun .* Moon / })).toBeOnTheScreen();
  });

  test('Retry loads it', async () => {
    const { forecastClient } = await openOffline();
    expect(screen.getByText('Connect to load forecast')).toBeOnTheScreen();
    forecastClient.isOffline = false;
    await pressControl('Retry');
    expect(screen.getByRole('heading', { name: 'High chance' })).toBeOnTheScreen();
  });
});
