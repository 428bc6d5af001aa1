import { weakMapMemoize } from '@reduxjs/toolkit';

import { convertToEquatorialPosition } from '@/domain/astronomy/frames';
import { addVectors, getAngleBetween } from '@/domain/geo/vector';
import { type Constellation, getConstellationSegments } from '@/domain/stars/constellations';

/** Fits the figure's diameter across a portrait screen, with some sky around it. */
const FIELD_OF_VIEW_PER_RADIUS = 4;
const FIELD_OF_VIEW_MARGIN_DEG = 22;

/** Memoized, because tracking needs the centre in every frame. */
export const getFigureBounds = weakMapMemoize((constellation: Constellation) => {
  const vertices = getConstellationSegments(constellation).flat();
  const center = vertices.reduce(addVectors);
  const radiusDeg = Math.max(...vertices.map((vertex) => getAngleBetween(center, vertex)));
  return {
    center: convertToEquatorialPosition(center),
    fieldOfViewDeg: FIELD_OF_VIEW_PER_RADIUS * radiusDeg + FIELD_OF_VIEW_MARGIN_DEG,
  };
});
