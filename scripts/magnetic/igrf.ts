import { parse } from 'csv-parse/sync';

import { getVectorLength, type Vector } from '@/domain/geo/vector';
import { CGM_GRID } from '@/domain/magnetic/cgmGrid';

const MAX_DEGREE = 13;

/** Gauss coefficients in nT, indexed by degree n, then order m. */
export interface FieldModel {
  g: number[][];
  h: number[][];
}

function createDegreeOrderTable(): number[][] {
  return Array.from({ length: MAX_DEGREE + 1 }, () => new Array<number>(MAX_DEGREE + 1).fill(0));
}

/**
 * Parses a table with the columns kind, n, m, one per epoch, and the secular variation per year.
 * Returns a model per epoch, plus one that the secular variation gives for the following epoch.
 */
export function parseIgrfTable(csvText: string): FieldModel[] {
  const [header, ...rows] = parse(csvText);
  const models = header
    .slice(3)
    .map(() => ({ g: createDegreeOrderTable(), h: createDegreeOrderTable() }));
  for (const [kind, ...cells] of rows) {
    const [n, m, ...values] = cells.map(Number);
    const lastIndex = values.length - 1;
    values[lastIndex] = values[lastIndex - 1] + CGM_GRID.yearStep * values[lastIndex];
    models.forEach((model, index) => {
      (kind === 'g' ? model.g : model.h)[n][m] = values[index];
    });
  }
  return models;
}

/** Schmidt semi-normalised Legendre functions `p` and their derivatives `dp` by colatitude. */
function computeLegendreFunctions(cosTheta: number, sinTheta: number) {
  const p = createDegreeOrderTable();
  const dp = createDegreeOrderTable();
  p[0][0] = 1;
  [p[1][0], p[1][1], dp[1][0], dp[1][1]] = [cosTheta, sinTheta, -sinTheta, cosTheta];
  for (let n = 2; n <= MAX_DEGREE; n++) {
    for (let m = 0; m < n; m++) {
      const a = (2 * n - 1) / Math.sqrt(n * n - m * m);
      const b = Math.sqrt(((n - 1) ** 2 - m * m) / (n * n - m * m));
      p[n][m] = a * cosTheta * p[n - 1][m] - b * p[n - 2][m];
      dp[n][m] = a * (cosTheta * dp[n - 1][m] - sinTheta * p[n - 1][m]) - b * dp[n - 2][m];
    }
    const factor = Math.sqrt((2 * n - 1) / (2 * n));
    p[n][n] = factor * sinTheta * p[n - 1][n - 1];
    dp[n][n] = factor * (sinTheta * dp[n - 1][n - 1] + cosTheta * p[n - 1][n - 1]);
  }
  return { p, dp };
}

/** The Earth-fixed field vector in nT at `point`, which is in Earth radii. */
export function computeMagneticField({ g, h }: FieldModel, point: Vector): Vector {
  const radius = getVectorLength(point);
  const cosTheta = point[2] / radius;
  const sinTheta = Math.hypot(point[0], point[1]) / radius;
  const phi = Math.atan2(point[1], point[0]);
  const { p, dp } = computeLegendreFunctions(cosTheta, sinTheta);
  const radialFactors = g.map((_, n) => radius ** -(n + 2));

  let [up, south, east] = [0, 0, 0];
  for (let m = 0; m <= MAX_DEGREE; m++) {
    const cos = Math.cos(m * phi);
    const sin = Math.sin(m * phi);
    for (let n = Math.max(1, m); n <= MAX_DEGREE; n++) {
      const amplitude = radialFactors[n] * (g[n][m] * cos + h[n][m] * sin);
      up += (n + 1) * amplitude * p[n][m];
      south -= amplitude * dp[n][m];
      east += (radialFactors[n] * m * (g[n][m] * sin - h[n][m] * cos) * p[n][m]) / sinTheta;
    }
  }

  const equatorial = up * sinTheta + south * cosTheta;
  return [
    equatorial * Math.cos(phi) - east * Math.sin(phi),
    equatorial * Math.sin(phi) + east * Math.cos(phi),
    up * cosTheta - south * sinTheta,
  ];
}

export function getDipoleCoefficients({ g, h }: FieldModel): number[] {
  return [g[1][0], g[1][1], h[1][1]];
}
