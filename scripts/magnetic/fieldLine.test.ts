import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getDistanceKm } from '@/domain/geo/greatCircle';
import { convertFromCgmPosition } from '@/domain/magnetic/cgm';

import { traceFieldLine } from './fieldLine';
import { parseIgrfTable } from './igrf';

const models = parseIgrfTable(readFileSync(join(__dirname, 'igrf14.csv'), 'utf8'));

function getModel(year) {
  return models[(year - 1900) / 5];
}

test.each([
  [
    { cgmLat: 57.63, cgmLon: 80.26 },
    { lat: 60, lon: 0 },
  ],
  [
    { cgmLat: -73.14, cgmLon: -133.89 },
    { lat: -60, lon: 140 },
  ],
])('the field line of %o ends where AACGM-v2 puts it', (cgmPosition, expected) => {
  expect(getDistanceKm(traceFieldLine(getModel(2020), cgmPosition), expected)).toBeLessThan(4);
});

test.each([1900, 1965, 2030])('the committed grid for %d matches the tracer at a node', (year) => {
  const node = { cgmLat: -65, cgmLon: 350 };
  const traced = traceFieldLine(getModel(year), node);
  expect(getDistanceKm(convertFromCgmPosition(node, year), traced)).toBeLessThan(1);
});
