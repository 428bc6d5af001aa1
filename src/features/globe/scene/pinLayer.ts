import { BufferGeometry, type Camera, Float32BufferAttribute, Points } from 'three';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { convertToUnitVector, getDotProduct, type Vector } from '@/domain/geo/vector';
import { createColorUniform, createMaterial } from '@/rendering/createMaterial';
import { projectToScreen, type ScreenPoint, type ScreenSize } from '@/rendering/labels/screenSpace';
import type { Layer, RenderContext } from '@/rendering/types';
import { defaultPalette } from '@/theme/palettes';

import { type GlobeLayerInput, type Pin, RENDER_ORDER } from './types';

/** In Earth radii. From further away, the pins would cover the Earth. */
const MAX_CAMERA_DISTANCE = 12;
const MAX_LABEL_LENGTH = 20;

const SPRITE_GLSL = /* glsl */ `
  const float SPRITE_SIZE = 30.0;
  varying float vIsSelected;
`;

const VERTEX_SHADER = /* glsl */ `
  ${SPRITE_GLSL}
  attribute float aIsSelected;

  void main() {
    bool isVisible = dot(position, cameraPosition) > 1.0 && length(cameraPosition) < float(${MAX_CAMERA_DISTANCE});
    vIsSelected = aIsSelected;
    gl_PointSize = SPRITE_SIZE * uPixelRatio;
    gl_Position = isVisible ? projectionMatrix * viewMatrix * vec4(position, 1.0) : vec4(0.0, 0.0, 2.0, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${SPRITE_GLSL}
  uniform vec3 uPinColor;
  uniform vec3 uSelectedColor;
  uniform vec3 uOutlineColor;

  float getDiscCoverage(float discRadius) {
    float radius = SPRITE_SIZE * length(gl_PointCoord - 0.5);
    return clamp((discRadius - radius) * uPixelRatio + 0.5, 0.0, 1.0);
  }

  void main() {
    float fill = getDiscCoverage(3.5 + vIsSelected);
    float ring = vIsSelected * (getDiscCoverage(8.5) - getDiscCoverage(7.0));
    vec3 color = mix(uOutlineColor, mix(uPinColor, uSelectedColor, vIsSelected), fill + ring);
    gl_FragColor = vec4(applyNightVision(color), getDiscCoverage(5.5 + 4.0 * vIsSelected));
  }
`;

export interface ProjectedPin extends Pin {
  labelText: string;
  anchor: ScreenPoint;
}

interface PinLayer extends Layer<GlobeLayerInput> {
  /** The pins that are drawn: those on the near side of the Earth. */
  projectPins: (camera: Camera, viewport: ScreenSize) => ProjectedPin[];
}

function truncateName(name: string): string {
  const graphemes = [...splitGraphemes(name)];
  if (graphemes.length <= MAX_LABEL_LENGTH) return name;
  const prefix = graphemes.slice(0, MAX_LABEL_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

export function createPinLayer(context: RenderContext): PinLayer {
  const material = createMaterial(context, {
    transparent: true,
    depthTest: false,
    uniforms: {
      uPinColor: createColorUniform(defaultPalette.textPrimary),
      uSelectedColor: createColorUniform(defaultPalette.accent),
      uOutlineColor: createColorUniform(defaultPalette.background),
    },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
  });
  const points = new Points(new BufferGeometry(), material);
  points.renderOrder = RENDER_ORDER.pins;
  let pins: readonly Pin[] = [];
  let positions: Vector[] = [];
  let labelTexts: string[] = [];

  return {
    object: points,
    update(input) {
      if (input.pins === pins) return;
      pins = input.pins;
      positions = pins.map(({ observer }) => convertToUnitVector(observer));
      labelTexts = pins.map(({ observer }) => truncateName(observer.name));
      const selectionFlags = pins.map(({ isSelected }) => Number(isSelected));
      points.visible = pins.length > 0;
      points.geometry.dispose();
      points.geometry = new BufferGeometry()
        .setAttribute('position', new Float32BufferAttribute(positions.flat(), 3))
        .setAttribute('aIsSelected', new Float32BufferAttribute(selectionFlags, 1));
    },
    projectPins(camera, viewport) {
      if (camera.position.length() >= MAX_CAMERA_DISTANCE) return [];
      const cameraPosition = camera.position.toArray();
      return pins.flatMap(({ observer, isSelected }, index) => {
        const isNearSide = getDotProduct(positions[index], cameraPosition) > 1;
        const anchor = isNearSide && projectToScreen(positions[index], camera, viewport);
        return anchor ? { observer, isSelected, labelText: labelTexts[index], anchor } : [];
      });
    },
  };
}
