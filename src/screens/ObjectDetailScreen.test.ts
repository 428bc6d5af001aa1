import { act, screen } from '@testing-library/react-native';

import { findStarByHr } from '@/domain/stars/brightStars';
import { DAY_MS } from '@/domain/time/duration';
import { findDrawCalls } from '@test/drawCalls';
import { BLUFFTON, DECAYING_TLE, GEOSYNCHRONOUS_TLE, ISS_TLE } from '@test/elementSets';
import { createStations, FAIRBANKS, TROMSO } from '@test/fixtures';
import { advanceTime, attachGlContext, pressControl, renderApp } from '@test/renderApp';

import { GlobeScreen } from './GlobeScreen';

const SUN = { kind: 'body', body: 'sun' };
const SATURN = { kind: 'body', body: 'saturn' };
const VEGA = { kind: 'star', star: findStarByHr(7001) };
const OHIO = { ...BLUFFTON, name: 'Bluffton', timeZone: 'America/New_York' };
const PERTH = { name: 'Perth', lat: -31.95, lon: 115.86, timeZone: 'Australia/Perth' };

function getStackNavigation() {
  return screen.UNSAFE_getByType(GlobeScreen).props.navigation.getParent();
}

async function openDetail(
  object,
  { time = '2027-01-10T18:00Z', locations = [TROMSO], settings = {}, satellites = [] } = {},
) {
  const services = await renderApp({
    nowMs: new Date(time).getTime(),
    stored: { stations: createStations(...locations), settings, satellites },
    services: { tleClient: { fetchTles: jest.fn().mockRejectedValue(new Error('Network Error')) } },
  });
  await act(async () => getStackNavigation().navigate('ObjectDetail', { object }));
  return services;
}

function openSatellite(tle, options) {
  return openDetail({ kind: 'satellite', noradId: tle.noradId }, { satellites: [tle], ...options });
}

describe('a star', () => {
  test('shows its catalogue position', async () => {
    await openDetail(VEGA);
    expect(screen.getByLabelText('Right ascension: 18h 36m 56s')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Declination: \+38° 47′/)).toBeOnTheScreen();
  });

  test('that is circumpolar is up all day', async () => {
    await openDetail(VEGA);
    expect(screen.getByText('Up all day')).toBeOnTheScreen();
  });

  test('links to SIMBAD', async () => {
    const { links } = await openDetail(VEGA);
    await pressControl('More at SIMBAD', 'link');
    expect(links.openUrl).toHaveBeenCalledWith(expect.stringContaining('Ident=HR+7001'));
  });

  test('asks for a place when there is no observer', async () => {
    await openDetail(VEGA, { locations: [] });
    expect(screen.getByText('Where are you watching from?')).toBeOnTheScreen();
  });
});

describe('the Sun', () => {
  test('rises in the station’s own, named time zone', async () => {
    await openDetail(SUN, { time: '2027-02-15T12:00Z', locations: [FAIRBANKS] });
    expect(screen.getByText(/^Rises today at 08:4[89]$/)).toBeOnTheScreen();
    expect(screen.getByText('Times are in AKST.')).toBeOnTheScreen();
  });

  test('in polar night gives the date of its return', async () => {
    await openDetail(SUN, { time: '2019-12-25', locations: [{ ...TROMSO, lat: 69.1, lon: 18.1 }] });
    expect(screen.getByText('It next rises on 12 Jan 2020.')).toBeOnTheScreen();
  });

  test('has its true distance, in the user’s units', async () => {
    await openDetail(SUN, { time: '2024-01-03', settings: { units: 'imperial' } });
    expect(screen.getByLabelText('Distance: 91.4 million mi')).toBeOnTheScreen();
  });
});

describe('a satellite', () => {
  test('updates its position every second', async () => {
    await openSatellite(ISS_TLE, { time: '2014-01-23T11:18:05Z' });
    await advanceTime(2000);
    expect(screen.getByLabelText('Position: 50.24° N, 86.39° W')).toBeOnTheScreen();
  });

  test('gives its next pass and why it cannot be seen', async () => {
    await openSatellite(ISS_TLE, { time: '2014-01-23T05:30Z', locations: [OHIO] });
    expect(screen.getByText(/^01:2[67]$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Not visible: it is in Earth’s shadow/)).toBeOnTheScreen();
  });

  test('names the first visible pass after an invisible one', async () => {
    await openSatellite(ISS_TLE, { time: '2014-01-23T05:30Z', locations: [OHIO] });
    // Skyfield has it 16° up at 06:18, before dawn.
    expect(screen.getByText(/A visible pass follows today at 06:1\d/)).toBeOnTheScreen();
  });

  test.each([
    ['Never rises', FAIRBANKS],
    ['Always up', PERTH],
  ])('that is geosynchronous reads "%s"', async (expected, location) => {
    await openSatellite(GEOSYNCHRONOUS_TLE, { time: '2021-02-13', locations: [location] });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('that has decayed says so', async () => {
    await openSatellite(DECAYING_TLE, { time: DECAYING_TLE.epochUtc + 2 * DAY_MS });
    expect(screen.getByText('No longer in orbit')).toBeOnTheScreen();
  });

  test('that has left the list says so', async () => {
    await openSatellite(ISS_TLE, { satellites: [] });
    expect(screen.getByText('No longer tracked')).toBeOnTheScreen();
  });

  test('with expired elements returns after an update', async () => {
    const { tleClient } = await openSatellite(ISS_TLE, { time: '2021-02-13' });
    tleClient.fetchTles.mockResolvedValue([{ ...GEOSYNCHRONOUS_TLE, noradId: ISS_TLE.noradId }]);
    await pressControl('Update orbits');
    expect(screen.getByLabelText(/^Altitude: 35,7/)).toBeOnTheScreen();
  });
});

test('a rocket shows its launch time in UTC', async () => {
  await openDetail({ kind: 'rocket', rocketId: 'ici-2' });
  expect(screen.getByLabelText('Launched: 5 Dec 2008, 10:35 UTC')).toBeOnTheScreen();
});

test('a planet is drawn with its texture', async () => {
  await openDetail(SATURN);
  const gl = await attachGlContext();
  expect(findDrawCalls(gl, 'uMap')[0].getPixels('uMap')).toHaveProperty('localUri');
});

test('going back and forth to Sky View stacks no further screens', async () => {
  await openDetail(SATURN);
  await pressControl('Find in Sky View');
  await pressControl(/Saturn/);
  await pressControl('Find in Sky View');
  expect(getStackNavigation().getState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'SkyView', params: { object: SATURN } },
  ]);
});
