import { FakeStorage } from '@test/FakeStorage';
import { createFakeServices } from '@test/createFakeServices';
import { createStations, EDINBURGH, FAIRBANKS, HOBART, NOW_MS, TROMSO } from '@test/fixtures';

import { selectNotice } from './notice';
import { selectObserver } from './observer';
import { loadStore } from './persistence/loadStore';
import {
  deleteStation,
  moveStation,
  restoreStation,
  saveStation,
  selectStations,
} from './stations';

const stations = createStations(TROMSO, EDINBURGH, HOBART);
const [tromso, edinburgh, hobart] = stations;
const fullList = createStations(
  ...Array.from({ length: 50 }, (_, index) => ({ ...TROMSO, name: `Camp ${index}` })),
);
const newInput = { ...FAIRBANKS, id: 'new-id', notify: false };

async function runActions(actions, stored = { stations }) {
  const clock = { getTimeMs: () => NOW_MS + 1000 };
  const store = await loadStore(createFakeServices({ clock, storage: new FakeStorage(stored) }));
  actions.forEach((action) => store.dispatch(action));
  return store.getState();
}

const getNames = (state) => selectStations(state).map((station) => station.name);

describe('saveStation', () => {
  test('adds a station at the end', async () => {
    const state = await runActions([saveStation(newInput)]);
    expect(getNames(state)).toEqual(['Tromsø', 'Edinburgh', 'Hobart', 'Fairbanks']);
  });

  test('makes a new station the observer', async () => {
    expect(selectObserver(await runActions([saveStation(newInput)])).name).toBe('Fairbanks');
  });

  test('keeps the index and creation time of an edited station', async () => {
    const state = await runActions([saveStation({ ...newInput, id: edinburgh.id })]);
    expect(selectStations(state)[1]).toEqual({
      ...edinburgh,
      ...FAIRBANKS,
      updatedAt: NOW_MS + 1000,
    });
  });

  test('keeps the observer when another station is edited', async () => {
    expect(selectObserver(await runActions([saveStation(hobart)])).name).toBe('Tromsø');
  });

  test.each([
    { alertsEnabled: false, notify: true, expected: true },
    { alertsEnabled: false, notify: false, expected: false },
    { alertsEnabled: true, notify: false, expected: true },
  ])(
    'with notify $notify, alertsEnabled goes from $alertsEnabled to $expected',
    async ({ alertsEnabled, notify, expected }) => {
      const state = await runActions([saveStation({ ...newInput, notify })], {
        settings: { alertsEnabled },
      });
      expect(state.settings.alertsEnabled).toBe(expected);
    },
  );

  test('refuses a 51st station', async () => {
    expect(
      selectStations(await runActions([saveStation(newInput)], { stations: fullList })),
    ).toEqual(fullList);
  });

  test('edits a station of a full list', async () => {
    const state = await runActions([saveStation({ ...fullList[0], name: 'Hut' })], {
      stations: fullList,
    });
    expect(getNames(state)[0]).toBe('Hut');
  });
});

describe('restoreStation', () => {
  test.each([
    ['oldest', [tromso, edinburgh]],
    ['newest', [edinburgh, tromso]],
  ])('restores the order after two deletions, %s first', async (_order, restoredStations) => {
    const deletions = [deleteStation(tromso.id), deleteStation(edinburgh.id)];
    const state = await runActions([...deletions, ...restoredStations.map(restoreStation)]);
    expect(selectStations(state)).toEqual(stations);
  });

  test('restores the index after the others were reordered', async () => {
    const state = await runActions([
      deleteStation(edinburgh.id),
      moveStation({ id: hobart.id, toIndex: 0 }),
      restoreStation(edinburgh),
    ]);
    expect(getNames(state)).toEqual(['Hobart', 'Edinburgh', 'Tromsø']);
  });

  test('numbers a name that was reused meanwhile', async () => {
    const state = await runActions([
      deleteStation(hobart.id),
      saveStation({ ...newInput, name: 'HOBART' }),
      restoreStation(hobart),
    ]);
    expect(getNames(state)).toEqual(['Tromsø', 'Edinburgh', 'Hobart (2)', 'HOBART']);
  });

  test('restores once on a double tap', async () => {
    const state = await runActions([
      deleteStation(hobart.id),
      restoreStation(hobart),
      restoreStation(hobart),
    ]);
    expect(selectStations(state)).toEqual(stations);
  });

  test('refuses with a notice when the list has filled up meanwhile', async () => {
    const actions = [
      deleteStation(fullList[0].id),
      saveStation(newInput),
      restoreStation(fullList[0]),
    ];
    const state = await runActions(actions, { stations: fullList });
    expect(selectStations(state)).toHaveLength(50);
    expect(selectNotice(state)).toBe('No room for “Camp 0”: you already have 50 stations.');
  });
});
