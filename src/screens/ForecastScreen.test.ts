import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { FakeForecastClient } from '@test/FakeForecastClient';
import { createBins, createStations, FAIRBANKS, HOBART, NOW_MS, TROMSO } from '@test/fixtures';
import { advanceTime, openTab, pressControl, renderApp, setAppState } from '@test/renderApp';

async function openForecast({ forecastClient = new FakeForecastClient(), ...stored } = {}) {
  const services = await renderApp({ stored, services: { forecastClient } });
  await openTab('Forecast');
  return services;
}

function openOfflineForecast(cachedBins = []) {
  const forecastClient = new FakeForecastClient();
  forecastClient.isOffline = true;
  const forecast = { bins: cachedBins, outlookBins: [], outlook: null, solarWind: null };
  return openForecast({ forecastClient, forecast });
}

/** Fetches on Sunday at 19:00, and returns to the foreground offline `elapsedHours` later. */
async function resumeOffline(elapsedHours) {
  const { forecastClient } = await openForecast();
  await setAppState('background');
  forecastClient.isOffline = true;
  jest.setSystemTime(NOW_MS + elapsedHours * HOUR_MS);
  await setAppState('active');
}

const createConstantClient = (kp) => new FakeForecastClient(Array(24).fill(kp));
const getChart = () => screen.getByLabelText(/^Kp chart/);
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

/** Each bar is 10 points wide. */
async function slideToX(x) {
  fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 240 } } });
  await advanceTime(0);
  const gesture = getByGestureTestId(getChart().props['aria-label']);
  await act(async () => fireGestureHandler(gesture, [{ x: 100 }, { x: 110 }, { x }]));
}

describe('the nights', () => {
  test('a first-time user gets tonight’s answer from their location', async () => {
    const { locator } = await openForecast();
    locator.requestPosition.mockResolvedValue({ status: 'located', position: TROMSO });
    await pressControl('Use my location');
    expect(screen.getAllByText(/^Go out/)).toHaveLength(3);
  });

  test('a southern observer is told to look south', async () => {
    await openForecast({
      stations: createStations(HOBART),
      forecastClient: createConstantClient(7),
    });
    expect(screen.getAllByText(/^Look (low in the )?south/)).not.toHaveLength(0);
  });

  test('each night of a remote station names its time zone', async () => {
    await openForecast({ stations: createStations(FAIRBANKS) });
    expect(screen.getAllByText(/(morning|night) · AKST$/)).toHaveLength(3);
  });

  test('a night beyond the forecast is unknown rather than unlikely', async () => {
    const forecastClient = new FakeForecastClient(Array(6).fill(3));
    forecastClient.fetchOutlook.mockRejectedValue(new Error('HTTP 503'));
    await openForecast({ stations: createStations(TROMSO), forecastClient });
    expect(screen.getAllByText('No forecast yet')).toHaveLength(2);
  });
});

describe('the Kp chart', () => {
  test('Kp 0 is shown as a value', async () => {
    await openForecast({ forecastClient: createConstantClient(0) });
    expectText('0.0');
  });

  test('Kp 9 is named a G5 storm', async () => {
    await openForecast({ forecastClient: createConstantClient(9) });
    expectText('G5 extreme');
  });

  test('a missing bin has a mark instead of a bar', async () => {
    await openOfflineForecast(createBins(Array(24).fill(2)).filter((_, index) => index !== 5));
    expect(screen.getAllByTestId('kp-bar', { includeHiddenElements: true })).toHaveLength(23);
    expect(screen.getAllByText('?', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('a slide shows the value of the bar under the finger', async () => {
    await openForecast();
    await slideToX(15);
    expectText('Sunday 22:00–01:00');
    expectText('4.7');
  });

  test('a slide past the right edge selects the last bar', async () => {
    await openForecast();
    await slideToX(300);
    expectText('Wednesday 16:00–19:00');
  });

  test('a screen reader steps to the next bar', async () => {
    await openForecast();
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(getChart()).toHaveAccessibilityValue({
      text: 'Sunday 22:00–01:00: Kp 4.7, G1 minor, predicted',
    });
  });

  test('the peak pill selects the peak', async () => {
    await openForecast();
    await pressControl('Peak G2');
    expectText('Monday 01:00–04:00');
  });

  test('"Now" returns to the current bin', async () => {
    await openForecast();
    await pressControl('Peak G2');
    await pressControl('Show Kp now');
    expectText('3.7');
  });
});

describe('the other products', () => {
  test('the solar wind speed follows the units setting', async () => {
    await openForecast({ settings: { units: 'imperial' } });
    expectText('341 mi/s');
  });

  test('an old solar wind measurement shows its own age', async () => {
    await resumeOffline(2);
    expectText('2 h old');
  });

  test('the outlook shows all three sections of the bulletin', async () => {
    await openForecast();
    expect(screen.getAllByRole('heading', { name: /Activity$/ })).toHaveLength(3);
  });

  test('a product that failed to load can be retried', async () => {
    const forecastClient = new FakeForecastClient();
    forecastClient.fetchSolarWind.mockRejectedValueOnce(new Error('HTTP 503'));
    await openForecast({ forecastClient });
    await pressControl('Retry: Solar wind');
    expectText('548 km/s');
  });
});

describe('loading and refreshing', () => {
  test('the first fetch shows a loading state', async () => {
    const forecastClient = new FakeForecastClient();
    forecastClient.fetchKpForecast.mockReturnValue(new Promise(() => {}));
    forecastClient.fetchOutlook.mockReturnValue(new Promise(() => {}));
    await openForecast({ forecastClient });
    expectText('Loading forecast');
  });

  test('without a cache or a connection the screen asks to connect', async () => {
    await openOfflineForecast();
    expectText('Connect to load forecast');
  });

  test('Retry loads the forecast once the connection is back', async () => {
    const { forecastClient } = await openOfflineForecast();
    forecastClient.isOffline = false;
    await pressControl('Retry');
    expect(getChart()).toBeOnTheScreen();
  });

  test('the offline banner gives the time of a cache from today', async () => {
    await resumeOffline(1);
    expectText('Offline – data from 19:00');
  });

  test('the offline banner adds the date of an older cache', async () => {
    await resumeOffline(6);
    expectText('Offline – data from 19:00, Sun 10 Jan');
  });

  test('a cache older than 3 hours gets the warning badge', async () => {
    await resumeOffline(4);
    expectText('Out of date');
  });

  test('a forecast whose bins are all over says when it ended', async () => {
    await resumeOffline(100);
    expectText(/^This forecast ended Wed 13 Jan, 19:00/);
  });

  test('a pull refreshes the forecast', async () => {
    await openForecast();
    await advanceTime(2 * MINUTE_MS);
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(0);
    expectText('Updated 19:02');
  });
});
