import { fireEvent, screen } from '@testing-library/react-native';

import { FakeForecastClient } from '@test/FakeForecastClient';
import { createStations, EDINBURGH, FAIRBANKS, HOBART, TROMSO } from '@test/fixtures';
import { advanceTime, openTab, pressControl, restartApp, setAppState } from '@test/renderApp';
import {
  getStationNames,
  getStationRow,
  renderStationsTab,
  swipeStationRow,
} from '@test/stationActions';

const stations = createStations(TROMSO, EDINBURGH, HOBART);

function renderStationAtKp(location, kp, nowIso = '2027-01-10T21:00:00Z') {
  return renderStationsTab({
    nowMs: Date.parse(nowIso),
    stored: { stations: createStations(location) },
    services: { forecastClient: new FakeForecastClient(Array(24).fill(kp)) },
  });
}

async function runAccessibilityAction(name, actionName) {
  fireEvent(getStationRow(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

describe('a row', () => {
  test('shows the status and the chance tonight', async () => {
    await renderStationAtKp(TROMSO, 3);
    expect(getStationRow('Tromsø')).toHaveTextContent(/Overhead.*High chance \d\d:\d\d–\d\d:\d\d/);
  });

  test('follows a new forecast', async () => {
    const { forecastClient } = await renderStationAtKp(EDINBURGH, 0);
    expect(getStationRow('Edinburgh')).toHaveTextContent(/Not visible/);
    forecastClient.kpValues = Array(24).fill(6);
    await setAppState('background');
    await setAppState('active');
    expect(getStationRow('Edinburgh')).toHaveTextContent(/On the horizon/);
  });

  test('adds "too bright to see" under the midnight sun', async () => {
    await renderStationAtKp(TROMSO, 4, '2026-06-21T22:00:00Z');
    expect(getStationRow('Tromsø')).toHaveTextContent(/too bright to see/);
  });

  test('names the zone of a remote station', async () => {
    await renderStationAtKp(FAIRBANKS, 3);
    expect(getStationRow('Fairbanks')).toHaveTextContent(/AKST/);
  });

  test('claims no status without a forecast', async () => {
    const forecastClient = Object.assign(new FakeForecastClient(), { isOffline: true });
    await renderStationsTab({ stored: { stations }, services: { forecastClient } });
    expect(getStationRow('Tromsø')).not.toHaveTextContent(/Overhead|horizon|Not visible/);
    expect(screen.getByRole('alert')).toHaveTextContent('Connect to load forecast');
  });

  test('becomes the observer on a tap', async () => {
    await renderStationsTab({ stored: { stations } });
    fireEvent.press(getStationRow('Hobart'));
    await openTab('Forecast');
    expect(screen.getByLabelText(/Watching from Hobart/)).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  test('a dropped row keeps its index after a restart', async () => {
    const services = await renderStationsTab({ stored: { stations } });
    const data = [stations[1], stations[2], stations[0]];
    fireEvent(getStationRow('Tromsø'), 'dragEnd', { from: 0, to: 2, data });
    await advanceTime(0);
    await restartApp(services);
    await openTab('Stations');
    expect(getStationNames()).toEqual(['Edinburgh', 'Hobart', 'Tromsø']);
  });

  test.each([
    ['moveUp', ['Edinburgh', 'Tromsø', 'Hobart']],
    ['moveDown', ['Tromsø', 'Hobart', 'Edinburgh']],
  ])('a screen reader can run %s', async (actionName, expectedNames) => {
    await renderStationsTab({ stored: { stations } });
    await runAccessibilityAction('Edinburgh', actionName);
    expect(getStationNames()).toEqual(expectedNames);
  });

  test('the only row offers no move', async () => {
    await renderStationsTab({ stored: { stations: createStations(TROMSO) } });
    expect(getStationRow('Tromsø').props.accessibilityActions).toEqual([
      { name: 'delete', label: 'Delete' },
    ]);
  });
});

describe('deleting', () => {
  test('a screen reader can delete a row', async () => {
    await renderStationsTab({ stored: { stations } });
    await runAccessibilityAction('Edinburgh', 'delete');
    expect(getStationNames()).toEqual(['Tromsø', 'Hobart']);
  });

  test('each of two quick deletions can be undone', async () => {
    await renderStationsTab({ stored: { stations } });
    await swipeStationRow('Tromsø');
    await swipeStationRow('Edinburgh');
    await pressControl('Undo deleting Tromsø');
    await pressControl('Undo deleting Edinburgh');
    expect(getStationNames()).toEqual(['Tromsø', 'Edinburgh', 'Hobart']);
  });

  test('each undo expires 5 seconds after its own deletion', async () => {
    await renderStationsTab({ stored: { stations } });
    await swipeStationRow('Tromsø');
    await advanceTime(3000);
    await swipeStationRow('Edinburgh');
    await advanceTime(2000);
    expect(screen.getByLabelText(/^Undo/)).toHaveAccessibleName('Undo deleting Edinburgh');
  });

  test('undo selects a deleted observer again', async () => {
    await renderStationsTab({ stored: { stations, settings: { selectedStationId: 'station-2' } } });
    await swipeStationRow('Hobart');
    expect(getStationRow('Tromsø')).toBeSelected();
    await pressControl('Undo deleting Hobart');
    expect(getStationRow('Hobart')).toBeSelected();
  });

  test('a change that could not be stored is reported', async () => {
    const { storage } = await renderStationsTab({ stored: { stations } });
    storage.isFull = true;
    await swipeStationRow('Hobart');
    expect(screen.getByText(/Changes to your stations are not saved yet/)).toBeOnTheScreen();
  });
});
