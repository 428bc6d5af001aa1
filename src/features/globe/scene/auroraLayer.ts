import { type BufferGeometry, DoubleSide, Group, Mesh } from 'three';

import { OVAL_MODEL_IDS, type OvalModelId } from '@/domain/aurora/ovalModel';
import { createColorUniform, createMaterial } from '@/rendering/createMaterial';
import { MagneticFrame } from '@/rendering/oval/MagneticFrame';
import { OvalProfile } from '@/rendering/oval/OvalProfile';
import { createOvalStrips } from '@/rendering/oval/ovalGeometry';
import type { Layer, RenderContext } from '@/rendering/types';
import { defaultPalette } from '@/theme/palettes';

import { ARC_SHADERS, BAND_SHADERS, CURTAIN_SHADERS, CUSP_SHADERS } from './auroraShaders';
import { type GlobeLayerInput, RENDER_ORDER } from './types';

const BEYOND_FORECAST_OPACITY = 0.35;

interface AuroraPart {
  layerId: OvalModelId | 'cusp';
  model: OvalModelId;
  geometry: BufferGeometry;
  shaders: { vertexShader: string; fragmentShader: string };
}

/** In drawing order. */
function listAuroraParts(): AuroraPart[] {
  const band = createOvalStrips({ stripCount: 1, columnCount: 192, rowCount: 8 });
  const arcs = createOvalStrips({ stripCount: 6, columnCount: 384, rowCount: 1 });
  const cusp = createOvalStrips({ stripCount: 6, columnCount: 24, rowCount: 2 });
  const ovalSurfaces = [
    { geometry: band, shaders: BAND_SHADERS },
    { geometry: arcs, shaders: ARC_SHADERS },
    { geometry: arcs, shaders: CURTAIN_SHADERS },
  ];
  // The primary model comes last, on top of the others.
  const models = [...OVAL_MODEL_IDS].reverse();
  return [
    ...ovalSurfaces.flatMap((surface) =>
      models.map((model) => ({ ...surface, layerId: model, model })),
    ),
    { layerId: 'cusp', model: 'kpBoundary', geometry: cusp, shaders: CUSP_SHADERS },
  ];
}

/** The enabled oval models and the cusp, in both hemispheres. */
export function createAuroraLayer(context: RenderContext): Layer<GlobeLayerInput> {
  const magneticFrame = new MagneticFrame();
  const uAuroraOpacity = { value: 1 };
  const profiles: Record<OvalModelId, OvalProfile> = {
    kpBoundary: new OvalProfile(),
    satellite: new OvalProfile(),
    zhangPaxton: new OvalProfile(),
  };

  const parts = listAuroraParts().map(({ layerId, model, geometry, shaders }) => {
    const material = createMaterial(context, {
      ...shaders,
      transparent: true,
      premultipliedAlpha: true,
      depthWrite: false,
      side: DoubleSide,
      uniforms: {
        ...magneticFrame.uniforms,
        ...profiles[model].uniforms,
        uAuroraColor: createColorUniform(defaultPalette[layerId]),
        uAuroraOpacity,
      },
    });
    const mesh = new Mesh(geometry, material);
    mesh.frustumCulled = false;
    mesh.renderOrder = RENDER_ORDER.aurora;
    return { layerId, model, mesh };
  });

  const group = new Group().add(...parts.map(({ mesh }) => mesh));
  return {
    object: group,
    update({ timeMs, epochYear, layers, kp: { coverage, ovalKp } }) {
      group.visible = ovalKp !== null && parts.some(({ layerId }) => layers[layerId]);
      if (ovalKp === null) return;
      magneticFrame.update(timeMs, epochYear);
      uAuroraOpacity.value = coverage === 'beyond' ? BEYOND_FORECAST_OPACITY : 1;
      for (const { layerId, model, mesh } of parts) {
        mesh.visible = layers[layerId];
        if (mesh.visible) profiles[model].update(model, ovalKp);
      }
    },
  };
}
