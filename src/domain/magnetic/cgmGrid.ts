/**
 * The layout of assets/data/cgm-grid.json, shared with its generator.
 *
 * Each epoch stores, for each node, the Earth-fixed x, y and z of the offset from the node's
 * dipole position to its true position. Nodes are ordered by hemisphere (north first), then by
 * absolute CGM latitude, then by CGM longitude from 0.
 */
export const CGM_GRID = {
  firstYear: 1900,
  yearStep: 5,
  minLat: 30,
  latStep: 5,
  rowCount: 13,
  lonStep: 10,
  columnCount: 36,
  /** Offsets between unit vectors are multiplied by this and rounded. */
  offsetScale: 10_000,
  altitudeKm: 110,
} as const;

export interface CgmGridEpoch {
  /** The IGRF coefficients g10, g11 and h11, in nT. */
  dipole: number[];
  offsets: number[];
}
