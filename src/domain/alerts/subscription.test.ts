import { createStations, FAIRBANKS, HOBART, TROMSO } from '@test/fixtures';

import { getAlertSubscription } from './subscription';

const ENABLED = { alertsEnabled: true, stormThreshold: 3 };

test('there is no subscription while the switch is off', () => {
  const stations = createStations({ ...TROMSO, notify: true });
  expect(getAlertSubscription({ ...ENABLED, alertsEnabled: false }, stations)).toBeNull();
});

test('a device without stations subscribes with its threshold', () => {
  expect(getAlertSubscription(ENABLED, [])).toEqual({ threshold: 3, stations: [] });
});

test('there is no subscription while every station is muted', () => {
  expect(getAlertSubscription(ENABLED, createStations(TROMSO, HOBART))).toBeNull();
});

test('a muted station is omitted', () => {
  const stations = createStations(TROMSO, { ...HOBART, notify: true });
  expect(getAlertSubscription(ENABLED, stations).stations).toEqual([{ lat: -42.9, lon: 147.3 }]);
});

test('stations are reduced to positions rounded to 0.1°, in list order', () => {
  const stations = createStations({ ...HOBART, notify: true }, { ...FAIRBANKS, notify: true });
  expect(getAlertSubscription(ENABLED, stations).stations).toEqual([
    { lat: -42.9, lon: 147.3 },
    { lat: 64.8, lon: -147.7 },
  ]);
});
