import {
  computeOvalMeridians,
  OVAL_MERIDIAN_COUNT,
  type OvalMeridian,
} from '@/domain/aurora/ovalMeridians';
import type { OvalModelId } from '@/domain/aurora/ovalModel';
import { MAX_KP } from '@/domain/forecast/kp';
import { clamp, lerp } from '@/domain/math';

import { GridTexture } from './GridTexture';

export const CONTOUR_COUNT = 5;

/** In erg/cm²/s. */
const FULL_BRIGHTNESS_FLUX = 8;

/** The uniform of `sampleOval` in `OVAL_GLSL`: the cross-sections of one model at one Kp. */
export class OvalProfile {
  readonly uniforms = {
    uOvalProfile: { value: new GridTexture(OVAL_MERIDIAN_COUNT, CONTOUR_COUNT) },
  };
  private model: OvalModelId | null = null;
  private kp: number | null = null;

  /** Does nothing when neither argument has changed. */
  update(model: OvalModelId, kp: number): void {
    if (model === this.model && kp === this.kp) return;
    this.model = model;
    this.kp = kp;
    const meridians = computeOvalMeridians(model, kp);
    const contourLats = meridians.map(listContourLats);
    const brightnesses = meridians.map((meridian) => getBrightness(meridian, kp));
    this.uniforms.uOvalProfile.value.writeTexels((column, row) => [
      contourLats[column][row],
      brightnesses[column],
    ]);
  }
}

function listContourLats({ equatorwardLat, peakLat, polewardLat, flux }: OvalMeridian): number[] {
  return [
    equatorwardLat,
    flux?.halfMaximum.equatorwardLat ?? (equatorwardLat + peakLat) / 2,
    peakLat,
    flux?.halfMaximum.polewardLat ?? (polewardLat + peakLat) / 2,
    polewardLat,
  ];
}

/** A model without flux gets the trend of the others: brightest at midnight and at high Kp. */
function getBrightness({ flux, mltHours }: OvalMeridian, kp: number): number {
  if (flux) return Math.sqrt(clamp(flux.peakFlux / FULL_BRIGHTNESS_FLUX, 0, 1));
  const midnightWeight = Math.cos((Math.PI * mltHours) / 24) ** 2;
  return lerp(0.5, 1, midnightWeight) * lerp(0.65, 1, kp / MAX_KP);
}
