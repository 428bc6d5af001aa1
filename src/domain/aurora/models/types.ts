/** Absolute CGM latitudes, the same in both hemispheres. */
export interface OvalBoundaries {
  polewardLat: number;
  equatorwardLat: number;
}

export interface MeridianBoundaries extends OvalBoundaries {
  mltHours: number;
}

/** A function of MLT; `cos` and `sin` start at the first harmonic. */
export interface FourierSeries {
  constant: number;
  cos: number[];
  sin: number[];
}

/** A model that fits the energy flux along each meridian with four parameters per Kp level. */
export interface FluxModel {
  /** In ascending order of `kp`. */
  levels: { kp: number; parameters: FourierSeries[] }[];
  /** The fitted quantity at each of `latitudes`, given the parameters of one level and MLT. */
  computeLevelProfile: (parameters: number[], latitudes: readonly number[]) => number[];
  /** The weight of the level at `upperKp` in the interpolation. */
  getUpperWeight: (kp: number, lowerKp: number, upperKp: number) => number;
  /** Interpolates between the profiles of two levels, and returns the flux in erg/cm²/s. */
  interpolateFlux: (lower: number[], upper: number[], upperWeight: number) => number[];
}
