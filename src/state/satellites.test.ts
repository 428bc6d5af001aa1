import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { createFakeServices } from '@test/createFakeServices';
import { ISS_TLE } from '@test/elementSets';

import { syncClock } from './clock';
import { selectNotice } from './notice';
import { loadStore } from './persistence/loadStore';
import { refreshTlesIfDue, retryTles, selectSatellites } from './satellites';

const START_MS = ISS_TLE.epochUtc;

/** A store after its first download. */
async function createFetchedStore() {
  jest.useFakeTimers({ now: START_MS });
  const fetchTles = jest.fn(async () => [{ ...ISS_TLE, fetchedAt: Date.now() }]);
  const services = createFakeServices({ tleClient: { fetchTles } });
  const store = await loadStore(services);
  const refreshAt = async (offsetMs) => {
    jest.setSystemTime(START_MS + offsetMs);
    store.dispatch(syncClock());
    await store.dispatch(refreshTlesIfDue());
  };
  await refreshAt(0);
  return { store, services, fetchTles, refreshAt };
}

test.each([
  ['not due after 23 hours', 23 * HOUR_MS, 1],
  ['due after a day', DAY_MS, 2],
  ['due when the clock was set back', -HOUR_MS, 2],
])('a download is %s', async (_name, offsetMs, expectedCount) => {
  const { fetchTles, refreshAt } = await createFetchedStore();
  await refreshAt(offsetMs);
  expect(fetchTles).toHaveBeenCalledTimes(expectedCount);
});

test('a failed download is repeated at the next refresh', async () => {
  const { fetchTles, refreshAt } = await createFetchedStore();
  fetchTles.mockRejectedValue(new Error('Network Error'));
  await refreshAt(DAY_MS);
  await refreshAt(DAY_MS + HOUR_MS / 4);
  expect(fetchTles).toHaveBeenCalledTimes(3);
});

test('concurrent refreshes share one request', async () => {
  const { fetchTles, refreshAt } = await createFetchedStore();
  await Promise.all([refreshAt(DAY_MS), refreshAt(DAY_MS)]);
  expect(fetchTles).toHaveBeenCalledTimes(2);
});

test.each([
  [13.9, 1],
  [14.1, 0],
])('after %d days of failures the cache gives %d satellites', async (dayCount, expectedCount) => {
  const { store, fetchTles, refreshAt } = await createFetchedStore();
  fetchTles.mockRejectedValue(new Error('Network Error'));
  await refreshAt(dayCount * DAY_MS);
  expect(selectSatellites(store.getState())).toHaveLength(expectedCount);
});

test('the element sets survive a restart', async () => {
  const { services } = await createFetchedStore();
  const store = await loadStore(services);
  expect(selectSatellites(store.getState())).toMatchObject([{ name: 'ISS (ZARYA)' }]);
});

test('only a failure of the user’s own request is reported', async () => {
  const { store, fetchTles, refreshAt } = await createFetchedStore();
  fetchTles.mockRejectedValue(new Error('Network Error'));
  await refreshAt(DAY_MS);
  expect(selectNotice(store.getState())).toBeNull();
  await store.dispatch(retryTles());
  expect(selectNotice(store.getState())).toMatch('Could not load the satellites');
});
