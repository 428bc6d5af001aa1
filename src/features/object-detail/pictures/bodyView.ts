import { getJ2000ToBodyFixedMatrix } from '@/domain/astronomy/bodyOrientation';
import type { CelestialBody } from '@/domain/astronomy/celestialBody';
import { IDENTITY_ROTATION } from '@/domain/astronomy/frames';
import { getGeocentricVectorKm } from '@/domain/astronomy/positions';
import { subtractVectors } from '@/domain/geo/vector';
import { createSunMesh } from '@/rendering/bodies/sunMesh';
import { createSunlitBodyLayer } from '@/rendering/bodies/sunlitBodyLayer';
import type { RenderContext, SceneView } from '@/rendering/types';

import { createStarFieldView } from './starFieldView';

/** Narrow, because perspective would hide a thin crescent behind the limb. */
const FIELD_OF_VIEW_DEG = 12;
/** In body radii. The Sun's glow and Saturn's rings need more room. */
const CAMERA_DISTANCES: Partial<Record<CelestialBody, number>> = { sun: 19, saturn: 17.5 };
const DEFAULT_CAMERA_DISTANCE = 12.5;

/** The body as it faces the Earth, with its true phase and its north pole up. */
export function createBodyView(context: RenderContext, body: CelestialBody): SceneView<number> {
  const view = createStarFieldView(context, FIELD_OF_VIEW_DEG);
  const { scene, camera } = view;
  const sunlitBody = body === 'sun' ? null : createSunlitBodyLayer(context, body);
  scene.add(sunlitBody?.object ?? createSunMesh(context));

  return {
    ...view,
    update(timeMs) {
      const bodyKm = getGeocentricVectorKm(body, timeMs);
      const sunDirection = subtractVectors(getGeocentricVectorKm('sun', timeMs), bodyKm);
      const [, , northPole] = getJ2000ToBodyFixedMatrix(body, timeMs);
      const distance = CAMERA_DISTANCES[body] ?? DEFAULT_CAMERA_DISTANCE;
      sunlitBody?.update({ timeMs, j2000ToWorld: IDENTITY_ROTATION, sunDirection });
      camera.position
        .set(...bodyKm)
        .setLength(distance)
        .negate();
      camera.up.set(...northPole);
      camera.lookAt(0, 0, 0);
    },
  };
}
