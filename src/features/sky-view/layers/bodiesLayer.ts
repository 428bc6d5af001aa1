import { Group, type Object3D } from 'three';

import { type CelestialBody, type Planet, PLANETS } from '@/domain/astronomy/celestialBody';
import { IDENTITY_ROTATION } from '@/domain/astronomy/frames';
import { createSunMesh } from '@/rendering/bodies/sunMesh';
import { createSunlitBodyLayer } from '@/rendering/bodies/sunlitBodyLayer';
import { setObjectRotation } from '@/rendering/layers/celestialSphere';
import type { RenderContext } from '@/rendering/types';

import { createMovingPointsLayer } from './movingPointsLayer';
import { getDrawnRadiusRad, isSunOrMoon, type SkyBodies } from '../model/skyBodies';
import type { SkyFrame, SkyLayer } from '../scene/types';
import { listMarkedBodies } from '../scene/visibility';

/** A smaller planet is drawn as a point of light. */
const MIN_DISC_RADIUS_POINTS = 4;
/** A labelled planet is drawn at least this many magnitudes above the limit, also by day. */
const MIN_MARKED_MAGNITUDE_EXCESS = 3.5;

/** The B−V of a star whose tint matches the planet's. */
const COLOR_INDICES: Record<Planet, number> = {
  mercury: 0.9,
  venus: 0.7,
  mars: 1.9,
  jupiter: 0.8,
  saturn: 1.1,
  uranus: 0,
  neptune: -0.3,
};

/** Whether `body` is a planet that is drawn as a disc, far larger than it really is. */
export function isEnlargedPlanet(
  body: CelestialBody,
  { bodies, radiansPerPoint }: SkyFrame,
): boolean {
  return (
    !isSunOrMoon(body) &&
    getDrawnRadiusRad(body, bodies, radiansPerPoint) > MIN_DISC_RADIUS_POINTS * radiansPerPoint
  );
}

function listPlanetPoints(frame: SkyFrame) {
  const markedBodies = listMarkedBodies(frame);
  return PLANETS.filter((planet) => !isEnlargedPlanet(planet, frame)).map((planet) => {
    const { direction, magnitude } = frame.bodies[planet];
    const maxMagnitude = markedBodies.includes(frame.bodies[planet])
      ? frame.limitingMagnitude - MIN_MARKED_MAGNITUDE_EXCESS
      : Infinity;
    return {
      direction,
      magnitude: Math.min(magnitude, maxMagnitude),
      colorIndex: COLOR_INDICES[planet],
    };
  });
}

function positionDisc(disc: Object3D, body: CelestialBody, frame: SkyFrame): void {
  const { bodies, radiansPerPoint } = frame;
  const radiusRad = getDrawnRadiusRad(body, bodies, radiansPerPoint);
  // Logarithmic distances keep the true order, for eclipses, within a short depth range.
  const distance = Math.log10(bodies[body].distanceKm);
  disc.visible = isSunOrMoon(body) || isEnlargedPlanet(body, frame);
  disc.position.fromArray(bodies[body].direction).multiplyScalar(distance);
  disc.scale.setScalar(radiusRad * distance);
}

/** The Sun, the Moon and the planets, in a group whose frame is J2000. */
export function createBodiesLayer(context: RenderContext): SkyLayer {
  const sun = createSunMesh(context);
  const discs = (['moon', ...PLANETS] as const).map((body) => ({
    body,
    ...createSunlitBodyLayer(context, body),
  }));
  const planetPoints = createMovingPointsLayer(context, PLANETS.length);
  const group = new Group().add(sun, planetPoints.object, ...discs.map(({ object }) => object));
  let orientedBodies: SkyBodies | null = null;

  return {
    object: group,
    update(frame) {
      const { bodies, input, limitingMagnitude } = frame;
      setObjectRotation(group, frame.j2000ToWorld);
      positionDisc(sun, 'sun', frame);
      for (const { body, object, update } of discs) {
        positionDisc(object, body, frame);
        if (bodies === orientedBodies) continue;
        update({
          timeMs: input.timeMs,
          j2000ToWorld: IDENTITY_ROTATION,
          sunDirection: bodies[body].sunDirection,
        });
      }
      orientedBodies = bodies;
      planetPoints.update({ points: listPlanetPoints(frame), limitingMagnitude });
    },
  };
}
