import { convertCgmToUnitVector } from '@/domain/magnetic/cgm';
import { getSunMagneticLongitude } from '@/domain/magnetic/magneticLocalTime';

import { GridTexture } from './GridTexture';

/** Interpolation in this mesh misplaces a point of the oval by less than 0.1°. */
export const CGM_MESH = { minLat: 30, latStep: 5, rowCount: 13, columnCount: 72 };

const { minLat, latStep, rowCount, columnCount } = CGM_MESH;

/** The uniforms of `getOvalDirection` in `OVAL_GLSL`. All the ovals of a view share one frame. */
export class MagneticFrame {
  readonly uniforms = {
    /** Earth-fixed unit vectors: the rows of the northern hemisphere, then the southern. */
    uCgmMesh: { value: new GridTexture(columnCount, 2 * rowCount) },
    uSunMagneticLon: { value: 0 },
  };
  private epochYear: number | null = null;

  /** Converts the mesh only when `epochYear` has changed. */
  update(timeMs: number, epochYear: number): void {
    this.uniforms.uSunMagneticLon.value = getSunMagneticLongitude(timeMs, epochYear);
    if (epochYear === this.epochYear) return;
    this.epochYear = epochYear;
    this.uniforms.uCgmMesh.value.writeTexels((column, row) => {
      const hemisphereSign = row < rowCount ? 1 : -1;
      const cgmLat = hemisphereSign * (minLat + (row % rowCount) * latStep);
      return convertCgmToUnitVector({ cgmLat, cgmLon: (360 * column) / columnCount }, epochYear);
    });
  }
}
