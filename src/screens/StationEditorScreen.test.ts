import { fireEvent, screen } from '@testing-library/react-native';

import { createStations, FAIRBANKS, HOBART, TROMSO } from '@test/fixtures';
import { advanceTime, pressControl } from '@test/renderApp';
import { fillFields, getStationNames, renderStationsTab } from '@test/stationActions';

const FIX = { status: 'located', position: { lat: 64.84, lon: -147.72 } };
const stations = createStations(TROMSO, HOBART);

async function openEditor(stored = {}, buttonName = 'Add station') {
  const services = await renderStationsTab({ stored });
  await pressControl(buttonName);
  return services;
}

async function searchPlaces(query, waitMs = 300) {
  fillFields({ 'Search for a place': query });
  await advanceTime(waitMs);
}

const getStoredStations = (storage) => JSON.parse(storage.items.get('ovalis/stations')).data;
const getCoordinateTexts = () =>
  ['Latitude', 'Longitude'].map((label) => screen.getByLabelText(label).props.value);

describe('search', () => {
  test('a result is saved with its name, elevation and zone', async () => {
    const { storage } = await openEditor();
    await searchPlaces('fair');
    await pressControl(/Alaska, United States/);
    await pressControl('Save');
    expect(getStoredStations(storage)).toMatchObject([{ ...FAIRBANKS, elevationM: 136 }]);
  });

  test('quick typing sends one request', async () => {
    const { placeSearch } = await openEditor();
    await searchPlaces('t', 200);
    await searchPlaces('tr', 200);
    await searchPlaces('tro');
    expect(placeSearch.queries).toEqual(['tro']);
  });

  test('a late reply does not replace newer results', async () => {
    const { placeSearch } = await openEditor();
    placeSearch.delayMs = 2000;
    await searchPlaces('tro');
    placeSearch.delayMs = 0;
    await searchPlaces('hob');
    await advanceTime(1700);
    expect(screen.getByText('Tasmania, Australia')).toBeOnTheScreen();
  });

  test('a query without a match says so', async () => {
    await openEditor();
    await searchPlaces('xyzzy');
    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  test('an offline search can be retried', async () => {
    const { placeSearch } = await openEditor();
    placeSearch.isOffline = true;
    await searchPlaces('hob');
    expect(screen.getByRole('alert')).toHaveTextContent(/Search is offline/);
    placeSearch.isOffline = false;
    await pressControl('Retry');
    await advanceTime(300);
    expect(screen.getByText('Tasmania, Australia')).toBeOnTheScreen();
  });

  test('pasted coordinates are offered as a result', async () => {
    await openEditor();
    await searchPlaces('64.15° N, 21.94° W');
    await pressControl(/Use these coordinates/);
    expect(getCoordinateTexts()).toEqual(['64.15', '-21.94']);
  });
});

describe('"Use my location"', () => {
  test('saves the fix in the zone of the device', async () => {
    const { locator, storage } = await openEditor();
    locator.requestPosition.mockResolvedValue(FIX);
    await pressControl('Use my location');
    fillFields({ Name: 'Home' });
    await pressControl('Save');
    expect(getStoredStations(storage)).toMatchObject([
      { ...FIX.position, timeZone: 'Europe/Oslo' },
    ]);
  });

  test.each(['denied', 'disabled', 'timedOut', 'unavailable'])(
    '%s leads to manual entry',
    async (status) => {
      const { locator } = await openEditor();
      locator.requestPosition.mockResolvedValue({ status });
      await pressControl('Use my location');
      expect(screen.getByRole('alert')).toHaveTextContent(/enter its coordinates instead/);
    },
  );

  test('a late fix does not replace typed coordinates', async () => {
    const { locator } = await openEditor();
    locator.requestPosition.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 900, FIX)),
    );
    await pressControl('Use my location');
    fillFields({ Latitude: '60', Longitude: '5' });
    await advanceTime(900);
    expect(getCoordinateTexts()).toEqual(['60', '5']);
  });
});

describe('coordinates', () => {
  test('a position picked on the map fills the fields', async () => {
    await openEditor();
    fireEvent(screen.UNSAFE_getByType('MapPicker'), 'pick', { lat: 68.354321987, lon: -18.8 });
    expect(getCoordinateTexts()).toEqual(['68.35432', '-18.8']);
  });

  test('the map follows the typed position', async () => {
    await openEditor();
    fillFields({ Latitude: '69,65', Longitude: '−21,9' });
    expect(screen.UNSAFE_getByType('MapPicker').props.position).toEqual({ lat: 69.65, lon: -21.9 });
  });

  test('a pasted pair is split on blur', async () => {
    await openEditor();
    fillFields({ Latitude: '69.65° N, 18.96° E' });
    fireEvent(screen.getByLabelText('Latitude'), 'blur');
    expect(getCoordinateTexts()).toEqual(['69.65', '18.96']);
  });

  test('an error appears on blur and not while typing', async () => {
    await openEditor();
    fillFields({ Longitude: '181' });
    expect(screen.queryByRole('alert')).toBeNull();
    fireEvent(screen.getByLabelText('Longitude'), 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent('Longitude must be −180 to 180');
  });
});

test.each([true, false])('the alert toggle starts at alertsEnabled %s', async (alertsEnabled) => {
  await openEditor({ settings: { alertsEnabled } });
  expect(screen.getByRole('switch', { checked: alertsEnabled })).toBeOnTheScreen();
});

test('a full list is explained before anything is typed', async () => {
  const locations = Array.from({ length: 50 }, (_, index) => ({ ...TROMSO, name: `${index}` }));
  await openEditor({ stations: createStations(...locations) });
  expect(screen.getByText(/up to 50 stations/)).toBeOnTheScreen();
});

describe('editing', () => {
  test('saves the name and the alert toggle in place', async () => {
    const { storage } = await openEditor({ stations }, 'Edit Tromsø');
    fillFields({ Name: ' Cabin ' });
    await pressControl(/Storm alerts/, 'switch');
    await pressControl('Save');
    expect(getStoredStations(storage)).toMatchObject([
      { ...TROMSO, name: 'Cabin', notify: true },
      HOBART,
    ]);
  });

  test('Delete returns to the list with an undo', async () => {
    await openEditor({ stations }, 'Edit Tromsø');
    await pressControl('Delete station');
    expect(getStationNames()).toEqual(['Hobart']);
    expect(screen.getByLabelText('Undo deleting Tromsø')).toBeOnTheScreen();
  });

  test('Cancel closes an unchanged form at once', async () => {
    await openEditor({ stations }, 'Edit Tromsø');
    await pressControl('Cancel');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await openEditor({ stations }, 'Edit Tromsø');
    fillFields({ Name: 'Cabin' });
    await pressControl('Cancel');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin');
  });

  test('"Discard" leaves the station unchanged', async () => {
    await openEditor({ stations }, 'Edit Tromsø');
    fillFields({ Name: 'Cabin' });
    await pressControl('Cancel');
    await pressControl('Discard');
    expect(getStationNames()).toEqual(['Tromsø', 'Hobart']);
  });
});
