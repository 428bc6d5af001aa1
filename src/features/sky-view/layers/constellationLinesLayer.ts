import {
  DoubleSide,
  InstancedBufferAttribute,
  type InstancedBufferGeometry,
  MathUtils,
  Mesh,
} from 'three';

import { lerp } from '@/domain/math';
import { CONSTELLATIONS, getConstellationSegments } from '@/domain/stars/constellations';
import { LINE_COVERAGE_GLSL } from '@/rendering/coverageGlsl';
import { createInstancedStrip } from '@/rendering/createInstancedStrip';
import { createColorUniform, createMaterial } from '@/rendering/createMaterial';
import {
  BACKGROUND_MATERIAL_PARAMETERS,
  markAsBackground,
  PROJECT_DIRECTION_GLSL,
  setObjectRotation,
} from '@/rendering/layers/celestialSphere';
import type { RenderContext } from '@/rendering/types';
import { defaultPalette } from '@/theme/palettes';

import { getSelectedConstellationId } from '../model/selection';
import type { SkyLayer } from '../scene/types';

const VARYINGS_GLSL = /* glsl */ `
  varying float vSide;
  varying vec2 vEndDistances;
  varying float vHighlight;
`;

/** Each segment is a ribbon wider than its line, which leaves room to smooth the edges. */
const VERTEX_SHADER = /* glsl */ `
  ${PROJECT_DIRECTION_GLSL}
  ${VARYINGS_GLSL}
  uniform float uRadiansPerPoint;
  uniform float uHighlightIndex;
  attribute vec3 aStart;
  attribute vec3 aEnd;
  attribute float aFigureIndex;

  void main() {
    vSide = 2.0 * position.y - 1.0;
    vEndDistances = vec2(position.x, 1.0 - position.x) * distance(aStart, aEnd) / uRadiansPerPoint;
    vHighlight = float(aFigureIndex == uHighlightIndex);
    vec3 offset = normalize(cross(aStart, aEnd)) * 2.0 * vSide * uRadiansPerPoint;
    gl_Position = projectDirection(mix(aStart, aEnd, position.x) + offset);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${VARYINGS_GLSL}
  ${LINE_COVERAGE_GLSL}
  uniform vec3 uColor;
  uniform float uOpacity;

  void main() {
    float coverage = getLineCoverage(vSide, mix(0.84, 1.5, vHighlight));
    float gapPoints = min(6.0, 0.2 * (vEndDistances.x + vEndDistances.y));
    float starGap = smoothstep(0.6 * gapPoints, gapPoints, min(vEndDistances.x, vEndDistances.y));
    float opacity = mix(uOpacity, 1.0, vHighlight) * coverage * starGap;
    gl_FragColor = vec4(applyNightVision(uColor * opacity), 1.0);
  }
`;

function createSegmentGeometry(): InstancedBufferGeometry {
  const segments = CONSTELLATIONS.flatMap((constellation, figureIndex) =>
    getConstellationSegments(constellation).map(([start, end]) => ({ start, end, figureIndex })),
  );
  const createAttribute = (field: 'start' | 'end' | 'figureIndex', itemSize: number) =>
    new InstancedBufferAttribute(
      new Float32Array(segments.flatMap((segment) => segment[field])),
      itemSize,
    );
  const geometry = createInstancedStrip()
    .setAttribute('aStart', createAttribute('start', 3))
    .setAttribute('aEnd', createAttribute('end', 3))
    .setAttribute('aFigureIndex', createAttribute('figureIndex', 1));
  geometry.instanceCount = segments.length;
  return geometry;
}

/** All 88 figures in one draw call. The selected one shows even when the layer is off. */
export function createConstellationLinesLayer(context: RenderContext): SkyLayer {
  const uniforms = {
    uColor: createColorUniform(defaultPalette.accent),
    uOpacity: { value: 0 },
    uRadiansPerPoint: { value: 0 },
    uHighlightIndex: { value: -1 },
  };
  const material = createMaterial(context, {
    ...BACKGROUND_MATERIAL_PARAMETERS,
    side: DoubleSide,
    uniforms,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
  });
  const mesh = markAsBackground(new Mesh(createSegmentGeometry(), material));

  return {
    object: mesh,
    update({ input, j2000ToWorld, radiansPerPoint, lighting, starView }) {
      const selectedId = getSelectedConstellationId(input.selection);
      const opacity =
        lerp(0.13, 0.46, lighting.darkness) * MathUtils.smoothstep(starView.fieldOfViewDeg, 4, 20);
      uniforms.uOpacity.value = input.layers.constellations ? opacity : 0;
      uniforms.uRadiansPerPoint.value = radiansPerPoint;
      uniforms.uHighlightIndex.value = CONSTELLATIONS.findIndex(({ id }) => id === selectedId);
      setObjectRotation(mesh, j2000ToWorld);
    },
  };
}
