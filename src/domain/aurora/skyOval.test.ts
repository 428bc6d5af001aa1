import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';
import { EDINBURGH, HOBART, LONGYEARBYEN, NOW_MS, TROMSO } from '@test/fixtures';

import { computeOval } from './oval';
import { OVAL_MODEL_IDS } from './ovalModel';
import { computeSkyOval } from './skyOval';
import { findNearestEdge, getVisibilityStatus } from './visibility';
import { toRadians } from '../geo/angles';
import { getDestination } from '../geo/greatCircle';
import { EARTH_RADIUS_KM } from '../geo/position';
import { convertFromCgmPosition } from '../magnetic/cgm';
import { HOUR_MS } from '../time/duration';

const ZENITH = { azimuthDeg: 0, elevationDeg: 90 };

const arbitraryParameters = fc.record({
  model: fc.constantFrom(...OVAL_MODEL_IDS),
  kp: fc.nat(27).map((thirds) => thirds / 3),
  timeMs: fc.nat(23).map((hours) => NOW_MS + hours * HOUR_MS),
  epochYear: fc.constantFrom(1900, 2027),
});
const arbitraryPolarPosition = arbitraryPosition.map(({ lat, lon }) => ({
  lat: (lat < 0 ? -54 : 54) + lat * 0.4,
  lon,
}));

function computeSky(position, kp, time, model = 'kpBoundary') {
  return computeSkyOval(
    computeOval({ model, kp, timeMs: Date.parse(time), epochYear: 2027 }),
    position,
  );
}

function projectToPlot({ azimuthDeg, elevationDeg }) {
  const radius = 90 - elevationDeg;
  return [radius * Math.sin(toRadians(azimuthDeg)), radius * Math.cos(toRadians(azimuthDeg))];
}

/** 1 where the polygon is filled on a polar plot under both fill rules, 0 where under neither. */
function getWindingCount(polygon, direction) {
  const [x, y] = projectToPlot(direction);
  const points = polygon.map(projectToPlot);
  let count = 0;
  points.forEach(([x1, y1], index) => {
    const [x0, y0] = points.at(index - 1);
    const isCrossing = y0 > y !== y1 > y && x < x0 + ((y - y0) / (y1 - y0)) * (x1 - x0);
    if (isCrossing) count += Math.sign(y1 - y0);
  });
  return Math.abs(count);
}

/** The position below the point at 110 km that is seen in the given direction. */
function getGroundPosition(position, { azimuthDeg, elevationDeg }) {
  const elevationRad = toRadians(elevationDeg);
  const radiusRatio = EARTH_RADIUS_KM / (EARTH_RADIUS_KM + 110);
  const angleRad = Math.acos(radiusRatio * Math.cos(elevationRad)) - elevationRad;
  return getDestination(position, azimuthDeg, angleRad * EARTH_RADIUS_KM);
}

test('in Tromsø the band covers the zenith, with an edge on either side', () => {
  const { band } = computeSky(TROMSO, 3, '2027-01-10T22:00Z');
  expect(getWindingCount(band.polygon, ZENITH)).toBe(1);
  expect(band.polewardEdges).toHaveLength(1);
  expect(band.equatorwardEdges).toHaveLength(1);
});

test('an edge runs from horizon to horizon', () => {
  const [edge] = computeSky(TROMSO, 3, '2027-01-10T22:00Z').band.equatorwardEdges;
  expect([edge[0].elevationDeg, edge.at(-1).elevationDeg]).toEqual([0, 0]);
});

test.each([
  ['north of Edinburgh', EDINBURGH, '2027-01-10T23:00Z', 0],
  ['south of Hobart', HOBART, '2027-06-10T14:00Z', 180],
])('at Kp 7 the band is low in the %s', (_name, position, time, expectedAzimuthDeg) => {
  for (const { azimuthDeg, elevationDeg } of computeSky(position, 7, time).band.polygon) {
    expect(Math.cos(toRadians(azimuthDeg - expectedAzimuthDeg))).toBeGreaterThan(0);
    expect(elevationDeg).toBeLessThan(15);
  }
});

test('at the magnetic pole a storm leaves a hole around the zenith', () => {
  const pole = convertFromCgmPosition({ cgmLat: 90, cgmLon: 0 }, 2027);
  const { band } = computeSky(pole, 5, '2027-01-10T22:00Z', 'zhangPaxton');
  expect(getWindingCount(band.polygon, ZENITH)).toBe(0);
});

test('a band wider than the horizon fills the sky and has no edges', () => {
  const { band } = computeSky({ lat: 62, lon: 10 }, 9, '2027-01-10T20:00Z', 'zhangPaxton');
  expect(getWindingCount(band.polygon, ZENITH)).toBe(1);
  expect([...band.polewardEdges, ...band.equatorwardEdges]).toEqual([]);
});

test('a band below the horizon has only a nearest edge', () => {
  const { band, nearestEdge } = computeSky({ lat: 41.9, lon: 12.5 }, 2, '2027-01-10T22:00Z');
  expect(band).toBeNull();
  expect(nearestEdge.distanceKm).toBeGreaterThan(2500);
});

test('the cusp is over Longyearbyen at magnetic noon', () => {
  const { cusp } = computeSky(LONGYEARBYEN, 2, '2027-01-10T09:00Z');
  expect(getWindingCount(cusp.polygon, ZENITH)).toBe(1);
});

test('the cusp is out of view of Longyearbyen at magnetic midnight', () => {
  expect(computeSky(LONGYEARBYEN, 2, '2027-01-10T21:00Z').cusp).toBeNull();
});

describe('for any oval and observer', () => {
  function assertSkyProperty(checkSky) {
    fc.assert(
      fc.property(arbitraryParameters, arbitraryPolarPosition, (parameters, position) => {
        const oval = computeOval(parameters);
        checkSky(computeSkyOval(oval, position), oval, position);
      }),
    );
  }

  test('a direction is filled exactly when the line of sight meets the band', () => {
    const directions = [2, 15, 60].flatMap((elevationDeg) =>
      [10, 100, 190, 280].map((azimuthDeg) => ({ azimuthDeg, elevationDeg })),
    );
    assertSkyProperty(({ band }, oval, position) => {
      for (const direction of directions) {
        const ground = getGroundPosition(position, direction);
        if (findNearestEdge(oval, ground).distanceKm < 40) continue;
        const expected = getVisibilityStatus(oval, ground) === 'overhead' ? 1 : 0;
        expect(getWindingCount(band?.polygon ?? [], direction)).toBe(expected);
      }
    });
  });

  test('there is a band exactly when the status is not notVisible', () => {
    assertSkyProperty(({ band, status }) => expect(band === null).toBe(status === 'notVisible'));
  });

  test('the nearest edge is the highest point of a band that is not overhead', () => {
    assertSkyProperty(({ band, status, nearestEdge }) => {
      fc.pre(status === 'onHorizon');
      const maxElevationDeg = Math.max(...band.polygon.map(({ elevationDeg }) => elevationDeg));
      expect(Math.abs(nearestEdge.elevationDeg - maxElevationDeg)).toBeLessThan(2);
    });
  });

  test('consecutive points of the polygon are under 7° apart on the plot', () => {
    assertSkyProperty(({ band }) => {
      const points = (band?.polygon ?? []).map(projectToPlot);
      const steps = points.map(([x, y], index) => {
        const [previousX, previousY] = points.at(index - 1);
        return Math.hypot(x - previousX, y - previousY);
      });
      expect(Math.max(...steps)).toBeLessThan(7);
    });
  });
});
