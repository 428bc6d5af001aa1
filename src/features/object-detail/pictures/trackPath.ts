import { normalizeLongitude } from '@/domain/geo/angles';
import type { GeoPosition } from '@/domain/geo/position';

/** One unit is a degree: x is the longitude, and y the negated latitude. */
export const MAP_VIEW_BOX = '-180 -90 360 180';

function formatPoint(lat: number, lon: number): string {
  return `${lon.toFixed(1)},${(-lat).toFixed(1)}`;
}

/** An SVG path. A segment across the antimeridian leaves by one edge and enters by the other. */
export function createTrackPath(track: readonly GeoPosition[]): string {
  const commands = track.map(({ lat, lon }, index) => {
    if (index === 0) return `M${formatPoint(lat, lon)}`;
    const previous = track[index - 1];
    if (Math.abs(lon - previous.lon) <= 180) return `L${formatPoint(lat, lon)}`;
    const stepDeg = normalizeLongitude(lon - previous.lon);
    const exit = formatPoint(lat, previous.lon + stepDeg);
    const entry = formatPoint(previous.lat, lon - stepDeg);
    return `L${exit} M${entry} L${formatPoint(lat, lon)}`;
  });
  return commands.join(' ');
}
