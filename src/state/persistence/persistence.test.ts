import { FakeStorage } from '@test/FakeStorage';
import { createFakeServices } from '@test/createFakeServices';
import { createStations, HOBART, TROMSO } from '@test/fixtures';

import { SETTINGS_KEY, STORED_DOCUMENTS } from './documents';
import { loadStore } from './loadStore';
import { resumeSaving, saveDocument } from './saveDocuments';
import { selectNotice } from '../notice';
import { selectSettings, updateSettings } from '../settings';
import { selectStations } from '../stations';

const settingsDocument = STORED_DOCUMENTS.find(({ key }) => key === SETTINGS_KEY);

const loadStoreFrom = (storage) => loadStore(createFakeServices({ storage }));

async function changeSetting(store) {
  store.dispatch(updateSettings({ nightVision: true }));
  await new Promise((resolve) => setTimeout(resolve));
}

test('a changed setting is restored by the next load', async () => {
  const storage = new FakeStorage();
  await changeSetting(await loadStoreFrom(storage));
  expect(selectSettings((await loadStoreFrom(storage)).getState()).nightVision).toBe(true);
});

test('units and clock default to those of the locale', async () => {
  const services = createFakeServices();
  services.locale.getLocaleSettings.mockReturnValue({ units: 'imperial', clock: '12h' });
  const store = await loadStore(services);
  expect(selectSettings(store.getState())).toMatchObject({ units: 'imperial', clock: '12h' });
});

test('an invalid setting discards no other setting', async () => {
  const store = await loadStoreFrom(
    new FakeStorage({ settings: { stormThreshold: 9, clock: '12h' } }),
  );
  expect(selectSettings(store.getState())).toMatchObject({ stormThreshold: 1, clock: '12h' });
});

describe('an invalid station', () => {
  const stations = createStations(TROMSO, { name: 'Damaged', lat: 95 }, HOBART);

  test('discards no other station', async () => {
    const store = await loadStoreFrom(new FakeStorage({ stations }));
    expect(selectStations(store.getState())).toEqual([stations[0], stations[2]]);
  });

  test('is reported', async () => {
    const store = await loadStoreFrom(new FakeStorage({ stations }));
    expect(selectNotice(store.getState())).toMatch('Part of your saved stations could not be read');
  });

  test('stays in a backup', async () => {
    const storage = new FakeStorage({ stations });
    await loadStoreFrom(storage);
    expect([...storage.items.values()]).toContainEqual(expect.stringContaining('Damaged'));
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"clo'],
  ['data of the wrong shape', '{"version":1,"data":7}'],
  ['a newer version', '{"version":2,"data":{}}'],
])('a document with %s', (_description, text) => {
  let storage;
  beforeEach(() => {
    storage = new FakeStorage();
    storage.items.set(SETTINGS_KEY, text);
  });

  test('is not overwritten', async () => {
    await changeSetting(await loadStoreFrom(storage));
    expect(storage.items.get(SETTINGS_KEY)).toBe(text);
  });

  test('is reported', async () => {
    const store = await loadStoreFrom(storage);
    expect(selectNotice(store.getState())).toMatch('Could not open your saved settings');
  });

  test('is backed up when saving resumes', async () => {
    await (await loadStoreFrom(storage)).dispatch(resumeSaving(settingsDocument));
    expect([...storage.items]).toContainEqual([expect.stringContaining('/backup/'), text]);
  });
});

test('a document whose read fails is not overwritten', async () => {
  const storage = {
    getItem: jest.fn().mockRejectedValue(new Error('I/O error')),
    setItem: jest.fn(),
  };
  await changeSetting(await loadStoreFrom(storage));
  expect(storage.setItem).not.toHaveBeenCalled();
});

describe('a failed write', () => {
  let storage;
  let store;
  beforeEach(async () => {
    storage = new FakeStorage();
    storage.isFull = true;
    store = await loadStoreFrom(storage);
    await changeSetting(store);
  });

  test('is reported', () => {
    expect(selectNotice(store.getState())).toMatch('Could not save your settings');
  });

  test('can be retried', async () => {
    storage.isFull = false;
    await store.dispatch(saveDocument(settingsDocument));
    expect(storage.items.get(SETTINGS_KEY)).toMatch('"nightVision":true');
  });
});
