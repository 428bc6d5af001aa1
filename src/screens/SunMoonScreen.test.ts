import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FAIRBANKS, HOBART, LONGYEARBYEN, TROMSO } from '@test/fixtures';
import { openSkyTab } from '@test/openSkyTab';
import { advanceTime, pressControl } from '@test/renderApp';

const CHART_LABEL = 'Sun and Moon elevation';
const WELLINGTON = createLocation(-41.29, 174.78, 'Pacific/Auckland');
const NORTH_POLE = createLocation(90, 0);

function createLocation(lat, lon, timeZone = 'UTC') {
  return { name: 'Camp', lat, lon, timeZone };
}

async function openSunMoon(location, isoTime) {
  await openSkyTab(location, { isoTime });
  await pressControl('Sun & Moon');
}

async function pickDate(date) {
  await pressControl(/Choose date/);
  await act(async () => screen.UNSAFE_getByType('DatePicker').props.onPick(date));
}

function getCard(bodyName) {
  return within(screen.getByLabelText(bodyName));
}

function parseMinutes(timeText) {
  const [hours, minutes] = timeText.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Allows 2 minutes on each of `expectedTimes`. */
function expectEventTimes(bodyName, eventName, expectedTimes) {
  const column = within(getCard(bodyName).getByLabelText(new RegExp(`^${eventName}:`)));
  const times = column.queryAllByText(/^\d\d:\d\d$/).map(({ props }) => props.children);
  expect(times).toHaveLength(expectedTimes.length);
  times.forEach((time, index) => {
    const errorMinutes = Math.abs(parseMinutes(time) - parseMinutes(expectedTimes[index]));
    expect(errorMinutes).toBeLessThanOrEqual(2);
  });
}

describe('events', () => {
  test('are in the station’s zone, not the phone’s', async () => {
    await openSunMoon(FAIRBANKS);
    await pickDate('2027-02-15');
    expectEventTimes('Sun', 'Rise', ['08:49']);
    expectEventTimes('Sun', 'Set', ['17:22']);
  });

  test('are in time order when the Moon sets before it rises', async () => {
    await openSunMoon(TROMSO, '2027-01-15T12:00Z');
    const titles = getCard('Moon').getAllByText(/^(Rise|Transit|Set)$/);
    expect(titles.map(({ props }) => props.children)).toEqual(['Set', 'Rise', 'Transit']);
  });

  test('include both sunrises at the edge of polar day', async () => {
    await openSunMoon(createLocation(69.6492, 18.9553), '2023-05-13T12:00Z');
    expectEventTimes('Sun', 'Rise', ['00:04', '23:56']);
  });

  test('include both moonrises of a day', async () => {
    await openSunMoon(createLocation(80, 130), '2034-01-25T12:00Z');
    expectEventTimes('Moon', 'Rise', ['00:41', '23:45']);
  });

  test('include the moonset of a day without a moonrise', async () => {
    await openSunMoon(createLocation(-34.778, -58.382, 'Etc/GMT+3'), '2017-11-08T15:00Z');
    expectEventTimes('Moon', 'Rise', []);
    expectEventTimes('Moon', 'Set', ['09:51']);
  });

  test('move to daylight saving time on the day that it starts', async () => {
    await openSunMoon(WELLINGTON, '2022-09-24T00:00Z');
    expectEventTimes('Sun', 'Rise', ['06:08']);
    await pressControl('Next day');
    expectEventTimes('Sun', 'Rise', ['07:06']);
  });

  test.each([
    ['in polar night', createLocation(69.1, 18.1), '2019-12-25T12:00Z', '12 Jan 2020'],
    ['at the pole', NORTH_POLE, '2027-01-10T12:00Z', '18 Mar 2027'],
  ])('give way to the next sunrise %s', async (_description, location, isoTime, expectedDate) => {
    await openSunMoon(location, isoTime);
    expect(getCard('Sun').getByText('Down all day')).toBeOnTheScreen();
    expect(getCard('Sun').getByText(`Next rise ${expectedDate}`)).toBeOnTheScreen();
  });
});

describe('the date', () => {
  test('starts at the station’s, which can be ahead of the phone’s', async () => {
    await openSunMoon(HOBART, '2027-01-10T18:00Z');
    expect(screen.getByText('Mon 11 Jan 2027')).toBeOnTheScreen();
  });

  test.each([
    ['Next day', '2028-01-09'],
    ['Previous day', '2026-01-11'],
  ])('stops a year from today with %s', async (name, dateBeforeLimit) => {
    await openSunMoon(TROMSO);
    await pickDate(dateBeforeLimit);
    expect(screen.getByRole('button', { name })).toBeEnabled();
    await pressControl(name);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('returns to today', async () => {
    await openSunMoon(TROMSO);
    await pressControl('Previous day');
    await pressControl('Today');
    expect(screen.getByText('Sun 10 Jan 2027')).toBeOnTheScreen();
  });
});

test.each([
  [23, '2027-03-28T08:00Z', '12:30'],
  [24, '2027-03-29T08:00Z', '12:00'],
  [25, '2027-10-31T08:00Z', '11:30'],
])(
  'a drag to the middle of a %d-hour chart reads its local time',
  async (_hourCount, isoTime, expectedTime) => {
    await openSunMoon(TROMSO, isoTime);
    const chart = screen.getByRole('adjustable', { name: CHART_LABEL });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
    await advanceTime(0);
    await act(async () => fireGestureHandler(getByGestureTestId(CHART_LABEL), [{ x: 150 }]));
    expect(chart).toHaveAccessibilityValue({ text: new RegExp(`^${expectedTime}. Daylight`) });
  },
);

test.each([
  ['the midnight sun', TROMSO, '2027-06-21T12:00Z', 'It does not get fully dark.'],
  [
    'a midwinter full Moon',
    LONGYEARBYEN,
    '2026-12-24T12:00Z',
    'The Moon is up whenever it is dark.',
  ],
  ['a midwinter new Moon', NORTH_POLE, '2027-01-07T12:00Z', 'All day'],
])(
  'describes the dark, moonless hours under %s',
  async (_description, location, isoTime, expectedText) => {
    await openSunMoon(location, isoTime);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('prompts for a place when there is no observer', async () => {
  await openSunMoon(null);
  expect(screen.getByText(/differ from place to place/)).toBeOnTheScreen();
});
