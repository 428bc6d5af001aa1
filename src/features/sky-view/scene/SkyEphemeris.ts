import { rotateVector, type RotationMatrix } from '@/domain/astronomy/frames';
import type { Vector } from '@/domain/geo/vector';
import { listSatellitesAboveHorizon } from '@/domain/satellites/positions';
import type { Satellite } from '@/domain/satellites/satellite';

import type { SkyFrame, SkyInput } from './types';
import { convertToWorldDirection, getJ2000ToWorldMatrix } from '../model/localFrame';
import { getSelectionPosition } from '../model/selection';
import { computeSkyBodies, type SkyBodies } from '../model/skyBodies';

export type SkyPositions = Pick<
  SkyFrame,
  'input' | 'j2000ToWorld' | 'bodies' | 'satellites' | 'selectionDirection'
>;

/**
 * Computes the slow part of the sky once per input. A frame then only turns the sky and moves the
 * few satellites that are above the horizon.
 */
export class SkyEphemeris {
  private readonly bodies: SkyBodies;
  private readonly risenSatellites: Satellite[];

  constructor(private readonly input: SkyInput) {
    const { observer, timeMs, layers, satellites } = input;
    const sightings = layers.satellites
      ? listSatellitesAboveHorizon(satellites, observer, timeMs)
      : [];
    this.bodies = computeSkyBodies(observer, timeMs);
    this.risenSatellites = sightings.map(({ satellite }) => satellite);
  }

  /** `nowMs` applies only while the input is live. */
  getPositions(nowMs: number): SkyPositions {
    const { input, bodies } = this;
    const timeMs = input.isLive ? nowMs : input.timeMs;
    const j2000ToWorld = getJ2000ToWorldMatrix(input.observer, timeMs);
    return {
      input,
      bodies,
      j2000ToWorld,
      satellites: listSatellitesAboveHorizon(this.risenSatellites, input.observer, timeMs),
      selectionDirection: this.getSelectionDirection(j2000ToWorld, timeMs),
    };
  }

  private getSelectionDirection(j2000ToWorld: RotationMatrix, timeMs: number): Vector | null {
    const { selection, observer } = this.input;
    if (selection?.kind === 'body')
      return rotateVector(j2000ToWorld, this.bodies[selection.body].direction);
    const position = selection && getSelectionPosition(selection, observer, timeMs);
    return position && convertToWorldDirection(position);
  }
}
