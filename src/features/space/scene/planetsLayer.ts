import { Group } from 'three';

import { getBodyName, PLANETS } from '@/domain/astronomy/celestialBody';
import { rotateVector } from '@/domain/astronomy/frames';
import { subtractVectors, type Vector } from '@/domain/geo/vector';
import { createSunlitBodyLayer } from '@/rendering/bodies/sunlitBodyLayer';
import { containsPoint, projectToScreen } from '@/rendering/labels/screenSpace';
import { setObjectRotation } from '@/rendering/layers/celestialSphere';
import type { RenderContext } from '@/rendering/types';
import { defaultPalette } from '@/theme/palettes';

import { createOrbitLines } from './orbitLines';
import { addFrontLight, placeBody } from './placeBody';
import type { SpaceLayer, SpaceTarget } from './types';
import { getCompressedState, getOrbitPoint } from '../compressedOrbits';

const EARTH_ORBIT_OPACITY = 1;
const PLANET_ORBIT_OPACITY = 0.8;

/** The planets and the eight orbits, around a Sun that is placed so that the Earth is on its own. */
export function createPlanetsLayer(context: RenderContext): SpaceLayer {
  const uOpacity = { value: 0 };
  const orbits = createOrbitLines(context, { color: defaultPalette.accent, width: 1.1, uOpacity });
  const planets = PLANETS.map((body) => ({ body, ...createSunlitBodyLayer(context, body) }));
  // All at once, so that no planet enters the view before its texture.
  planets.forEach((planet) => planet.loadTexture());
  let sunPosition: Vector;
  let positions: Vector[];
  /** Labelled in place of the planets that are out of view. */
  let orbitTargets: SpaceTarget[];

  return {
    object: new Group().add(orbits.object, ...planets.map(({ object }) => object)),
    update(input) {
      const { timeMs, j2000ToWorld } = input;
      const earthState = getCompressedState('earth', timeMs);
      const planetStates = PLANETS.map((planet) => getCompressedState(planet, timeMs));
      const convertToWorld = (position: Vector) =>
        rotateVector(j2000ToWorld, subtractVectors(position, earthState.position));
      sunPosition = convertToWorld([0, 0, 0]);
      positions = planetStates.map(({ position }) => convertToWorld(position));
      planets.forEach((planet) => planet.update(input));
      orbitTargets = PLANETS.map((body, index) => ({
        id: `orbit ${body}`,
        object: { kind: 'body', body },
        position: convertToWorld(getOrbitPoint(planetStates[index], earthState.position)),
        radius: 0,
        text: `Orbit of ${getBodyName(body)}`,
        variant: 'orbit',
      }));

      const states = [earthState, ...planetStates];
      orbits.object.position.set(...sunPosition);
      setObjectRotation(orbits.object, j2000ToWorld);
      orbits.update({
        positions: new Float32Array(states.flatMap(({ position }) => position)),
        velocities: new Float32Array(states.flatMap(({ velocity }) => velocity)),
        opacities: Float32Array.of(EARTH_ORBIT_OPACITY, ...PLANETS.map(() => PLANET_ORBIT_OPACITY)),
      });
    },
    prepareFrame({ camera, fadeFraction, viewport, bounds }) {
      uOpacity.value = fadeFraction;
      return planets.map(({ body, object, setSunDirection }, index) => {
        const position = positions[index];
        setSunDirection(addFrontLight(subtractVectors(sunPosition, position), camera, 1));
        const target = placeBody(object, camera, { body, position, sizeFactor: fadeFraction });
        const point = projectToScreen(position, camera, viewport);
        return point && containsPoint(bounds, point) ? target : orbitTargets[index];
      });
    },
  };
}
