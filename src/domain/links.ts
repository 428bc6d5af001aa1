import type { CelestialBody } from './astronomy/celestialBody';
import type { GeoPosition } from './geo/position';
import type { Star } from './stars/star';

export interface WebLink {
  url: string;
  siteName: string;
}

const SIMBAD_URL = 'https://simbad.cds.unistra.fr/simbad';
const MAP_ZOOM = 9;

/** Never in exponent notation, which the sites do not parse. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(4);
}

export function getSatelliteLink(noradId: number): WebLink {
  return { siteName: 'N2YO', url: `https://www.n2yo.com/satellite/?s=${noradId}` };
}

/** The star tiles hold no identifiers, so a star without an HR number is looked up by position. */
export function getStarLink({ hr, ra, dec }: Star): WebLink {
  const coordinates = `${formatDegrees(ra)} ${dec < 0 ? '' : '+'}${formatDegrees(dec)}`;
  const query =
    hr === undefined
      ? `sim-coo?Coord=${encodeURIComponent(coordinates)}&Radius=30&Radius.unit=arcsec`
      : `sim-id?Ident=HR+${hr}`;
  return { siteName: 'SIMBAD', url: `${SIMBAD_URL}/${query}` };
}

export function getBodyLink(body: CelestialBody): WebLink {
  return { siteName: 'NASA Science', url: `https://science.nasa.gov/${body}/` };
}

/** The catalogue that records every flight. It has no page for a single one. */
export const ROCKET_CATALOG_LINK: WebLink = {
  siteName: 'GCAT',
  url: 'https://planet4589.org/space/gcat/',
};

export function getPositionLink(position: GeoPosition): WebLink {
  const lat = formatDegrees(position.lat);
  const lon = formatDegrees(position.lon);
  return {
    siteName: 'OpenStreetMap',
    url: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=${MAP_ZOOM}/${lat}/${lon}`,
  };
}
