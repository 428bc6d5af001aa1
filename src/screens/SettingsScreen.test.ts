import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { fireEvent, screen } from '@testing-library/react-native';

import { FakeStorage } from '@test/FakeStorage';
import { advanceTime, openTab, pressControl, renderApp, restartApp } from '@test/renderApp';

async function openSettings(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

/** On iOS the control is one native view, so its segments cannot be queried by role. */
function findSegmentedControl(label) {
  return screen
    .UNSAFE_getAllByType(SegmentedControl)
    .find(({ props }) => props.values.includes(label));
}

async function selectSegment(label) {
  const control = findSegmentedControl(label);
  const selectedSegmentIndex = control.props.values.indexOf(label);
  fireEvent(control, 'change', { nativeEvent: { selectedSegmentIndex } });
  await advanceTime(0);
}

function isSegmentSelected(label) {
  const { values, selectedIndex } = findSegmentedControl(label).props;
  return values[selectedIndex] === label;
}

describe('display', () => {
  test('units and clock default to the locale', async () => {
    const locale = {
      getTimeZone: () => 'America/Anchorage',
      getLocaleSettings: () => ({ units: 'imperial', clock: '12h' }),
    };
    await openSettings({ services: { locale } });
    expect(['Metric', 'Imperial', '24-hour', '12-hour'].filter(isSegmentSelected)).toEqual([
      'Imperial',
      '12-hour',
    ]);
  });

  test('the chosen units persist after a restart', async () => {
    const services = await openSettings();
    await selectSegment('Imperial');
    await restartApp(services);
    await openTab('Settings');
    expect(isSegmentSelected('Imperial')).toBe(true);
  });

  test('the chosen clock applies on other screens', async () => {
    await openSettings();
    await selectSegment('12-hour');
    await openTab('Forecast');
    expect(screen.getByText(/Updated 7:00\sPM/i)).toBeOnTheScreen();
  });

  test('night vision turns the text red', async () => {
    await openSettings();
    await pressControl(/Night vision/, 'switch');
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F03428' });
  });
});

describe('storage banners', () => {
  test('a failed write can be retried', async () => {
    const { storage } = await openSettings();
    storage.isFull = true;
    await selectSegment('Imperial');
    storage.isFull = false;
    await pressControl('Retry');
    expect(storage.items.get('ovalis/settings')).toContain('imperial');
  });

  async function openWithStationsText(text) {
    const storage = new FakeStorage();
    storage.items.set('ovalis/stations', text);
    await openSettings({ services: { storage } });
  }

  test.each([
    ['could not be read', '{"version":1,"da'],
    ['came from a newer version', '{"version":99,"data":[]}'],
  ])('a banner says that the stations %s', async (cause, text) => {
    await openWithStationsText(text);
    expect(screen.getByText(`Your saved stations ${cause}`, { exact: false })).toBeOnTheScreen();
  });

  test('starting afresh removes the banner', async () => {
    await openWithStationsText('not JSON');
    await pressControl('Start afresh');
    expect(screen.queryByText(/could not be read/)).toBeNull();
  });
});

describe('credits', () => {
  async function openCredits() {
    const services = await openSettings();
    await pressControl(/Data sources and credits/);
    return services;
  }

  test('every source whose terms require a credit is named', async () => {
    await openCredits();
    const requiredCredits = [
      /Axel Mellinger/,
      /CelesTrak/,
      /Courtesy NASA\/JPL-Caltech/,
      /GCAT/,
      /GeoNames, CC BY 4.0/,
      /Oleg Pluton, CC BY 4.0/,
    ];
    expect(requiredCredits.filter((credit) => !screen.queryByText(credit))).toEqual([]);
  });

  test('a source opens its website', async () => {
    const { links } = await openCredits();
    await pressControl(/Space Weather Prediction Center/, 'link');
    expect(links.openUrl).toHaveBeenCalledWith('https://www.swpc.noaa.gov/');
  });

  test('a licence shows its copyright notices with its text', async () => {
    await openCredits();
    await pressControl(/SIL Open Font License/);
    expect(screen.getByText(/Copyright 2020 The Cinzel Project Authors/)).toBeOnTheScreen();
    expect(screen.getByText(/THE FONT SOFTWARE IS PROVIDED "AS IS"/)).toBeOnTheScreen();
  });
});

test('the privacy page names every recipient of data', async () => {
  await openSettings();
  await pressControl(/What leaves your phone/);
  const recipients = [/Ovalis server/, /Apple/, /Google Maps/, /NOAA/, /OpenStreetMap/];
  expect(recipients.filter((recipient) => screen.queryAllByText(recipient).length === 0)).toEqual(
    [],
  );
});

test('the app version is shown', async () => {
  await openSettings();
  expect(screen.getByText('Ovalis version 1.2.3')).toBeOnTheScreen();
});
