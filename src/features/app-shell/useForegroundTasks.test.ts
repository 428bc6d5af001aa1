import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { FakeStorage } from '@test/FakeStorage';
import { advanceTime, openTab, pressControl, renderApp, setAppState } from '@test/renderApp';

test('the forecast refreshes every 15 minutes while the app is active', async () => {
  const { forecastClient } = await renderApp();
  await advanceTime(31 * MINUTE_MS);
  expect(forecastClient.fetchKpForecast).toHaveBeenCalledTimes(3);
});

test('nothing is fetched in the background', async () => {
  const { forecastClient } = await renderApp();
  await setAppState('background');
  await advanceTime(DAY_MS);
  expect(forecastClient.fetchKpForecast).toHaveBeenCalledTimes(1);
});

test('the forecast refreshes on return to the foreground', async () => {
  const { forecastClient } = await renderApp();
  await setAppState('background');
  await setAppState('active');
  expect(forecastClient.fetchKpForecast).toHaveBeenCalledTimes(2);
});

test('a failed write is repeated on return to the foreground', async () => {
  const storage = new FakeStorage();
  storage.isFull = true;
  await renderApp({ services: { storage } });
  await openTab('Settings');
  await pressControl(/^Night vision/, 'switch');
  await setAppState('background');
  storage.isFull = false;
  await setAppState('active');
  expect(storage.items.get('ovalis/settings')).toMatch('"nightVision":true');
});

test('times follow a change of the device time zone', async () => {
  const { locale } = await renderApp();
  await openTab('Forecast');
  locale.getTimeZone.mockReturnValue('America/Anchorage');
  await advanceTime(MINUTE_MS);
  expect(screen.getByText('Updated 09:00')).toBeOnTheScreen();
});
