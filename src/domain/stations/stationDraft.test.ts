import { createStations, FAIRBANKS, HOBART } from '@test/fixtures';

import {
  applySite,
  createDraftFromStation,
  createEmptyDraft,
  createSite,
  getCoordinateText,
  getDraftPosition,
  setCoordinateText,
  splitPair,
  validateDraft,
} from './stationDraft';

// The zone differs from the one at these coordinates, so a new look-up would show.
const SITE = { lat: 69.649208123, lon: 18.955324456, elevationM: 10, timeZone: 'Europe/Helsinki' };
const stations = createStations({ ...SITE, name: 'Cabin' }, HOBART);
const editedDraft = createDraftFromStation(stations[0]);
const emptyDraft = createEmptyDraft('new-id', false);

describe('editing a station', () => {
  test('a new name keeps the exact coordinates, elevation and zone', () => {
    expect(validateDraft({ ...editedDraft, name: 'Hut' }, stations).input).toMatchObject(SITE);
  });

  test('the same coordinate in another notation keeps the site', () => {
    expect(validateDraft({ ...editedDraft, lat: '69,64921 N' }, stations).input).toMatchObject(
      SITE,
    );
  });

  test('new coordinates take their own zone and no elevation', () => {
    const { input } = validateDraft({ ...editedDraft, lat: '64.84', lon: '-147.72' }, stations);
    expect(input).toEqual({ ...FAIRBANKS, id: 'station-0', name: 'Cabin', notify: false });
  });

  test('its own name is no duplicate', () => {
    expect(validateDraft({ ...editedDraft, name: 'CABIN' }, stations).input.name).toBe('CABIN');
  });

  test('the name of another station blocks saving', () => {
    expect(validateDraft({ ...editedDraft, name: ' hobart ' }, stations).input).toBeNull();
  });
});

describe('a pair in one field', () => {
  describe.each(['lat', 'lon'])('typed into %s', (axis) => {
    test.each(['64.5, -21.25', '64,5 -21,25', '64° 30′ N 21° 15′ W'])(
      '%j is left as typed',
      (text) => {
        const draft = [...text].reduce(
          (current, character) =>
            setCoordinateText(current, axis, getCoordinateText(current, axis) + character),
          emptyDraft,
        );
        expect([draft[axis], getDraftPosition(draft)]).toEqual([text, { lat: 64.5, lon: -21.25 }]);
      },
    );
  });

  test('replaces both coordinates when typing ends', () => {
    const draft = splitPair(setCoordinateText(editedDraft, 'lat', '64.5, -21.25'), 'lat');
    expect(draft).toMatchObject({ lat: '64.5', lon: '-21.25' });
  });

  test('leaves the other coordinate intact when it was a corrected typo', () => {
    const mistypedDraft = setCoordinateText(editedDraft, 'lat', '69,.6');
    expect(setCoordinateText(mistypedDraft, 'lat', '69.6').lon).toBe('18.95532');
  });

  test('keeps its own half when the other field is then edited', () => {
    const draft = setCoordinateText({ ...emptyDraft, lat: '64.5, -21.25' }, 'lon', '-20');
    expect(getDraftPosition(draft)).toEqual({ lat: 64.5, lon: -20 });
  });
});

describe('choosing a place', () => {
  test('replaces the name of the previous place', () => {
    const draft = applySite(emptyDraft, createSite(HOBART), 'Hobart');
    expect(applySite(draft, createSite(FAIRBANKS), 'Fairbanks').name).toBe('Fairbanks');
  });

  test('keeps a typed name', () => {
    expect(applySite({ ...emptyDraft, name: 'Hut' }, createSite(HOBART), 'Hobart').name).toBe(
      'Hut',
    );
  });

  test('writes a coordinate near zero without an exponent', () => {
    expect(applySite(emptyDraft, createSite({ lat: 0.00001, lon: -1e-9 }))).toMatchObject({
      lat: '0.00001',
      lon: '0',
    });
  });
});
