import { Group, type IUniform, Matrix3, Mesh } from 'three';

import { getEnabledModels, OVAL_MODEL_IDS, type OvalModelId } from '@/domain/aurora/ovalModel';
import { getLocalAxes } from '@/domain/geo/greatCircle';
import { convertToCgmPosition } from '@/domain/magnetic/cgm';
import { getMagneticLocalTime } from '@/domain/magnetic/magneticLocalTime';
import type { Layers } from '@/domain/settings/settings';
import { createColorUniform, createMaterial } from '@/rendering/createMaterial';
import { setFixedRenderOrder } from '@/rendering/layers/celestialSphere';
import { MagneticFrame } from '@/rendering/oval/MagneticFrame';
import { OvalProfile } from '@/rendering/oval/OvalProfile';
import { createOvalStrips } from '@/rendering/oval/ovalGeometry';
import type { RenderContext } from '@/rendering/types';
import { type ColorName, defaultPalette } from '@/theme/palettes';

import { CURTAIN_SHADERS, CUSP_SHADERS, GLOW_SHADERS } from './auroraShaders';
import { LIGHT_MATERIAL_PARAMETERS, RENDER_ORDER } from './compositing';
import type { SkyInput, SkyLayer } from '../scene/types';

const WATER_REFLECTANCE = 0.2;
const CURTAIN_LAYOUT = { stripCount: 5, columnCount: 640, rowCount: 1 };
const GLOW_LAYOUT = { stripCount: 1, columnCount: 64, rowCount: 16 };

interface EmissionStyle {
  model: OvalModelId;
  color: ColorName;
  shaders: typeof GLOW_SHADERS;
  layout: typeof GLOW_LAYOUT;
  getOpacity: (layers: Layers, hasChance: boolean) => number;
}

const EMISSION_STYLES: EmissionStyle[] = [
  ...OVAL_MODEL_IDS.map((model): EmissionStyle => ({
    model,
    color: model,
    shaders: CURTAIN_SHADERS,
    layout: CURTAIN_LAYOUT,
    getOpacity: (layers, hasChance) =>
      layers[model] ? (hasChance ? 1 : 0.4) / Math.sqrt(getEnabledModels(layers).length) : 0,
  })),
  // The chance derives from this band, so the scene matches the text whichever models are on.
  {
    model: 'zhangPaxton',
    color: 'aurora',
    shaders: GLOW_SHADERS,
    layout: GLOW_LAYOUT,
    getOpacity: (_layers, hasChance) => (hasChance ? 0.25 : 0),
  },
  {
    model: 'kpBoundary',
    color: 'cusp',
    shaders: CUSP_SHADERS,
    layout: GLOW_LAYOUT,
    getOpacity: (layers) => (layers.cusp ? 1 : 0),
  },
];

function createEmission(
  context: RenderContext,
  style: EmissionStyle,
  commonUniforms: Record<string, IUniform>,
) {
  const profile = new OvalProfile();
  const uOpacity = { value: 0 };
  const uColor = createColorUniform(defaultPalette[style.color]);
  const material = createMaterial(context, {
    ...LIGHT_MATERIAL_PARAMETERS,
    ...style.shaders,
    uniforms: { ...commonUniforms, ...profile.uniforms, uOpacity, uColor },
  });
  const geometry = createOvalStrips(style.layout);
  // Only the observer's hemisphere can be above the horizon.
  geometry.instanceCount = style.layout.stripCount;
  const mesh = setFixedRenderOrder(new Mesh(geometry, material), RENDER_ORDER.aurora);
  const reflection = mesh.clone();
  reflection.scale.z = -1;
  return { style, profile, uOpacity, mesh: mesh.add(reflection) };
}

/** The forecast oval at its true height and distance from the observer, and its reflection. */
export function createAuroraLayer(context: RenderContext): SkyLayer {
  const magneticFrame = new MagneticFrame();
  const uniforms = {
    ...magneticFrame.uniforms,
    uEarthFixedToWorld: { value: new Matrix3() },
    uObserverHemisphere: { value: 1 },
    uObserverMltHours: { value: 0 },
    uReflectance: { value: 0 },
  };
  const emissions = EMISSION_STYLES.map((style) => createEmission(context, style, uniforms));
  const group = new Group().add(...emissions.map(({ mesh }) => mesh));
  let previousInput: SkyInput | null = null;

  function updateObserver({ observer, timeMs, epochYear }: SkyInput): void {
    const { east, north, up } = getLocalAxes(observer);
    const { cgmLat, cgmLon } = convertToCgmPosition(observer, epochYear);
    magneticFrame.update(timeMs, epochYear);
    uniforms.uEarthFixedToWorld.value.set(...east, ...north, ...up);
    uniforms.uObserverHemisphere.value = cgmLat < 0 ? -1 : 1;
    uniforms.uObserverMltHours.value = getMagneticLocalTime(cgmLon, uniforms.uSunMagneticLon.value);
  }

  return {
    object: group,
    update({ input, lighting, groundTransparency }) {
      const { aurora, layers } = input;
      group.visible = aurora !== null && lighting.darkness > 0;
      if (!aurora || !group.visible) return;
      if (input !== previousInput) updateObserver(input);
      previousInput = input;
      uniforms.uReflectance.value = WATER_REFLECTANCE * (1 - groundTransparency);
      for (const { style, profile, uOpacity, mesh } of emissions) {
        uOpacity.value = style.getOpacity(layers, aurora.chance !== 'none') * lighting.darkness;
        mesh.visible = uOpacity.value > 0;
        if (mesh.visible) profile.update(style.model, aurora.kp);
      }
    },
  };
}
