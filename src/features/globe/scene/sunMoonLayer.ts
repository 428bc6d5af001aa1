import { Group } from 'three';

import { rotateVector } from '@/domain/astronomy/frames';
import { getGeocentricVectorKm } from '@/domain/astronomy/positions';
import { EARTH_RADIUS_KM } from '@/domain/geo/position';
import { createSunMesh } from '@/rendering/bodies/sunMesh';
import { createSunlitBodyLayer } from '@/rendering/bodies/sunlitBodyLayer';
import type { Layer, RenderContext } from '@/rendering/types';

import type { GlobeLayerInput } from './types';

// In Earth radii. Both discs look four times their true size, which would be 6 points.
const SUN_DISTANCE = 1200;
const SUN_RADIUS = 22;
const MOON_RADIUS = 1.1;

/** The Sun in its true direction and the Moon at its true position. */
export function createSunMoonLayer(context: RenderContext): Layer<GlobeLayerInput> {
  const sun = createSunMesh(context);
  const moon = createSunlitBodyLayer(context, 'moon');
  sun.scale.setScalar(SUN_RADIUS);
  moon.object.scale.setScalar(MOON_RADIUS);

  return {
    object: new Group().add(sun, moon.object),
    update(input) {
      const { timeMs, j2000ToWorld, sunDirection } = input;
      const moonKm = rotateVector(j2000ToWorld, getGeocentricVectorKm('moon', timeMs));
      sun.position.set(...sunDirection).multiplyScalar(SUN_DISTANCE);
      moon.object.position.set(...moonKm).divideScalar(EARTH_RADIUS_KM);
      moon.update(input);
    },
  };
}
