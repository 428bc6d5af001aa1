import { getBrightStar, getBrightStarAttributes } from './brightStars';
import { findConstellationId } from './constellationLookup';
import { projectOntoTile } from './cubeGrid';
import { getJ2000Direction, type Star } from './star';
import { decodeStarRecord, STAR_RECORD, type StarRecord } from './tileFormat';
import { countVisibleStars, type StarTile } from './tileReader';
import { getLimitingMagnitude } from './tileSelection';
import { convertToEquatorialPosition } from '../astronomy/frames';
import { toRadians } from '../geo/angles';
import { getAngleBetween, getVectorLength, type Vector } from '../geo/vector';

/** About 25 points on a phone. */
const TOLERANCE_PER_FIELD_OF_VIEW = 0.03;
/** A star wins over one a magnitude fainter that is nearer by this fraction of the tolerance. */
const MAGNITUDE_WEIGHT = 0.15;
/** A cube face stretches an angle by up to 3 at its corners, and by a little more beyond them. */
const MAX_FACE_STRETCH = 3.5;

interface PickQuery {
  direction: Vector;
  toleranceDeg: number;
  limitingMagnitude: number;
}

/** The visible bright stars in a bounding box of the tolerance circle. */
function findBrightCandidates(query: PickQuery): (StarRecord & { star: Star })[] {
  const { directions, magnitudes } = getBrightStarAttributes();
  const [x, y, z] = query.direction;
  const margin = toRadians(query.toleranceDeg);
  const candidates = [];
  for (let index = 0; index < magnitudes.length; index++) {
    if (magnitudes[index] > query.limitingMagnitude) break;
    if (
      Math.abs(directions[3 * index] - x) <= margin &&
      Math.abs(directions[3 * index + 1] - y) <= margin &&
      Math.abs(directions[3 * index + 2] - z) <= margin
    ) {
      const star = getBrightStar(index);
      candidates.push({ star, mag: star.mag, direction: getJ2000Direction(star) });
    }
  }
  return candidates;
}

/** The visible stars of `tile` in a bounding box of the tolerance circle. */
function findTileCandidates(query: PickQuery, tile: StarTile): StarRecord[] {
  const { plane, records } = tile;
  const { coordinateScale, wordCount } = STAR_RECORD;
  const margin = (toRadians(query.toleranceDeg) * MAX_FACE_STRETCH) / getVectorLength(plane.xAxis);
  const center = projectOntoTile(plane, query.direction);
  if (center.some((value) => value < -margin || value > 1 + margin)) return [];

  const [minX, minY] = center.map((value) => (value - margin) * coordinateScale);
  const [maxX, maxY] = center.map((value) => (value + margin) * coordinateScale);
  const starCount = countVisibleStars(tile, query.limitingMagnitude);
  const candidates = [];
  for (let index = 0; index < starCount; index++) {
    const x = records[index * wordCount];
    if (x < minX || x > maxX) continue;
    const y = records[index * wordCount + 1];
    if (y >= minY && y <= maxY) candidates.push(decodeStarRecord(plane, records, index));
  }
  return candidates;
}

function selectBestCandidate<Candidate extends StarRecord>(
  { direction, toleranceDeg }: PickQuery,
  candidates: Candidate[],
): Candidate | undefined {
  let best: Candidate | undefined;
  let lowestCost = Infinity;
  for (const candidate of candidates) {
    const relativeDistance = getAngleBetween(direction, candidate.direction) / toleranceDeg;
    const cost = relativeDistance + MAGNITUDE_WEIGHT * candidate.mag;
    if (relativeDistance <= 1 && cost < lowestCost) {
      best = candidate;
      lowestCost = cost;
    }
  }
  return best;
}

/**
 * The star drawn at the J2000 unit vector `direction`, within a tolerance that shrinks with
 * `fieldOfViewDeg`. A bright star in range wins over every star of `loadedTiles`.
 */
export function pickStar(
  direction: Vector,
  fieldOfViewDeg: number,
  loadedTiles: readonly StarTile[] = [],
  limitingMagnitude = getLimitingMagnitude(fieldOfViewDeg),
): Star | undefined {
  const toleranceDeg = fieldOfViewDeg * TOLERANCE_PER_FIELD_OF_VIEW;
  const query = { direction, toleranceDeg, limitingMagnitude };
  const brightCandidate = selectBestCandidate(query, findBrightCandidates(query));
  if (brightCandidate) return brightCandidate.star;

  const tileCandidates = loadedTiles.flatMap((tile) => findTileCandidates(query, tile));
  const record = selectBestCandidate(query, tileCandidates);
  if (!record) return undefined;
  const { mag, colorIndex } = record;
  const { raDeg: ra, decDeg: dec } = convertToEquatorialPosition(record.direction);
  return { ra, dec, mag, colorIndex, constellation: findConstellationId({ ra, dec }) };
}
