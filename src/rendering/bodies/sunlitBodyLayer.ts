import { Vector3 } from 'three';

import { getJ2000ToBodyFixedMatrix } from '@/domain/astronomy/bodyOrientation';
import type { Planet } from '@/domain/astronomy/celestialBody';
import { rotateVector, type RotationMatrix } from '@/domain/astronomy/frames';
import type { Vector } from '@/domain/geo/vector';
import jupiterMap from '@assets/textures/jupiter.jpg';
import marsMap from '@assets/textures/mars.jpg';
import mercuryMap from '@assets/textures/mercury.jpg';
import moonMap from '@assets/textures/moon.jpg';
import neptuneMap from '@assets/textures/neptune.jpg';
import saturnMap from '@assets/textures/saturn.jpg';
import uranusMap from '@assets/textures/uranus.jpg';
import venusMap from '@assets/textures/venus.jpg';

import { createSaturnRings } from './saturnRings';
import { createSphereMesh } from './sphereMesh';
import { SAMPLE_EQUIRECTANGULAR_GLSL, setObjectRotation } from '../layers/celestialSphere';
import type { Layer, RenderContext } from '../types';

type SunlitBody = Planet | 'moon';

interface SunlitBodyInput {
  timeMs: number;
  j2000ToWorld: RotationMatrix;
  /** From the body towards the Sun in the world frame, of any length. */
  sunDirection: Vector;
}

interface SunlitBodyLayer extends Layer<SunlitBodyInput> {
  /** Without this call the texture loads when the body is first drawn. */
  loadTexture: () => void;
  /** Changes the light alone, which is much cheaper than `update`. */
  setSunDirection: (sunDirection: Vector) => void;
}

const SURFACE_MAPS: Record<SunlitBody, number> = {
  moon: moonMap,
  mercury: mercuryMap,
  venus: venusMap,
  mars: marsMap,
  jupiter: jupiterMap,
  saturn: saturnMap,
  uranus: uranusMap,
  neptune: neptuneMap,
};

const SURFACE_GLSL = /* glsl */ `
  ${SAMPLE_EQUIRECTANGULAR_GLSL}
  uniform sampler2D uMap;
  uniform vec3 uSunDirection;
  const vec3 AMBIENT_LIGHT = vec3(0.12, 0.15, 0.23);

  vec3 getSurfaceColor(vec3 normal, float viewCosine) {
    float sunCosine = max(dot(normal, uSunDirection), 0.0);
    // The Lommel-Seeliger term keeps a fully lit disc bright out to its limb.
    float reflectance = mix(sunCosine, 2.0 * sunCosine / (sunCosine + viewCosine + 0.02), 0.6);
    return sampleEquirectangular(uMap, normal) * (AMBIENT_LIGHT + pow(reflectance, 0.6));
  }
`;

/**
 * The Moon or a planet with radius 1, in its true orientation. The caller sets the position and
 * scale of `object`.
 */
export function createSunlitBodyLayer(context: RenderContext, body: SunlitBody): SunlitBodyLayer {
  const uSunDirection = { value: new Vector3() };
  const mesh = createSphereMesh(context, SURFACE_GLSL, { uSunDirection });
  mesh.onBeforeRender = loadTexture;
  if (body === 'saturn') mesh.add(createSaturnRings(context, uSunDirection));

  function loadTexture(): void {
    mesh.material.uniforms.uMap ??= context.loadTexture(SURFACE_MAPS[body]);
  }

  function setSunDirection(sunDirection: Vector): void {
    uSunDirection.value
      .set(...sunDirection)
      .normalize()
      .applyQuaternion(mesh.quaternion.clone().invert());
  }

  return {
    object: mesh,
    loadTexture,
    setSunDirection,
    update({ timeMs, j2000ToWorld, sunDirection }) {
      const j2000ToBody = getJ2000ToBodyFixedMatrix(body, timeMs);
      const [x, y, z] = j2000ToWorld.map((worldAxis) => rotateVector(j2000ToBody, worldAxis));
      setObjectRotation(mesh, [x, y, z]);
      setSunDirection(sunDirection);
    },
  };
}
