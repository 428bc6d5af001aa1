import { NOW_MS } from '@test/fixtures';
import { startStubServer } from '@test/startStubServer';

import { createTleClient } from './tleClient';

const TLE = {
  noradId: 100_001,
  name: 'TESTSAT',
  line1: '1 A0001U'.padEnd(69, '0'),
  line2: '2 A0001 '.padEnd(69, '0'),
  epochUtc: '2027-01-10T04:21:01.725408Z',
};

async function fetchTles(response) {
  const { url } = await startStubServer(() => response);
  return createTleClient(url, () => NOW_MS).fetchTles();
}

test('converts the epoch to milliseconds and adds the time of the fetch', async () => {
  expect(await fetchTles(Response.json({ tles: [TLE] }))).toEqual([
    { ...TLE, epochUtc: Date.UTC(2027, 0, 10, 4, 21, 1, 725), fetchedAt: NOW_MS },
  ]);
});

test.each([
  ['an empty list', Response.json({ tles: [] })],
  ['a line that is not 69 characters long', Response.json({ tles: [{ ...TLE, line2: '2' }] })],
  ['an HTML page', new Response('<html>Sign in to this network</html>')],
  ['an error status', Response.json({ code: 'tlesUnavailable', message: '' }, { status: 503 })],
])('rejects %s', async (_description, response) => {
  await expect(fetchTles(response)).rejects.toThrow();
});
