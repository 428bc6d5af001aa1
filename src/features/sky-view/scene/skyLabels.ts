import { getBodyName } from '@/domain/astronomy/celestialBody';
import { rotateVector } from '@/domain/astronomy/frames';
import { formatCompassPoint } from '@/domain/geo/format';
import type { Vector } from '@/domain/geo/vector';
import { listNamedStars } from '@/domain/stars/brightStars';
import { CONSTELLATIONS } from '@/domain/stars/constellations';
import { getJ2000Direction } from '@/domain/stars/star';
import { formatStarName } from '@/domain/stars/starNames';
import { SATURN_RING_RADIUS } from '@/rendering/bodies/saturnRings';
import type { Label, LabelCapacities } from '@/rendering/labels/layOutLabels';
import { createSquare, type ScreenRect } from '@/rendering/labels/screenSpace';

import { SELECTION_RING_RADIUS } from './selectionMarker';
import type { SkyFrame } from './types';
import {
  createViewTest,
  isHiddenByGround,
  isSatelliteProminent,
  listMarkedBodies,
} from './visibility';
import { isEnlargedPlanet } from '../layers/bodiesLayer';
import { convertToWorldDirection } from '../model/localFrame';
import { getSelectedConstellationId } from '../model/selection';
import { getDrawnRadiusRad } from '../model/skyBodies';

export const SKY_LABEL_CAPACITIES: LabelCapacities = {
  compassPoint: 5,
  pin: 5,
  satellite: 3,
  star: 14,
  constellation: 8,
};

/** An object's magnitude or rank is subtracted, so the brightest stars come before a figure. */
const PRIORITIES = {
  compassPoint: 200,
  selection: 100,
  body: 50,
  star: 10,
  constellation: 10,
  satellite: 5,
};
/** A star is named once it is this much brighter than the faintest one drawn. */
const STAR_LABEL_MAGNITUDE_MARGIN = 4.85;
/** The brightest stars need a smaller margin, so that they are named as they come out at dusk. */
const BRIGHT_STAR_LABEL = { maxMagnitude: 1.65, magnitudeMargin: 2 };
const COMPASS_POINT_OFFSET = 26;
const POINT_ANCHOR_RADIUS = 6;
const SELECTED_ANCHOR_RADIUS = SELECTION_RING_RADIUS + 2;

const COMPASS_POINTS = Array.from({ length: 16 }, (_, index) => 22.5 * index).map((azimuthDeg) => ({
  variant: azimuthDeg % 45 === 0 ? ('compassPoint' as const) : ('star' as const),
  text: formatCompassPoint(azimuthDeg),
  direction: convertToWorldDirection({ azimuthDeg, elevationDeg: 0 }),
}));

/** A label whose anchor is still a direction in the world frame. */
type SkyLabel = Omit<Label, 'anchor'> & { direction: Vector };

function listCompassLabels({ projectDirection }: SkyFrame): Label[] {
  return COMPASS_POINTS.flatMap(({ text, variant, direction }) => {
    const point = projectDirection(direction);
    if (!point) return [];
    const anchor = { x: point.x, y: point.y + COMPASS_POINT_OFFSET };
    return { id: text, text, variant, anchor, priority: PRIORITIES.compassPoint };
  });
}

function listBodyLabels(frame: SkyFrame): SkyLabel[] {
  const {
    bodies,
    radiansPerPoint,
    j2000ToWorld,
    input: { selection },
  } = frame;
  return listMarkedBodies(frame).map(({ body, direction, magnitude }) => {
    const radius = getDrawnRadiusRad(body, bodies, radiansPerPoint) / radiansPerPoint;
    const isSelected = selection?.kind === 'body' && selection.body === body;
    return {
      id: body,
      text: getBodyName(body) + (isEnlargedPlanet(body, frame) ? ' (enlarged)' : ''),
      variant: 'pin',
      direction: rotateVector(j2000ToWorld, direction),
      anchorRadius:
        Math.max(
          (body === 'saturn' ? SATURN_RING_RADIUS : 1) * radius + POINT_ANCHOR_RADIUS,
          isSelected ? SELECTED_ANCHOR_RADIUS : 0,
        ) + 2,
      priority: PRIORITIES.body - magnitude,
    };
  });
}

function listSatelliteLabels({ satellites }: SkyFrame): SkyLabel[] {
  return satellites.filter(isSatelliteProminent).map((sighting) => ({
    id: `satellite ${sighting.satellite.noradId}`,
    text: sighting.satellite.name,
    variant: 'satellite',
    direction: convertToWorldDirection(sighting),
    anchorRadius: POINT_ANCHOR_RADIUS,
    priority: PRIORITIES.satellite,
  }));
}

/** The named objects themselves, which no label may cover. */
export function listAnchorRects(labels: readonly Label[]): ScreenRect[] {
  return labels
    .filter(({ anchorRadius }) => anchorRadius)
    .map(({ anchor }) => createSquare(anchor, 1));
}

/** Returns the function that lists a frame's candidate labels. */
export function createLabelLister(): (frame: SkyFrame) => Label[] {
  const stars = listNamedStars().map((star) => ({ star, direction: getJ2000Direction(star) }));
  const figures = CONSTELLATIONS.map((figure) => ({
    figure,
    direction: getJ2000Direction(figure.labelPosition),
  }));

  function listStarLabels(frame: SkyFrame): SkyLabel[] {
    const { layers, selection } = frame.input;
    if (!layers.stars) return [];
    const isInView = createViewTest(frame);
    const maxMagnitude = Math.max(
      frame.limitingMagnitude - STAR_LABEL_MAGNITUDE_MARGIN,
      Math.min(
        frame.limitingMagnitude - BRIGHT_STAR_LABEL.magnitudeMargin,
        BRIGHT_STAR_LABEL.maxMagnitude,
      ),
    );
    const selectedHr = selection?.kind === 'star' ? selection.star.hr : null;
    return stars
      .filter(
        ({ star, direction }) =>
          (star.mag < maxMagnitude || star.hr === selectedHr) && isInView(direction),
      )
      .map(({ star, direction }) => ({
        id: `star ${star.hr}`,
        text: formatStarName(star),
        variant: 'star',
        direction: rotateVector(frame.j2000ToWorld, direction),
        anchorRadius: star.hr === selectedHr ? SELECTED_ANCHOR_RADIUS : POINT_ANCHOR_RADIUS,
        priority: star.hr === selectedHr ? PRIORITIES.selection : PRIORITIES.star - star.mag,
      }));
  }

  function listConstellationLabels(frame: SkyFrame): SkyLabel[] {
    const selectedId = getSelectedConstellationId(frame.input.selection);
    const areAllNamed = frame.input.layers.constellations && frame.lighting.darkness > 0.3;
    const isInView = createViewTest(frame);
    return figures
      .filter(
        ({ figure, direction }) => (areAllNamed || figure.id === selectedId) && isInView(direction),
      )
      .map(({ figure: { id, name, rank }, direction }) => ({
        id: `constellation ${id}`,
        text: name,
        variant: 'constellation',
        direction: rotateVector(frame.j2000ToWorld, direction),
        priority: PRIORITIES.constellation - (id === selectedId ? 0 : rank),
      }));
  }

  return (frame) => {
    const labels = [listBodyLabels, listSatelliteLabels, listStarLabels, listConstellationLabels]
      .flatMap((listLabels) => listLabels(frame))
      .flatMap((label) => {
        const anchor = frame.projectDirection(label.direction);
        return anchor && !isHiddenByGround(label.direction, frame) ? { ...label, anchor } : [];
      });
    return [...listCompassLabels(frame), ...labels];
  };
}
