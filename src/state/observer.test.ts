import { FakeStorage } from '@test/FakeStorage';
import { createFakeServices } from '@test/createFakeServices';
import { createStations, HOBART, TROMSO } from '@test/fixtures';

import { locateDevice } from './location';
import { selectObserver } from './observer';
import { loadStore } from './persistence/loadStore';

const stations = createStations(TROMSO, HOBART);
const position = { lat: 60.39, lon: 5.32 };
const deviceObserver = { ...position, name: 'My location', timeZone: 'Europe/Oslo' };

async function getObserver({ stations = [], selectedStationId = null, position }) {
  const services = createFakeServices({
    storage: new FakeStorage({ stations, settings: { selectedStationId } }),
  });
  if (position) services.locator.requestPosition.mockResolvedValue({ status: 'located', position });
  const store = await loadStore(services);
  await store.dispatch(locateDevice());
  return selectObserver(store.getState());
}

test('there is no observer without a station or a location', async () => {
  expect(await getObserver({})).toBeNull();
});

test('the selected station takes precedence over the location', async () => {
  expect(await getObserver({ stations, selectedStationId: 'station-1', position })).toEqual(
    stations[1],
  );
});

test('the location, in the zone of the device, applies when no station is selected', async () => {
  expect(await getObserver({ stations, position })).toEqual(deviceObserver);
});

test('the first station replaces an unavailable location', async () => {
  expect(await getObserver({ stations })).toEqual(stations[0]);
});

test('the first station replaces a deleted one', async () => {
  expect(await getObserver({ stations, selectedStationId: 'deleted', position })).toEqual(
    stations[0],
  );
});

test('the location replaces the last deleted station', async () => {
  expect(await getObserver({ selectedStationId: 'deleted', position })).toEqual(deviceObserver);
});
