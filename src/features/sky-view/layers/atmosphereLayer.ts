import { BackSide, Color, CylinderGeometry, Group, Mesh, Vector3 } from 'three';

import { rotateVector } from '@/domain/astronomy/frames';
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
    update({ lighting, j2000ToWorld, bodies, groundTransparency }) {
      uniforms.uZenithColor.value = lighting.zenithColor;
      uniforms.uHorizonColor.value = lighting.horizonColor;
      uniforms.uGlowColor.value = lighting.glowColor;
      uniforms.uSunDirection.value.set(...rotateVector(j2000ToWorld, bodies.sun.direction));
      uniforms.uGroundTransparency.value = groundTransparency;
    },
  };
}
