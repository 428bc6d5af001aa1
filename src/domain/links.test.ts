import { getBodyLink, getPositionLink, getSatelliteLink, getStarLink } from './links';

test('links a satellite by its NORAD number', () => {
  expect(getSatelliteLink(25544).url).toBe('https://www.n2yo.com/satellite/?s=25544');
});

test('links a bright star by its HR number', () => {
  expect(getStarLink({ hr: 7001, ra: 279.2347, dec: 38.7837 }).url).toBe(
    'https://simbad.cds.unistra.fr/simbad/sim-id?Ident=HR+7001',
  );
});

test.each([
  [4.69339, '269.4521%20%2B4.6934'],
  [-4.69339, '269.4521%20-4.6934'],
])('links a Tycho-2 star at declination %d by its signed position', (dec, expected) => {
  expect(getStarLink({ ra: 269.45208, dec }).url).toBe(
    `https://simbad.cds.unistra.fr/simbad/sim-coo?Coord=${expected}&Radius=30&Radius.unit=arcsec`,
  );
});

test('links a planet by its name', () => {
  expect(getBodyLink('mars').url).toBe('https://science.nasa.gov/mars/');
});

test('links a position to a map marker', () => {
  expect(getPositionLink({ lat: -42.88, lon: 147.33 }).url).toBe(
    'https://www.openstreetmap.org/?mlat=-42.8800&mlon=147.3300#map=9/-42.8800/147.3300',
  );
});

test('writes a tiny coordinate without an exponent', () => {
  expect(getPositionLink({ lat: 1e-7, lon: 0 }).url).toContain('mlat=0.0000&');
});
