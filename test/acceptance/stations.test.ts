import { screen } from '@testing-library/react-native';

import { createStations, HOBART, TROMSO } from '../fixtures';
import { advanceTime, openTab, pressControl, restartApp } from '../renderApp';
import {
  fillFields,
  getStationNames,
  getStationRow,
  renderStationsTab,
  swipeStationRow,
} from '../stationActions';

async function addCampA(latitude = '69.6') {
  const services = await renderStationsTab();
  await pressControl('Add station');
  fillFields({ Name: 'Camp A', Latitude: latitude, Longitude: '19.0' });
  await pressControl('Save');
  return services;
}

test('check 1: a fresh install shows the empty state and the add button', async () => {
  await renderStationsTab();
  expect(screen.getByText('Add your first ground station')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add station' })).toBeOnTheScreen();
});

test('check 2: a saved station appears as a row', async () => {
  await addCampA();
  expect(getStationRow('Camp A')).toHaveTextContent(/69\.60° N, 19\.00° E/);
});

test('check 2: a saved station persists after a restart', async () => {
  await restartApp(await addCampA());
  await openTab('Stations');
  expect(getStationNames()).toEqual(['Camp A']);
});

test('check 3: undo within 5 seconds restores a station in its original position', async () => {
  await renderStationsTab({ stored: { stations: createStations(TROMSO, HOBART) } });
  await swipeStationRow('Tromsø');
  expect(getStationNames()).toEqual(['Hobart']);
  await advanceTime(4900);
  await pressControl('Undo deleting Tromsø');
  expect(getStationNames()).toEqual(['Tromsø', 'Hobart']);
});

test('check 4: latitude 95 blocks saving', async () => {
  const { storage } = await addCampA('95');
  expect(screen.getByRole('alert')).toHaveTextContent('Latitude must be −90 to 90');
  expect(storage.items.has('ovalis/stations')).toBe(false);
});
