import { getHorizontalPosition } from '@/domain/astronomy/positions';
import type { GeoPosition, HorizontalPosition } from '@/domain/geo/position';
import { convertToLookAngles, getSatelliteVectorKm } from '@/domain/satellites/positions';
import type { Satellite } from '@/domain/satellites/satellite';
import type { SkyObject } from '@/domain/skyObject';
import type { SkySearchTarget } from '@/domain/stars/searchSky';
import { convertToSkyTarget } from '@/domain/stars/star';

import { getFigureBounds } from './figureBounds';

/** What the user has searched for, tapped or pointed the laser at. */
export type SkySelection = SkySearchTarget | { kind: 'satellite'; satellite: Satellite };

/** Null for a rocket, and for a satellite that is not among `satellites`. */
export function convertToSelection(
  object: SkyObject,
  satellites: readonly Satellite[],
): SkySelection | null {
  if (object.kind === 'rocket') return null;
  if (object.kind !== 'satellite') return object;
  const satellite = satellites.find(({ noradId }) => noradId === object.noradId);
  return satellite ? { kind: 'satellite', satellite } : null;
}

/** Null for a constellation, which has no Object Detail. */
export function convertToSkyObject(selection: SkySelection): SkyObject | null {
  switch (selection.kind) {
    case 'body':
      return { kind: 'body', body: selection.body };
    case 'star':
      return { kind: 'star', star: selection.star };
    case 'satellite':
      return { kind: 'satellite', noradId: selection.satellite.noradId };
    case 'constellation':
      return null;
  }
}

function getSelectionKey(selection: SkySelection): string | number {
  switch (selection.kind) {
    case 'body':
      return selection.body;
    case 'star':
      return `${selection.star.ra} ${selection.star.dec}`;
    case 'satellite':
      return selection.satellite.noradId;
    case 'constellation':
      return selection.constellation.id;
  }
}

export function isSameSelection(a: SkySelection | null, b: SkySelection | null): boolean {
  return (a && getSelectionKey(a)) === (b && getSelectionKey(b));
}

/** The constellation whose figure is highlighted. */
export function getSelectedConstellationId(selection: SkySelection | null): string | null {
  if (selection?.kind === 'star') return selection.star.constellation;
  return selection?.kind === 'constellation' ? selection.constellation.id : null;
}

export function getSearchTargetPosition(
  target: SkySearchTarget,
  observer: GeoPosition,
  timeMs: number,
): HorizontalPosition {
  if (target.kind === 'body') return getHorizontalPosition(target.body, observer, timeMs);
  const position =
    target.kind === 'star'
      ? convertToSkyTarget(target.star)
      : getFigureBounds(target.constellation).center;
  return getHorizontalPosition(position, observer, timeMs);
}

/** Null for a satellite that has decayed by `timeMs`. */
export function getSelectionPosition(
  selection: SkySelection,
  observer: GeoPosition,
  timeMs: number,
): HorizontalPosition | null {
  if (selection.kind !== 'satellite') return getSearchTargetPosition(selection, observer, timeMs);
  const vectorKm = getSatelliteVectorKm(selection.satellite, timeMs);
  return vectorKm && convertToLookAngles(vectorKm, observer);
}
