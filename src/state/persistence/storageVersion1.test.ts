import { FakeStorage } from '@test/FakeStorage';
import { createFakeServices } from '@test/createFakeServices';

import { loadStore } from './loadStore';
import { selectKpBins, selectOutlook, selectSolarWind } from '../forecast';
import { selectNotice } from '../notice';
import { selectTles } from '../satellites';
import { selectSettings } from '../settings';
import { selectStations } from '../stations';

/** Installed apps hold documents like these. Never edit them: a new format needs a migration. */
const VERSION_1_ITEMS = {
  'ovalis/stations': `{"version":1,"data":[
    {"id":"a","name":"Tromsø","lat":69.65,"lon":18.96,"elevationM":10,"timeZone":"Europe/Oslo",
     "notify":true,"sortIndex":0,"createdAt":1799604000000,"updatedAt":1799607600000},
    {"id":"b","name":"Hobart","lat":-42.88,"lon":147.33,"timeZone":"Australia/Hobart",
     "notify":false,"sortIndex":3,"createdAt":1799604000000,"updatedAt":1799604000000}]}`,
  'ovalis/settings': `{"version":1,"data":{
    "alertsEnabled":true,"stormThreshold":3,"units":"imperial","clock":"12h","nightVision":true,
    "layers":{"kpBoundary":false,"satellite":true,"zhangPaxton":true,"cusp":false,
      "cityLights":false,"skyColor":false,"stars":false,"constellations":false,
      "satellites":false,"rockets":true},
    "epochYear":1950,"selectedStationId":"b"}}`,
  'ovalis/forecast': `{"version":1,"data":{
    "bins":[{"startUtc":1799604000000,"endUtc":1799614800000,"kp":5.33,"kind":"estimated",
      "fetchedAt":1799604000000}],
    "outlookBins":[{"startUtc":1799614800000,"endUtc":1799625600000,"kp":0,"kind":"predicted",
      "fetchedAt":1799604000000}],
    "outlook":{"issuedUtc":1799584200000,"text":"G1 storms are likely.","gLevels":[1,0,0],
      "fetchedAt":1799604000000},
    "solarWind":{"measuredUtc":1799603940000,"bzNt":-6.2,"speedKmPerS":540,"densityPerCm3":null,
      "fetchedAt":1799604000000}}}`,
  'ovalis/satellites': `{"version":1,"data":[{"noradId":47321,"name":"TIANTONG-1 3",
    "line1":"1 47321U 21003A   21043.86080390 -.00000167  00000-0  00000-0 0  9992",
    "line2":"2 47321   5.4820 309.9001 0001441 344.5940 240.0923  1.00271889   410",
    "epochUtc":1613162373457,"fetchedAt":1613174400000}]}`,
};

let state;

beforeAll(async () => {
  const storage = new FakeStorage();
  storage.items = new Map(Object.entries(VERSION_1_ITEMS));
  state = (await loadStore(createFakeServices({ storage }))).getState();
});

test('version 1 documents open without a notice', () => {
  expect(selectNotice(state)).toBeNull();
});

test('version 1 stations are restored', () => {
  expect(selectStations(state)).toMatchObject([
    { id: 'a', name: 'Tromsø', lat: 69.65, lon: 18.96, elevationM: 10, notify: true },
    { id: 'b', name: 'Hobart', timeZone: 'Australia/Hobart', notify: false },
  ]);
});

test('version 1 settings are restored', () => {
  expect(selectSettings(state)).toMatchObject(JSON.parse(VERSION_1_ITEMS['ovalis/settings']).data);
});

test('version 1 Kp bins are restored', () => {
  expect(selectKpBins(state).map(({ kp }) => kp)).toEqual([5.33, 0]);
});

test('a version 1 outlook is restored', () => {
  expect(selectOutlook(state)).toMatchObject({ text: 'G1 storms are likely.', gLevels: [1, 0, 0] });
});

test('version 1 solar wind is restored', () => {
  expect(selectSolarWind(state)).toMatchObject({ bzNt: -6.2, speedKmPerS: 540 });
});

test('version 1 element sets are restored', () => {
  expect(selectTles(state)).toMatchObject([{ noradId: 47321, epochUtc: 1613162373457 }]);
});
