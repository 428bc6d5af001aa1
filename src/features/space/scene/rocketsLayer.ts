import { BufferGeometry, Float32BufferAttribute, Group } from 'three';

import { subtractVectors, type Vector } from '@/domain/geo/vector';
import { getTrajectoryVectors, ROCKET_TRAJECTORIES } from '@/domain/rockets/rockets';
import type { RenderContext } from '@/rendering/types';
import { defaultPalette } from '@/theme/palettes';

import { createMarkerPoints } from './markerPoints';
import { createRibbonMesh } from './ribbonMesh';
import type { SpaceLayer, SpaceTarget } from './types';

/** In points. */
const APOGEE_MARKER_RADIUS = 1.8;
/** In Earth radii. From further away the labels would cover the Earth. */
const MAX_LABEL_DISTANCE = 6;

const VERTEX_SHADER = /* glsl */ `
  attribute vec3 aTangent;
  attribute float aSide;

  void main() {
    drawRibbon(position, aTangent, aSide, 1.0);
  }
`;

function createArcGeometry(arcs: Vector[][]): BufferGeometry {
  const positions: number[] = [];
  const tangents: number[] = [];
  const sides: number[] = [];
  const indices: number[] = [];
  for (const arc of arcs) {
    arc.forEach((point, index) => {
      const tangent = subtractVectors(arc[index + 1] ?? point, arc[index - 1] ?? point);
      const vertex = sides.length;
      if (index > 0) indices.push(vertex - 2, vertex - 1, vertex, vertex, vertex - 1, vertex + 1);
      positions.push(...point, ...point);
      tangents.push(...tangent, ...tangent);
      sides.push(-1, 1);
    });
  }
  return new BufferGeometry()
    .setIndex(indices)
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('aTangent', new Float32BufferAttribute(tangents, 3))
    .setAttribute('aSide', new Float32BufferAttribute(sides, 1));
}

/** The arc of each sounding rocket, to scale, with a marker at its apogee. */
export function createRocketsLayer(context: RenderContext): SpaceLayer {
  const arcs = ROCKET_TRAJECTORIES.map(getTrajectoryVectors);
  const apogees = arcs.map((arc) => arc[Math.floor(arc.length / 2)]);
  const targets = ROCKET_TRAJECTORIES.map(({ id, name }, index): SpaceTarget => ({
    id: `rocket ${id}`,
    object: { kind: 'rocket', rocketId: id },
    position: apogees[index],
    radius: 0,
    text: name,
    variant: 'rocket',
  }));

  const style = { color: defaultPalette.rocket, width: 1.6, uOpacity: { value: 1 } };
  const ribbons = createRibbonMesh(context, createArcGeometry(arcs), VERTEX_SHADER, style);
  const markers = createMarkerPoints(context, style.color, style.uOpacity);
  markers.update({
    positions: new Float32Array(apogees.flat()),
    radii: new Float32Array(apogees.length).fill(APOGEE_MARKER_RADIUS),
  });

  return {
    object: new Group().add(ribbons, markers.object),
    prepareFrame({ camera, fadeFraction }) {
      style.uOpacity.value = 1 - fadeFraction;
      return camera.position.length() > MAX_LABEL_DISTANCE ? [] : targets;
    },
    listTargets: () => targets,
  };
}
