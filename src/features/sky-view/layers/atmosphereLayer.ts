import { BackSide, Color, CylinderGeometry, Group, MathUtils, Mesh, Vector3 } from 'three';

import { rotateVector } from '@/domain/astronomy/frames';
import { lerp } from '@/domain/math';
import { createMaterial } from '@/rendering/createMaterial';
import { setFixedRenderOrder } from '@/rendering/layers/celestialSphere';
import type { RenderContext } from '@/rendering/types';

import {
  HILLS_FRAGMENT_SHADER,
  HILLS_VERTEX_SHADER,
  SKY_FRAGMENT_SHADER,
} from './atmosphereShaders';
import { RENDER_ORDER } from './compositing';
import { createSkyQuad } from './skyQuad';
import type { SkyLayer } from '../scene/types';

/** The sky's color, the water that reflects it below the horizon, and low hills between them. */
export function createAtmosphereLayer(context: RenderContext): SkyLayer {
  const uniforms = {
    uZenithColor: { value: new Color() },
    uHorizonColor: { value: new Color() },
    uGlowColor: { value: new Color() },
    uSunDirection: { value: new Vector3() },
    uGroundTransparency: { value: 0 },
  };
  const parameters = { uniforms, transparent: true, premultipliedAlpha: true, depthTest: false };
  const sky = createSkyQuad(context, { ...parameters, fragmentShader: SKY_FRAGMENT_SHADER });
  const hills = new Mesh(
    new CylinderGeometry(1, 1, 0.08, 48, 1, true).rotateX(Math.PI / 2),
    createMaterial(context, {
      ...parameters,
      side: BackSide,
      vertexShader: HILLS_VERTEX_SHADER,
      fragmentShader: HILLS_FRAGMENT_SHADER,
    }),
  );

  return {
    object: new Group().add(
      setFixedRenderOrder(sky, RENDER_ORDER.atmosphere),
      setFixedRenderOrder(hills, RENDER_ORDER.hills),
    ),
    update({ lighting, j2000ToWorld, bodies, groundTransparency, starView }) {
      // As in a telescope, the sky darkens at high zoom. It would wash out the Sun and the Moon.
      const exposure = lerp(0.15, 1, MathUtils.smoothstep(starView.fieldOfViewDeg, 2, 14));
      uniforms.uZenithColor.value.copy(lighting.zenithColor).multiplyScalar(exposure);
      uniforms.uHorizonColor.value.copy(lighting.horizonColor).multiplyScalar(exposure);
      uniforms.uGlowColor.value.copy(lighting.glowColor).multiplyScalar(exposure);
      uniforms.uSunDirection.value.set(...rotateVector(j2000ToWorld, bodies.sun.direction));
      uniforms.uGroundTransparency.value = groundTransparency;
    },
  };
}
