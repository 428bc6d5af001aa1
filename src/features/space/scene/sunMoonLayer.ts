import { Group } from 'three';

import { rotateVector } from '@/domain/astronomy/frames';
import { getGeocentricVectorKm } from '@/domain/astronomy/positions';
import { EARTH_RADIUS_KM } from '@/domain/geo/position';
import { getVectorLength, scaleVector, type Vector } from '@/domain/geo/vector';
import { lerp } from '@/domain/math';
import { createSunMesh } from '@/rendering/bodies/sunMesh';
import { createSunlitBodyLayer } from '@/rendering/bodies/sunlitBodyLayer';
import type { RenderContext } from '@/rendering/types';

import { addFrontLight, placeBody } from './placeBody';
import type { SpaceLayer, SpaceTarget } from './types';
import { getCompressedState } from '../compressedOrbits';

// In Earth radii.
const DISTANT_SUN_DISTANCE = 1200;
const COMPRESSED_MOON_DISTANCE = 7.6;
/** From further away the Moon's label would seem to name the Earth. */
const MAX_MOON_LABEL_DISTANCE = 120;
/** Makes the Moon look as large as the Sun from near the Earth. */
const DISTANT_MOON_SIZE_FACTOR = 1.6;

/** Interpolates the parallax, so that the body crosses the screen at an even pace. */
function compressPosition(position: Vector, compressedDistance: number, fraction: number): Vector {
  return scaleVector(
    position,
    1 / lerp(1, getVectorLength(position) / compressedDistance, fraction),
  );
}

/** The Sun and the Moon in their true directions. They move in as the solar system appears. */
export function createSunMoonLayer(context: RenderContext): SpaceLayer {
  const sun = createSunMesh(context);
  const moon = createSunlitBodyLayer(context, 'moon');
  let moonPosition: Vector;
  let compressedSunDistance: number;
  let targets: SpaceTarget[] = [];

  return {
    object: new Group().add(sun, moon.object),
    update(input) {
      const moonKm = rotateVector(input.j2000ToWorld, getGeocentricVectorKm('moon', input.timeMs));
      moonPosition = scaleVector(moonKm, 1 / EARTH_RADIUS_KM);
      compressedSunDistance = getVectorLength(getCompressedState('earth', input.timeMs).position);
      moon.update(input);
    },
    prepareFrame({ input, camera, fadeFraction }) {
      const sunPosition = scaleVector(input.sunDirection, DISTANT_SUN_DISTANCE);
      moon.setSunDirection(addFrontLight(input.sunDirection, camera, fadeFraction));
      targets = [
        placeBody(sun, camera, {
          body: 'sun',
          position: compressPosition(sunPosition, compressedSunDistance, fadeFraction),
          sizeFactor: 1,
        }),
        placeBody(moon.object, camera, {
          body: 'moon',
          position: compressPosition(moonPosition, COMPRESSED_MOON_DISTANCE, fadeFraction),
          sizeFactor: lerp(DISTANT_MOON_SIZE_FACTOR, 1, fadeFraction),
        }),
      ];
      return targets.filter(
        ({ id }) => id === 'sun' || camera.position.length() < MAX_MOON_LABEL_DISTANCE,
      );
    },
    listTargets: () => targets,
  };
}
