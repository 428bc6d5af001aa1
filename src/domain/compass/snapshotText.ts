import type { SkyAurora, SkySnapshot } from './skySnapshot';
import { formatSkyDirection } from '../astronomy/bodyText';
import { formatCompassPoint, formatDistance } from '../geo/format';
import type { Units } from '../settings/settings';
import {
  CHANCE_LABELS,
  formatInstantHeadline,
  formatStatusCaveat,
  type InstantHeadline,
} from '../tonight/instantText';
import { formatLookSentence, MAX_LOW_ELEVATION_DEG } from '../tonight/windowText';

/** The chance, then the status and where to look. Without a chance, where the oval is. */
export function formatCompassHeadline(aurora: SkyAurora, units: Units): InstantHeadline {
  const direction = aurora.advice
    ? formatLookSentence(aurora.advice)
    : formatEdgeSentence(aurora, units);
  return {
    title: CHANCE_LABELS[aurora.chance],
    detail: `${formatStatusPhrase(aurora)}. ${direction}`.trim(),
  };
}

/** The contents of the sky plot, for a screen reader. */
export function formatPlotSummary({ aurora, sun, moon }: SkySnapshot, units: Units): string {
  return [
    'Sky plot.',
    aurora && `${formatStatusPhrase(aurora)}.`,
    aurora && formatEdgeSentence(aurora, units),
    aurora?.cusp && 'The cusp is above the horizon.',
    `Sun ${formatSkyDirection(sun)}.`,
    `Moon ${formatSkyDirection(moon)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The status `onHorizon` lasts until the band reaches the zenith, so a high band gets its height. */
function formatStatusPhrase(aurora: SkyAurora): string {
  const elevationsDeg = aurora.band?.polygon.map(({ elevationDeg }) => elevationDeg) ?? [];
  const topDeg = Math.round(Math.max(0, ...elevationsDeg));
  if (aurora.status !== 'onHorizon' || topDeg < MAX_LOW_ELEVATION_DEG) {
    return formatInstantHeadline(aurora).detail;
  }
  const phrase = `Oval reaches ${topDeg}° up in the ${formatCompassPoint(aurora.nearestEdge.bearingDeg)}`;
  const caveat = formatStatusCaveat(aurora);
  return caveat ? `${phrase}, but ${caveat}` : phrase;
}

function formatEdgeSentence({ status, nearestEdge }: SkyAurora, units: Units): string {
  if (status === 'overhead') return '';
  const { distanceKm, bearingDeg } = nearestEdge;
  return `Its edge is ${formatDistance(distanceKm, units)} to the ${formatCompassPoint(bearingDeg)}.`;
}
