import { z } from 'zod';

import cameraData from '@assets/data/cameras.json';

import { getDistanceKm } from '../geo/greatCircle';
import type { GeoPosition } from '../geo/position';

// cameras.json is edited directly, so it is validated like any other input.
const cameraSchema = z.strictObject({
  id: z.string(),
  label: z.string(),
  region: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  url: z.string().startsWith('https://'),
  operator: z.string(),
  network: z.string().optional(),
  lensType: z.enum(['allSky', 'wideAngle']),
  /** Shown to the user for a feed that may not be current. */
  caveat: z.string().optional(),
});
export type AllSkyCamera = z.infer<typeof cameraSchema>;

export interface CameraWithDistance extends AllSkyCamera {
  distanceKm: number;
}

/** The stations of the Boreal Aurora Camera Constellation (BACC) come first. */
export const ALL_SKY_CAMERAS: readonly AllSkyCamera[] = z.array(cameraSchema).parse(cameraData);

/** Nearest first. */
export function listCamerasByDistance(position: GeoPosition): CameraWithDistance[] {
  return ALL_SKY_CAMERAS.map((camera) => ({
    ...camera,
    distanceKm: getDistanceKm(position, camera),
  })).sort((a, b) => a.distanceKm - b.distanceKm);
}
