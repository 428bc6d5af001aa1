import { formatIllumination, formatSkyDirection } from '@/domain/astronomy/bodyText';
import { type CelestialBody, getBodyName } from '@/domain/astronomy/celestialBody';
import { getMoonPhase, getMoonPhaseName } from '@/domain/astronomy/moon';
import { getBodyEphemeris } from '@/domain/astronomy/positions';
import { formatNumber } from '@/domain/formatNumber';
import type { GeoPosition } from '@/domain/geo/position';
import { getSatelliteState } from '@/domain/satellites/positions';
import { findConstellationId } from '@/domain/stars/constellationLookup';
import { getConstellation } from '@/domain/stars/constellations';
import { formatStarName } from '@/domain/stars/starNames';

import { getSelectionPosition, type SkySelection } from './selection';

export interface CardText {
  /** "Star in Lyra" */
  overline: string;
  /** "Vega" */
  title: string;
  /** "Magnitude 0.0 · 36° up · 310° NW" */
  detail: string;
}

export function formatSelection(
  selection: SkySelection,
  observer: GeoPosition,
  timeMs: number,
): CardText {
  const text = describeSelection(selection, timeMs);
  const position = getSelectionPosition(selection, observer, timeMs);
  const detail = position
    ? `${text.detail} · ${formatSkyDirection(position)}`
    : 'No longer in orbit';
  return { ...text, detail };
}

function describeSelection(selection: SkySelection, timeMs: number): CardText {
  switch (selection.kind) {
    case 'body':
      return describeBody(selection.body, timeMs);
    case 'star':
      return {
        overline: `Star in ${getConstellation(selection.star.constellation).name}`,
        title: formatStarName(selection.star),
        detail: `Magnitude ${formatNumber(selection.star.mag, 1)}`,
      };
    case 'constellation': {
      const { name, englishName } = selection.constellation;
      return { overline: 'Constellation', title: name, detail: englishName };
    }
    case 'satellite': {
      const isSunlit = getSatelliteState(selection.satellite, timeMs)?.isSunlit;
      const detail = isSunlit ? 'Sunlit' : 'In Earth’s shadow';
      return { overline: 'Satellite', title: selection.satellite.name, detail };
    }
  }
}

function describeBody(body: CelestialBody, timeMs: number): CardText {
  const { raDeg, decDeg, magnitude } = getBodyEphemeris(body, timeMs);
  const { name } = getConstellation(findConstellationId({ ra: raDeg, dec: decDeg }));
  if (body === 'moon') {
    const phase = getMoonPhase(timeMs);
    return {
      overline: `Moon in ${name}`,
      title: getMoonPhaseName(phase.phaseAngleDeg),
      detail: `${formatIllumination(phase)} lit`,
    };
  }
  return {
    overline: `${body === 'sun' ? 'Our star' : 'Planet'} in ${name}`,
    title: getBodyName(body),
    detail:
      body === 'sun' ? 'Never look straight at it' : `Magnitude ${formatNumber(magnitude, 1)}`,
  };
}
