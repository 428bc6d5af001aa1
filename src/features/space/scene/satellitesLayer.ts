import { Group, type PerspectiveCamera, Vector3 } from 'three';

import { getVectorLength, subtractVectors, type Vector } from '@/domain/geo/vector';
import { writeSatelliteStates } from '@/domain/satellites/positions';
import { isInLowOrbit, type Satellite } from '@/domain/satellites/satellite';
import type { RenderContext } from '@/rendering/types';
import { defaultPalette } from '@/theme/palettes';

import { createMarkerPoints } from './markerPoints';
import { createOrbitLines } from './orbitLines';
import { isBehindEarth } from './projectTargets';
import { SPACE_VIEW_DISTANCE, type SpaceFrame, type SpaceLayer, type SpaceTarget } from './types';

/** The ISS, Tiangong, Hubble and NOAA 20. */
const FEATURED_NORAD_IDS = new Set([25544, 48274, 20580, 43013]);
/** Hundreds of low orbits lie within a few points of the Earth, and at full strength would hide it. */
const STYLES = {
  featured: { markerRadius: 2.6, orbitOpacity: 1 },
  high: { markerRadius: 1.6, orbitOpacity: 0.13 },
  low: { markerRadius: 0.75, orbitOpacity: 0.025 },
};
/** In Earth radii. From further away a finger cannot tell one satellite from another. */
const MAX_TARGET_DISTANCE = 45;
/** In Earth radii. A tap on the ISS opens it, and not a docked or passing spacecraft. */
const MIN_TARGET_SEPARATION = 0.3;
const HIGH_LABEL_COUNT = 4;

function getStyle(satellite: Satellite) {
  if (FEATURED_NORAD_IDS.has(satellite.noradId)) return STYLES.featured;
  return isInLowOrbit(satellite) ? STYLES.low : STYLES.high;
}

function createPresentation(satellites: readonly Satellite[]) {
  const styles = satellites.map(getStyle);
  const listIndices = (styleName: keyof typeof STYLES) =>
    [...styles.keys()].filter((index) => styles[index] === STYLES[styleName]);
  return {
    labeledIndices: [...listIndices('featured'), ...listIndices('high').slice(-HIGH_LABEL_COUNT)],
    opacities: Float32Array.from(styles, (style) => style.orbitOpacity),
    radii: Float32Array.from(styles, (style) => style.markerRadius),
  };
}

function areSeparate(a: SpaceTarget, b: SpaceTarget): boolean {
  return getVectorLength(subtractVectors(a.position, b.position)) > MIN_TARGET_SEPARATION;
}

/** Every satellite with its orbit, to the scale of the Earth. */
export function createSatellitesLayer(context: RenderContext): SpaceLayer {
  const uOpacity = { value: 0 };
  const orbits = createOrbitLines(context, { color: defaultPalette.info, width: 1, uOpacity });
  const markers = createMarkerPoints(context, defaultPalette.info, uOpacity);
  let satellites: readonly Satellite[] = [];
  let presentation = createPresentation(satellites);
  let positions = new Float32Array();
  let velocities = new Float32Array();

  /** A featured satellite behind the Earth is labelled where its orbit passes the limb. */
  function getTargetPosition(index: number, camera: PerspectiveCamera): Vector {
    const position = new Vector3().fromArray(positions, 3 * index);
    const isFeatured = FEATURED_NORAD_IDS.has(satellites[index].noradId);
    if (!isFeatured || !isBehindEarth(position.toArray(), camera)) return position.toArray();
    const limbAxis = new Vector3()
      .fromArray(velocities, 3 * index)
      .cross(position)
      .cross(camera.position);
    return limbAxis.setLength(Math.sign(limbAxis.dot(position)) * position.length()).toArray();
  }

  function createTargets(indices: number[], { camera }: SpaceFrame): SpaceTarget[] {
    if (camera.position.length() > MAX_TARGET_DISTANCE) return [];
    return indices.map((index) => ({
      id: `satellite ${satellites[index].noradId}`,
      object: { kind: 'satellite', noradId: satellites[index].noradId },
      position: getTargetPosition(index, camera),
      radius: 0,
      text: satellites[index].name,
      variant: 'satellite',
    }));
  }

  return {
    object: new Group().add(orbits.object, markers.object),
    update(input) {
      if (input.satellites !== satellites) presentation = createPresentation(input.satellites);
      satellites = input.satellites;
      positions = new Float32Array(3 * satellites.length);
      velocities = new Float32Array(3 * satellites.length);
      writeSatelliteStates(satellites, input.timeMs, positions, velocities);
      orbits.update({ positions, velocities, opacities: presentation.opacities });
      markers.update({ positions, radii: presentation.radii });
    },
    prepareFrame(frame) {
      // The markers converge with distance, and at full strength would merge.
      const strength = Math.min(1, Math.sqrt(SPACE_VIEW_DISTANCE / frame.camera.position.length()));
      uOpacity.value = frame.fadeFraction * strength;
      return createTargets(presentation.labeledIndices, frame);
    },
    listTargets(frame) {
      const labeledTargets = createTargets(presentation.labeledIndices, frame);
      const otherTargets = createTargets([...satellites.keys()], frame).filter((target) =>
        labeledTargets.every((labeledTarget) => areSeparate(target, labeledTarget)),
      );
      return [...labeledTargets, ...otherTargets];
    },
  };
}
