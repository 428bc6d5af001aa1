function createTle(noradId: number, name: string, epoch: string, line1: string, line2: string) {
  const epochUtc = Date.parse(epoch);
  return { noradId, name, line1, line2, epochUtc, fetchedAt: epochUtc };
}

/** The example of Skyfield's "Earth Satellites" page, which gives positions and passes for it. */
export const ISS_TLE = createTle(
  25544,
  'ISS (ZARYA)',
  '2014-01-20T22:23:04Z',
  '1 25544U 98067A   14020.93268519  .00009878  00000-0  18200-3 0  5082',
  '2 25544  51.6498 109.4756 0003572  55.9686 274.8005 15.49815350868473',
);

/** The observer of that example. */
export const BLUFFTON = { lat: 40.8939, lon: -83.8917 };

/** Re-enters less than two days after its epoch. */
export const DECAYING_TLE = createTle(
  40457,
  '1998-067GA',
  '2015-08-01T09:15:40Z',
  '1 40457U 98067GA  15213.38588329  .08885032  12472-4  72013-3 0  9998',
  '2 40457  51.6142 195.6182 0009646 310.7124  49.3640 16.38908268 33335',
);

export const GEOSYNCHRONOUS_TLE = createTle(
  47321,
  '2021-003A',
  '2021-02-12T20:39:33Z',
  '1 47321U 21003A   21043.86080390 -.00000167  00000-0  00000-0 0  9992',
  '2 47321   5.4820 309.9001 0001441 344.5940 240.0923  1.00271889   410',
);
