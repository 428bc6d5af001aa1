import { THRESHOLD_OPTIONS } from './thresholds';
import { HOUR_MS } from '../time/duration';
import { getAuroraChance } from '../tonight/chance';

const EQUINOX_MS = Date.parse('2027-03-20T00:00Z');

/** A town in each place. */
const POSITIONS = {
  Scotland: { lat: 55.95, lon: -3.19 },
  Maine: { lat: 46.86, lon: -68.01 },
  Tasmania: { lat: -42.88, lon: 147.33 },
  Ireland: { lat: 53.35, lon: -6.26 },
  Idaho: { lat: 43.62, lon: -116.2 },
  Christchurch: { lat: -43.53, lon: 172.64 },
  Berlin: { lat: 52.52, lon: 13.4 },
  Denver: { lat: 39.74, lon: -104.99 },
  Melbourne: { lat: -37.81, lon: 144.96 },
  France: { lat: 48.86, lon: 2.35 },
  Alabama: { lat: 33.52, lon: -86.81 },
  Sydney: { lat: -33.87, lon: 151.21 },
  Greece: { lat: 37.98, lon: 23.73 },
  Mexico: { lat: 19.43, lon: -99.13 },
  Townsville: { lat: -19.26, lon: 146.82 },
};

function hasFairChance(position, kp) {
  return Array.from({ length: 24 }, (_, hour) =>
    getAuroraChance(position, EQUINOX_MS + hour * HOUR_MS, kp),
  ).some((chance) => chance === 'fair' || chance === 'high');
}

test.each(THRESHOLD_OPTIONS)('$reach first have a fair chance at Kp $kp', ({ reach, kp }) => {
  const requiredKpValues = reach
    .split(/, | and /)
    .map((name) => [4, 5, 6, 7, 8, 9].find((value) => hasFairChance(POSITIONS[name], value)));
  expect(requiredKpValues).toEqual([kp, kp, kp]);
});
