import { getCalendars, getLocales } from 'expo-localization';

import { deviceLocale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setDeviceLocale({ timeZone = null, uses24hourClock = null, measurementSystem = null }) {
  getCalendars.mockReturnValue([{ timeZone, uses24hourClock }]);
  getLocales.mockReturnValue([{ measurementSystem }]);
}

test.each(['Europe/Oslo', 'America/Godthab', 'Asia/Calcutta', 'GMT'])(
  'the time zone %s is accepted',
  (timeZone) => {
    setDeviceLocale({ timeZone });
    expect(deviceLocale.getTimeZone()).toBe(timeZone);
  },
);

test.each([null, 'Unknown/Zone'])('the time zone %s becomes UTC', (timeZone) => {
  setDeviceLocale({ timeZone });
  expect(deviceLocale.getTimeZone()).toBe('UTC');
});

test.each([
  ['metric', 'metric'],
  ['us', 'imperial'],
  ['uk', 'imperial'],
  [null, 'metric'],
])('the measurement system %s gives %s units', (measurementSystem, expectedUnits) => {
  setDeviceLocale({ measurementSystem });
  expect(deviceLocale.getLocaleSettings().units).toBe(expectedUnits);
});

test.each([
  [true, '24h'],
  [false, '12h'],
  [null, '24h'],
])('uses24hourClock %s gives the %s clock', (uses24hourClock, expectedClock) => {
  setDeviceLocale({ uses24hourClock });
  expect(deviceLocale.getLocaleSettings().clock).toBe(expectedClock);
});
