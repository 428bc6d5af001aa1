import type { Station, StationInput, StationSite } from './station';
import { normalizeStationName, validateStationName } from './stationName';
import { findTimeZone } from './timeZone';
import {
  parseCoordinates,
  parseLatitude,
  parseLongitude,
  parsePosition,
} from '../geo/parseCoordinates';
import type { Axis, GeoPosition } from '../geo/position';

/** About a metre. */
const COORDINATE_FRACTION_DIGITS = 5;

/** In the order of the form. */
export const DRAFT_FIELDS = ['lat', 'lon', 'name'] as const;
export type DraftField = (typeof DRAFT_FIELDS)[number];
type DraftErrors = Partial<Record<DraftField, string>>;

/** The state of the editor. Each field holds its text as typed. */
interface StationDraft extends Record<DraftField, string> {
  id: string;
  notify: boolean;
  /** The site that last filled the coordinate fields. It applies until their values change. */
  site?: StationSite;
  /** The name that a search result filled in, which the next site may replace. */
  suggestedName?: string;
}

export function createEmptyDraft(id: string, notify: boolean): StationDraft {
  return { id, notify, name: '', lat: '', lon: '' };
}

export function createDraftFromStation(station: Station): StationDraft {
  const { id, name, notify, lat, lon, elevationM, timeZone } = station;
  const site = { lat, lon, elevationM, timeZone };
  return { id, name, notify, site, ...formatCoordinateFields(site) };
}

export function createSite(position: GeoPosition): StationSite {
  return { lat: position.lat, lon: position.lon, timeZone: findTimeZone(position) };
}

/** Fills the coordinate fields, and the name unless the user has chosen one. */
export function applySite(
  draft: StationDraft,
  site: StationSite,
  placeName?: string,
): StationDraft {
  const isNameReplaceable = draft.name.trim() === '' || draft.name === draft.suggestedName;
  const nameFields = placeName &&
    isNameReplaceable && { name: placeName, suggestedName: placeName };
  return { ...draft, site, ...formatCoordinateFields(site), ...nameFields };
}

/** Distributes a pair in the field for `axis` over both fields. Call it when typing there ends. */
export function splitPair(draft: StationDraft, axis: Axis): StationDraft {
  const position = parsePosition(draft[axis]);
  return position ? { ...draft, ...formatCoordinateFields(position) } : draft;
}

/** While the other field holds a pair, the field for `axis` previews its half of it. */
export function getCoordinateText(draft: StationDraft, axis: Axis): string {
  return splitPair(draft, getOtherAxis(axis))[axis];
}

export function setCoordinateText(draft: StationDraft, axis: Axis, text: string): StationDraft {
  return { ...splitPair(draft, getOtherAxis(axis)), [axis]: text };
}

/** Null while either coordinate is invalid. */
export function getDraftPosition(draft: StationDraft): GeoPosition | null {
  const lat = parseLatitude(getCoordinateText(draft, 'lat'));
  const lon = parseLongitude(getCoordinateText(draft, 'lon'));
  return lat === null || lon === null ? null : { lat, lon };
}

export function hasDraftChanged(draft: StationDraft, initialDraft: StationDraft): boolean {
  return (
    draft.notify !== initialDraft.notify ||
    DRAFT_FIELDS.some((field) => draft[field] !== initialDraft[field])
  );
}

/** `input` is null when there is any error. */
export function validateDraft(
  draft: StationDraft,
  stations: Station[],
): { input: StationInput | null; errors: DraftErrors } {
  const { id, notify } = draft;
  const name = normalizeStationName(draft.name);
  const otherNames = stations.filter((other) => other.id !== id).map((other) => other.name);
  const errors = {
    lat: parseCoordinates(getCoordinateText(draft, 'lat'), 'lat').error,
    lon: parseCoordinates(getCoordinateText(draft, 'lon'), 'lon').error,
    name: validateStationName(name, otherNames),
  };
  const position = getDraftPosition(draft);
  if (!position || errors.name) return { input: null, errors };

  const site =
    draft.site && isSamePosition(draft.site, position) ? draft.site : createSite(position);
  return { input: { ...site, id, name, notify }, errors };
}

function getOtherAxis(axis: Axis): Axis {
  return axis === 'lat' ? 'lon' : 'lat';
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_FRACTION_DIGITS));
}

function formatCoordinateFields({ lat, lon }: GeoPosition): Record<Axis, string> {
  return { lat: String(roundCoordinate(lat)), lon: String(roundCoordinate(lon)) };
}

function isSamePosition(first: GeoPosition, second: GeoPosition): boolean {
  return (
    roundCoordinate(first.lat) === roundCoordinate(second.lat) &&
    roundCoordinate(first.lon) === roundCoordinate(second.lon)
  );
}
