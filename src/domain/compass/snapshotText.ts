import type { SkyAurora, SkySnapshot } from './skySnapshot';
import { formatSkyDirection } from '../astronomy/bodyText';
import { formatCardinalDirection, formatCompassPoint, formatDistance } from '../geo/format';
import type { Units } from '../settings/settings';
import { isOvalNearZenith } from '../tonight/instant';
import { formatInstantHeadline, type InstantHeadline } from '../tonight/instantText';
import { formatLookClause, formatLookDirection } from '../tonight/windowText';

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
  const { advice, nearestEdge } = aurora;
  if (!advice) return formatEdgeSentence(aurora, units);
  const lookDirection = formatLookDirection(advice.direction);
  const ovalDirection = isOvalNearZenith(aurora)
    ? 'overhead'
    : formatCardinalDirection(nearestEdge.bearingDeg);
  if (lookDirection === ovalDirection) return `${formatLookClause(advice)}.`;
  // The advice follows the flux, not the drawn band. "Oval overhead. Look south." gives no reason.
  return `The glow is brightest ${advice.direction.isOverhead ? '' : 'to the '}${lookDirection}.`;
}

function formatEdgeSentence({ status, nearestEdge }: SkyAurora, units: Units): string {
  if (status === 'overhead') return '';
  const { distanceKm, bearingDeg } = nearestEdge;
  return `Its edge is ${formatDistance(distanceKm, units)} to the ${formatCompassPoint(bearingDeg)}.`;
}
