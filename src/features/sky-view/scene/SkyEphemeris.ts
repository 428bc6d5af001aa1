import { rotateVector, type RotationMatrix } from '@/domain/astronomy/frames';
import { toRadians } from '@/domain/geo/angles';
import { getDotProduct, type Vector } from '@/domain/geo/vector';
import { listSatellitesAboveHorizon, type SatelliteSighting } from '@/domain/satellites/positions';
import type { Satellite } from '@/domain/satellites/satellite';
import { SECOND_MS } from '@/domain/time/duration';

import type { SkyFrame, SkyInput } from './types';
import { convertToWorldDirection, getJ2000ToWorldMatrix } from '../model/localFrame';
import { getSelectionPosition } from '../model/selection';
import { computeSkyBodies, type SkyBodies } from '../model/skyBodies';

const CULLING_INTERVAL_MS = SECOND_MS;
/** More than any satellite moves across the sky in `CULLING_INTERVAL_MS`. */
const CULLING_MARGIN_RAD = toRadians(4);

export type SkyPositions = Pick<
  SkyFrame,
  'input' | 'j2000ToWorld' | 'bodies' | 'selectionDirection'
>;

/**
 * Computes the slow part of the sky once per input. A frame then only turns the sky and moves the
 * few satellites that are in view.
 */
export class SkyEphemeris {
  private readonly bodies: SkyBodies;
  private readonly risenSatellites: Satellite[];
  private cullingDirections: { satellite: Satellite; direction: Vector }[] = [];
  private cullingTimeMs = -Infinity;

  constructor(private readonly input: SkyInput) {
    const { observer, timeMs, layers, satellites } = input;
    const sightings = layers.satellites
      ? listSatellitesAboveHorizon(satellites, observer, timeMs)
      : [];
    this.bodies = computeSkyBodies(observer, timeMs);
    this.risenSatellites = sightings.map(({ satellite }) => satellite);
  }

  getPositions(nowMs: number): SkyPositions {
    const { input, bodies } = this;
    const timeMs = this.getDisplayedTimeMs(nowMs);
    const j2000ToWorld = getJ2000ToWorldMatrix(input.observer, timeMs);
    return {
      input,
      bodies,
      j2000ToWorld,
      selectionDirection: this.getSelectionDirection(j2000ToWorld, timeMs),
    };
  }

  /** Lists the satellites within `radiusRad` of the world direction `center`, and a few beyond. */
  listSatellitesNear(center: Vector, radiusRad: number, nowMs: number): SatelliteSighting[] {
    const timeMs = this.getDisplayedTimeMs(nowMs);
    if (Math.abs(timeMs - this.cullingTimeMs) > CULLING_INTERVAL_MS)
      this.updateCullingDirections(timeMs);
    const minCosine = Math.cos(radiusRad + CULLING_MARGIN_RAD);
    const nearbySatellites = this.cullingDirections
      .filter(({ direction }) => getDotProduct(direction, center) > minCosine)
      .map(({ satellite }) => satellite);
    return listSatellitesAboveHorizon(nearbySatellites, this.input.observer, timeMs);
  }

  private updateCullingDirections(timeMs: number): void {
    const sightings = listSatellitesAboveHorizon(this.risenSatellites, this.input.observer, timeMs);
    this.cullingTimeMs = timeMs;
    this.cullingDirections = sightings.map((sighting) => ({
      satellite: sighting.satellite,
      direction: convertToWorldDirection(sighting),
    }));
  }

  private getDisplayedTimeMs(nowMs: number): number {
    return this.input.isLive ? nowMs : this.input.timeMs;
  }

  private getSelectionDirection(j2000ToWorld: RotationMatrix, timeMs: number): Vector | null {
    const { selection, observer } = this.input;
    if (selection?.kind === 'body')
      return rotateVector(j2000ToWorld, this.bodies[selection.body].direction);
    const position = selection && getSelectionPosition(selection, observer, timeMs);
    return position && convertToWorldDirection(position);
  }
}
