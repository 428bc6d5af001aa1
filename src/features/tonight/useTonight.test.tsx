import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { HOUR_MS, SECOND_MS } from '@/domain/time/duration';
import { syncClock } from '@/state/clock';
import { refreshForecast } from '@/state/forecast';
import { updateSettings } from '@/state/settings';
import { createStore } from '@/state/store';
import { FakeForecastClient } from '@test/FakeForecastClient';
import { createFakeServices } from '@test/createFakeServices';
import { EDINBURGH, NOW_MS } from '@test/fixtures';

import { useTonight } from './useTonight';

/** Edinburgh during a G4 storm. */
async function renderTonight() {
  jest.useFakeTimers({ now: NOW_MS });
  const forecastClient = new FakeForecastClient(Array(24).fill(8));
  const store = createStore(createFakeServices({ forecastClient }));
  await store.dispatch(refreshForecast());
  const { result } = renderHook(() => useTonight(EDINBURGH), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  const dispatchAfter = async (elapsedMs, action) => {
    jest.setSystemTime(NOW_MS + elapsedMs);
    await act(async () => store.dispatch(action));
  };
  return { result, forecastClient, dispatchAfter };
}

test.each([
  ['a clock tick', syncClock],
  ['a refresh with the same Kp values', refreshForecast],
])('%s does not recompute the night', async (_name, createAction) => {
  const { result, dispatchAfter } = await renderTonight();
  const initialNight = result.current;
  await dispatchAfter(30 * SECOND_MS, createAction());
  expect(result.current).toBe(initialNight);
});

test('the night follows a change of Kp', async () => {
  const { result, forecastClient, dispatchAfter } = await renderTonight();
  forecastClient.kpValues = Array(24).fill(0);
  await dispatchAfter(0, refreshForecast());
  expect(result.current.headline).toBe('Unlikely tonight');
});

test('the night drops the hours that are over', async () => {
  const { result, dispatchAfter } = await renderTonight();
  await dispatchAfter(2 * HOUR_MS, syncClock());
  expect(result.current.steps[0].timeMs).toBe(NOW_MS + 2 * HOUR_MS);
});

test('the times follow the clock setting', async () => {
  const { result, dispatchAfter } = await renderTonight();
  await dispatchAfter(0, updateSettings({ clock: '12h' }));
  expect(result.current.headline).toMatch(/\d:\d\d\s[AP]M$/);
});
