import type { PlaceSearch } from '@/services/http/placeSearch';

import { EDINBURGH, FAIRBANKS, HOBART, LONGYEARBYEN, TROMSO } from './fixtures';

const DEFAULT_PLACES = [
  { ...TROMSO, region: 'Troms', country: 'Norway', elevationM: 10 },
  {
    name: 'Trondheim',
    lat: 63.43,
    lon: 10.4,
    timeZone: 'Europe/Oslo',
    region: 'Trøndelag',
    country: 'Norway',
    elevationM: 14,
  },
  { ...LONGYEARBYEN, country: 'Svalbard and Jan Mayen' },
  { ...FAIRBANKS, region: 'Alaska', country: 'United States', elevationM: 136 },
  { ...EDINBURGH, region: 'Scotland', country: 'United Kingdom', elevationM: 47 },
  { ...HOBART, region: 'Tasmania', country: 'Australia', elevationM: 19 },
].map((place, index) => ({ id: index + 1, ...place }));

const collator = new Intl.Collator('en', { sensitivity: 'base' });

/** Matches a prefix of the name without regard to case or diacritics, as the server does. */
export class FakePlaceSearch implements PlaceSearch {
  /** Every query received, in order. */
  queries = [];
  isOffline = false;
  delayMs = 0;

  constructor(public places = DEFAULT_PLACES) {}

  async searchPlaces(query, signal) {
    this.queries.push(query);
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (signal?.aborted) throw new Error('The place search was aborted');
    if (this.isOffline) throw new Error('The server is unreachable');
    const prefix = query.trim().normalize();
    return this.places.filter(
      (place) =>
        prefix !== '' && collator.compare(place.name.slice(0, prefix.length), prefix) === 0,
    );
  }
}
