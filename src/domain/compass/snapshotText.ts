import type { SkyAurora, SkySnapshot } from './skySnapshot';
import { formatSkyDirection } from '../astronomy/bodyText';
import { formatCompassPoint, formatDistance } from '../geo/format';
import type { Units } from '../settings/settings';
import { formatInstantHeadline, type InstantHeadline, STATUS_LABELS } from '../tonight/instantText';
import { formatLookSentence } from '../tonight/windowText';

/** The chance, then the status and where to look. Without a chance, where the oval is. */
export function formatCompassHeadline(aurora: SkyAurora, units: Units): InstantHeadline {
  const { title, detail } = formatInstantHeadline(aurora);
  const direction = aurora.advice
    ? formatLookSentence(aurora.advice)
    : formatEdgeSentence(aurora, units);
  return { title, detail: `${detail}. ${direction}`.trim() };
}

/** The contents of the sky plot, for a screen reader. */
export function formatPlotSummary({ aurora, sun, moon }: SkySnapshot, units: Units): string {
  return [
    'Sky plot.',
    aurora && `Oval: ${STATUS_LABELS[aurora.status]}.`,
    aurora && formatEdgeSentence(aurora, units),
    aurora?.cusp && 'The cusp is above the horizon.',
    `Sun ${formatSkyDirection(sun)}.`,
    `Moon ${formatSkyDirection(moon)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function formatEdgeSentence({ status, nearestEdge }: SkyAurora, units: Units): string {
  if (status === 'overhead') return '';
  const { distanceKm, bearingDeg } = nearestEdge;
  return `Its edge is ${formatDistance(distanceKm, units)} to the ${formatCompassPoint(bearingDeg)}.`;
}
