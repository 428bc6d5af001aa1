import { screen } from '@testing-library/react-native';

import { OVAL_MERIDIAN_COUNT } from '@/domain/aurora/ovalMeridians';
import { convertToGeoPosition } from '@/domain/geo/vector';
import { CGM_MESH } from '@/rendering/oval/MagneticFrame';

import { findDrawCalls } from './drawCalls';

const CHANNEL_COUNT = 4;

/** Earth-fixed, in Earth radii. */
export function getCameraPosition(gl) {
  return findDrawCalls(gl, 'uDayMap')[0].uniforms.cameraPosition;
}

/** The distinct "#RRGGBB" colors of the ovals and the cusp in the last frame. */
export function listAuroraColors(gl) {
  const colors = findDrawCalls(gl, 'uAuroraColor').map(({ uniforms }) => {
    const bytes = uniforms.uAuroraColor.map((channel) => Math.round(255 * channel));
    return `#${Buffer.from(bytes).toString('hex').toUpperCase()}`;
  });
  return [...new Set(colors)];
}

/** The equatorward boundary of the first oval, from the texture that it was drawn with. */
export function getEquatorwardLat(gl, mltHours) {
  const pixels = findDrawCalls(gl, 'uOvalProfile')[0].getPixels('uOvalProfile');
  return pixels[(CHANNEL_COUNT * OVAL_MERIDIAN_COUNT * mltHours) / 24];
}

/** The northern CGM pole, from the mesh that the first oval was drawn with. */
export function getMagneticPole(gl) {
  const pixels = findDrawCalls(gl, 'uCgmMesh')[0].getPixels('uCgmMesh');
  const offset = CHANNEL_COUNT * CGM_MESH.columnCount * (CGM_MESH.rowCount - 1);
  return convertToGeoPosition(pixels.slice(offset, offset + 3));
}

/** The text and top left corner of each label view that is visible. */
export function listShownLabels() {
  return screen
    .getAllByTestId('scene-label', { includeHiddenElements: true })
    .filter(({ props }) => props.jestAnimatedStyle.value.opacity === 1)
    .map(({ props }) => {
      const [{ translateX }, { translateY }] = props.jestAnimatedStyle.value.transform;
      return { text: props.jestAnimatedProps.value.text, x: translateX, y: translateY };
    });
}
