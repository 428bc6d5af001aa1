import { convertToEquatorialPosition, rotateVector } from '@/domain/astronomy/frames';
import { toRadians } from '@/domain/geo/angles';
import { getAngleBetween, type Vector } from '@/domain/geo/vector';
import { findConstellationId } from '@/domain/stars/constellationLookup';
import { getConstellation } from '@/domain/stars/constellations';
import { pickStar } from '@/domain/stars/pickStar';
import { getJ2000Direction } from '@/domain/stars/star';
import type { StarTile } from '@/domain/stars/tileReader';

import type { SkyFrame } from './types';
import { DAYTIME_MAGNITUDE_LIMIT, isHiddenByGround, listMarkedBodies } from './visibility';
import { convertToWorldDirection, invertRotation } from '../model/localFrame';
import type { SkySelection } from '../model/selection';
import { getDrawnRadiusRad } from '../model/skyBodies';

const PICK_RADIUS_POINTS = 26;
/** A star counts as this much farther per magnitude, so a faint one loses to a planet beside it. */
const POINTS_PER_MAGNITUDE = 4;
/** A satellite wins only when it is clearly nearer than a bright star. */
const SATELLITE_PENALTY_POINTS = 8;

interface Candidate {
  selection: SkySelection;
  distancePoints: number;
  penaltyPoints: number;
}

/** The body, satellite or star drawn at the world unit vector `direction`. */
export function pickObject(
  direction: Vector,
  frame: SkyFrame,
  tiles: readonly StarTile[],
): SkySelection | null {
  if (isHiddenByGround(direction, frame)) return null;
  const { bodies, radiansPerPoint } = frame;
  const j2000Direction = rotateVector(invertRotation(frame.j2000ToWorld), direction);
  const getDistancePoints = (a: Vector, b: Vector, radiusRad = 0) =>
    (toRadians(getAngleBetween(a, b)) - radiusRad) / radiansPerPoint;

  const candidates = [
    ...listMarkedBodies(frame).map(({ body }): Candidate => ({
      selection: { kind: 'body', body },
      distancePoints: getDistancePoints(
        j2000Direction,
        bodies[body].direction,
        getDrawnRadiusRad(body, bodies, radiansPerPoint),
      ),
      penaltyPoints: 0,
    })),
    ...frame.satellites.map((sighting): Candidate => ({
      selection: { kind: 'satellite', satellite: sighting.satellite },
      distancePoints: getDistancePoints(direction, convertToWorldDirection(sighting)),
      penaltyPoints: SATELLITE_PENALTY_POINTS,
    })),
  ].filter(({ distancePoints }) => distancePoints < PICK_RADIUS_POINTS);

  const maxMagnitude = Math.max(frame.limitingMagnitude, DAYTIME_MAGNITUDE_LIMIT);
  const star =
    frame.input.layers.stars &&
    pickStar(j2000Direction, frame.starView.fieldOfViewDeg, tiles, maxMagnitude);
  if (star) {
    candidates.push({
      selection: { kind: 'star', star },
      distancePoints: getDistancePoints(j2000Direction, getJ2000Direction(star)),
      penaltyPoints: POINTS_PER_MAGNITUDE * Math.max(star.mag, 0),
    });
  }
  const getCost = ({ distancePoints, penaltyPoints }: Candidate) => distancePoints + penaltyPoints;
  return candidates.sort((a, b) => getCost(a) - getCost(b)).at(0)?.selection ?? null;
}

/** The object at the centre of the screen, or else the constellation there. Null on the ground. */
export function pickLaserTarget(frame: SkyFrame, tiles: readonly StarTile[]): SkySelection | null {
  if (isHiddenByGround(frame.viewDirection, frame)) return null;
  const { raDeg, decDeg } = convertToEquatorialPosition(frame.starView.direction);
  const constellation = getConstellation(findConstellationId({ ra: raDeg, dec: decDeg }));
  return pickObject(frame.viewDirection, frame, tiles) ?? { kind: 'constellation', constellation };
}
