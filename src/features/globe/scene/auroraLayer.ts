import { DoubleSide, Group, Mesh, Vector2 } from 'three';

import { CUSP_ALTITUDE_KM, CUSP_END_MLT_HOURS, CUSP_START_MLT_HOURS } from '@/domain/aurora/cusp';
import { AURORA_ALTITUDE_KM } from '@/domain/aurora/oval';
import { OVAL_MODEL_IDS, type OvalModelId } from '@/domain/aurora/ovalModel';
import { createColorUniform, createMaterial } from '@/rendering/createMaterial';
import { setFixedRenderOrder } from '@/rendering/layers/celestialSphere';
import { MagneticFrame } from '@/rendering/oval/MagneticFrame';
import { OvalProfile } from '@/rendering/oval/OvalProfile';
import { createOvalStrips } from '@/rendering/oval/ovalGeometry';
import type { Layer, RenderContext } from '@/rendering/types';
import { defaultPalette } from '@/theme/palettes';

import { ARC_SHADERS, BAND_SHADERS, CURTAIN_SHADERS, CUSP_FADE_HOURS } from './auroraShaders';
import { type GlobeLayerInput, RENDER_ORDER } from './types';

const BEYOND_FORECAST_OPACITY = 0.35;
const CUSP_GAIN = 2.4;
/** The cusp shares its band with one model, whose green would otherwise turn the red brown. */
const GAIN_UNDER_CUSP = 0.15;

/** Light of one color: a model's oval, or the cusp. */
interface Emission {
  layerId: OvalModelId | 'cusp';
  model: OvalModelId;
  altitudeKm: number;
  startMltHours: number;
  endMltHours: number;
  gainOutsideCusp: number;
  gainInsideCusp: number;
}

const OVALS = OVAL_MODEL_IDS.map((model): Emission => ({
  layerId: model,
  model,
  altitudeKm: AURORA_ALTITUDE_KM,
  startMltHours: 0,
  endMltHours: 24,
  gainOutsideCusp: 1,
  gainInsideCusp: 1,
}));

const CUSP: Emission = {
  layerId: 'cusp',
  model: 'kpBoundary',
  altitudeKm: CUSP_ALTITUDE_KM,
  startMltHours: CUSP_START_MLT_HOURS - CUSP_FADE_HOURS,
  endMltHours: CUSP_END_MLT_HOURS + CUSP_FADE_HOURS,
  gainOutsideCusp: 0,
  gainInsideCusp: CUSP_GAIN,
};

const SURFACES = [
  { shaders: BAND_SHADERS, stripCount: 1, columnsPerHour: 8, rowCount: 8 },
  { shaders: ARC_SHADERS, stripCount: 6, columnsPerHour: 16, rowCount: 1 },
  { shaders: CURTAIN_SHADERS, stripCount: 6, columnsPerHour: 16, rowCount: 1 },
];

/** The enabled oval models and the cusp, in both hemispheres. */
export function createAuroraLayer(context: RenderContext): Layer<GlobeLayerInput> {
  const magneticFrame = new MagneticFrame();
  // Reversed into drawing order, so that the cusp and the primary model are on top.
  const emissionLayers = [CUSP, ...OVALS]
    .reverse()
    .map((emission) => createEmissionLayer(context, magneticFrame, emission));
  const group = new Group().add(...emissionLayers.map((layer) => layer.object));

  return {
    object: group,
    update(input) {
      emissionLayers.forEach((layer) => layer.update(input));
      group.visible = group.children.some((child) => child.visible);
      if (group.visible) magneticFrame.update(input.timeMs, input.epochYear);
    },
  };
}

function createEmissionLayer(
  context: RenderContext,
  magneticFrame: MagneticFrame,
  emission: Emission,
): Layer<GlobeLayerInput> {
  const { layerId, model, startMltHours, endMltHours, gainInsideCusp } = emission;
  const profile = new OvalProfile();
  const uniforms = {
    ...magneticFrame.uniforms,
    ...profile.uniforms,
    uAuroraColor: createColorUniform(defaultPalette[layerId]),
    uAuroraOpacity: { value: 1 },
    uBaseAltitudeKm: { value: emission.altitudeKm },
    uMltRangeHours: { value: new Vector2(startMltHours, endMltHours) },
    uGainOutsideCusp: { value: emission.gainOutsideCusp },
    uGainInsideCusp: { value: gainInsideCusp },
  };

  const meshes = SURFACES.map(({ shaders, stripCount, columnsPerHour, rowCount }) => {
    const columnCount = Math.ceil(columnsPerHour * (endMltHours - startMltHours));
    const material = createMaterial(context, {
      ...shaders,
      uniforms,
      transparent: true,
      premultipliedAlpha: true,
      depthWrite: false,
      side: DoubleSide,
    });
    const mesh = new Mesh(createOvalStrips({ stripCount, columnCount, rowCount }), material);
    return setFixedRenderOrder(mesh, RENDER_ORDER.aurora);
  });
  const group = new Group().add(...meshes);

  return {
    object: group,
    update({ layers, kp: { coverage, ovalKp } }) {
      const isVisible = layers[layerId] && ovalKp !== null;
      group.visible = isVisible;
      if (!isVisible) return;
      const isUnderCusp = layers.cusp && layerId === CUSP.model;
      profile.update(model, ovalKp);
      uniforms.uAuroraOpacity.value = coverage === 'beyond' ? BEYOND_FORECAST_OPACITY : 1;
      uniforms.uGainInsideCusp.value = isUnderCusp ? GAIN_UNDER_CUSP : gainInsideCusp;
    },
  };
}
