import { findBinAt, KP_BIN_MS } from '@/domain/forecast/kp';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { createFakeServices } from '@test/createFakeServices';
import { createBins, NOW_MS } from '@test/fixtures';

import { syncClock } from './clock';
import {
  refreshForecast,
  selectFetchedAt,
  selectIsOffline,
  selectIsStale,
  selectKpBins,
} from './forecast';
import { selectCurrentOval } from './forecastOval';
import { createStore } from './store';

let forecastClient;
let store;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  const services = createFakeServices();
  forecastClient = services.forecastClient;
  store = createStore(services);
});

const refreshStore = () => store.dispatch(refreshForecast());
const getCache = () => store.getState().forecast.cache;

function setClockOffset(offsetMs) {
  jest.setSystemTime(NOW_MS + offsetMs);
  store.dispatch(syncClock());
}

test.each([
  ['fetchKpForecast', { hasBins: false, hasOutlook: true, hasSolarWind: true }],
  ['fetchOutlook', { hasBins: true, hasOutlook: false, hasSolarWind: true }],
  ['fetchSolarWind', { hasBins: true, hasOutlook: true, hasSolarWind: false }],
])('the other products are stored when %s fails', async (methodName, expected) => {
  forecastClient[methodName].mockRejectedValue(new Error('HTTP 503'));
  await refreshStore();
  const { bins, outlook, solarWind } = getCache();
  expect({
    hasBins: bins.length > 0,
    hasOutlook: outlook !== null,
    hasSolarWind: solarWind !== null,
  }).toEqual(expected);
});

test('a slow product does not delay the Kp forecast', async () => {
  forecastClient.fetchSolarWind.mockReturnValue(new Promise(() => {}));
  refreshStore();
  await jest.advanceTimersByTimeAsync(0);
  expect(getCache().bins).toHaveLength(24);
});

test('a failed refresh keeps the cache', async () => {
  await refreshStore();
  const expectedCache = getCache();
  forecastClient.isOffline = true;
  setClockOffset(HOUR_MS);
  await refreshStore();
  expect(getCache()).toEqual(expectedCache);
});

test('a successful refresh ends the offline state', async () => {
  forecastClient.fetchKpForecast.mockRejectedValueOnce(new Error('Network Error'));
  await refreshStore();
  expect(selectIsOffline(store.getState())).toBe(true);
  await refreshStore();
  expect(selectIsOffline(store.getState())).toBe(false);
});

test('a refresh during another sends no second request', async () => {
  await Promise.all([refreshStore(), refreshStore()]);
  expect(forecastClient.fetchKpForecast).toHaveBeenCalledTimes(1);
});

test('a refresh during another that fails sends its own request', async () => {
  forecastClient.fetchKpForecast.mockRejectedValueOnce(new Error('Network Error'));
  await Promise.all([refreshStore(), refreshStore()]);
  expect(selectIsOffline(store.getState())).toBe(false);
});

test('a refresh during another that was suspended for hours sends its own request', async () => {
  forecastClient.fetchSolarWind.mockReturnValueOnce(
    new Promise((_resolve, reject) => setTimeout(reject, 10_000)),
  );
  refreshStore();
  await jest.advanceTimersByTimeAsync(0);
  setClockOffset(8 * HOUR_MS);
  refreshStore();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(selectIsStale(store.getState())).toBe(false);
});

test('the outlook fills only the gaps of the Kp forecast', async () => {
  forecastClient.kpValues = Array(24).fill(6);
  const [firstBin, , thirdBin] = createBins([1, 2, 3]);
  forecastClient.fetchKpForecast.mockResolvedValue([firstBin, thirdBin]);
  await refreshStore();
  const bins = selectKpBins(store.getState());
  const kpValues = [0, 1, 2].map((index) => findBinAt(bins, NOW_MS + index * KP_BIN_MS).kp);
  expect(kpValues).toEqual([1, 6, 3]);
});

test('a response that omits the last cached bin still counts as the last fetch', async () => {
  await refreshStore();
  setClockOffset(HOUR_MS);
  forecastClient.kpValues = Array(20).fill(2);
  await refreshStore();
  expect(selectFetchedAt(store.getState())).toBe(NOW_MS + HOUR_MS);
});

test.each([
  ['3 hours old is not stale', 3 * HOUR_MS, false],
  ['over 3 hours old is stale', 3 * HOUR_MS + MINUTE_MS, true],
  ['from the future is stale', -MINUTE_MS, true],
])('a forecast that is %s', async (_name, ageMs, expected) => {
  await refreshStore();
  setClockOffset(ageMs);
  expect(selectIsStale(store.getState())).toBe(expected);
});

test('a forecast fetched between two clock ticks is not stale', async () => {
  setClockOffset(0);
  jest.setSystemTime(NOW_MS + 10_000);
  await refreshStore();
  expect(selectIsStale(store.getState())).toBe(false);
});

test('a clock tick does not recompute the current oval', async () => {
  await refreshStore();
  const oval = selectCurrentOval(store.getState());
  setClockOffset(MINUTE_MS);
  expect(selectCurrentOval(store.getState()).north).toBe(oval.north);
});

test('there is no current oval after the last bin', async () => {
  await refreshStore();
  setClockOffset(73 * HOUR_MS);
  expect(selectCurrentOval(store.getState())).toBeNull();
});
