import type { SkyAurora, SkySnapshot } from './skySnapshot';
import { formatSkyDirection } from '../astronomy/bodyText';
import { formatCompassPoint, formatDistance } from '../geo/format';
import type { Units } from '../settings/settings';
import { formatInstantHeadline, type InstantHeadline } from '../tonight/instantText';
import { formatLookDirection, formatLookSentence } from '../tonight/windowText';

/** The instant's headline, followed by where to look or, without a chance, the oval's distance. */
export function formatCompassHeadline(aurora: SkyAurora, units: Units): InstantHeadline {
  const { title, detail } = formatInstantHeadline(aurora);
  return { title, detail: `${detail}. ${formatDirectionSentence(aurora, units)}`.trim() };
}

/** The contents of the sky plot, for a screen reader. */
export function formatPlotSummary({ aurora, sun, moon }: SkySnapshot, units: Units): string {
  return [
    'Sky plot.',
    aurora && `${formatInstantHeadline(aurora).detail}.`,
    aurora && formatEdgeSentence(aurora, units),
    aurora?.cusp && 'The cusp is above the horizon.',
    `Sun ${formatSkyDirection(sun)}.`,
    `Moon ${formatSkyDirection(moon)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function formatDirectionSentence(aurora: SkyAurora, units: Units): string {
  const { advice, status } = aurora;
  if (!advice) return formatEdgeSentence(aurora, units);
  // "Look low in the south" would contradict the preceding "Oval overhead".
  return status === 'overhead' && !advice.direction.isOverhead
    ? `Brightest to the ${formatLookDirection(advice.direction)}.`
    : formatLookSentence(advice);
}

function formatEdgeSentence({ status, nearestEdge }: SkyAurora, units: Units): string {
  if (status === 'overhead') return '';
  const { distanceKm, bearingDeg } = nearestEdge;
  return `Its edge is ${formatDistance(distanceKm, units)} to the ${formatCompassPoint(bearingDeg)}.`;
}
