import { type BufferGeometry, DoubleSide, type IUniform, Mesh } from 'three';

import { LINE_COVERAGE_GLSL } from '@/rendering/coverageGlsl';
import { createColorUniform, createMaterial } from '@/rendering/createMaterial';
import { setFixedRenderOrder } from '@/rendering/layers/celestialSphere';
import type { RenderContext } from '@/rendering/types';

/** After the Earth, which hides lines by depth, and before the bodies, which cover them. */
const RENDER_ORDER = -5;

const VARYINGS_GLSL = /* glsl */ `
  varying float vSide;
  varying float vOpacity;
`;

/** The ribbon is wider than its line, which leaves room to smooth the edges without MSAA. */
const DRAW_RIBBON_GLSL = /* glsl */ `
  ${VARYINGS_GLSL}
  const float HALF_WIDTH_RAD = 0.006;

  void drawRibbon(vec3 point, vec3 tangent, float side, float opacity) {
    vec3 viewPoint = (modelViewMatrix * vec4(point, 1.0)).xyz;
    vec3 sideAxis = normalize(cross(mat3(modelViewMatrix) * tangent, viewPoint));
    vSide = side;
    vOpacity = opacity;
    gl_Position = projectionMatrix * vec4(viewPoint + side * HALF_WIDTH_RAD * length(viewPoint) * sideAxis, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${VARYINGS_GLSL}
  ${LINE_COVERAGE_GLSL}
  uniform vec3 uLineColor;
  uniform float uLineWidth;
  uniform float uOpacity;

  void main() {
    float coverage = getLineCoverage(vSide, uLineWidth);
    // A line that approaches the camera fades out before the near plane cuts it.
    float nearFade = smoothstep(0.0, 0.3, gl_FragCoord.z);
    gl_FragColor = vec4(applyNightVision(uLineColor), uOpacity * vOpacity * coverage * nearFade);
  }
`;

export interface RibbonStyle {
  color: string;
  /** In points. */
  width: number;
  uOpacity: IUniform<number>;
}

/** Lines of constant width on screen. `vertexShader` calls `drawRibbon`, with a `side` of ±1. */
export function createRibbonMesh<Geometry extends BufferGeometry>(
  context: RenderContext,
  geometry: Geometry,
  vertexShader: string,
  { color, width, uOpacity }: RibbonStyle,
): Mesh<Geometry> {
  const material = createMaterial(context, {
    transparent: true,
    depthWrite: false,
    side: DoubleSide,
    forceSinglePass: true,
    uniforms: { uLineColor: createColorUniform(color), uLineWidth: { value: width }, uOpacity },
    vertexShader: DRAW_RIBBON_GLSL + vertexShader,
    fragmentShader: FRAGMENT_SHADER,
  });
  return setFixedRenderOrder(new Mesh(geometry, material), RENDER_ORDER);
}
