/** Usage: npx tsx scripts/oval-models/generateOvalModels.ts scripts/oval-models/tables */
import { parse } from 'csv-parse/sync';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_PATH = join(__dirname, '../../assets/data/oval-models.json');

type Row = Record<string, string>;

function groupRows(rows: Row[], column: string): [string, Row[]][] {
  const keys = new Set(rows.map((row) => row[column]));
  return [...keys].map((key) => [key, rows.filter((row) => row[column] === key)]);
}

function getPolynomial(row: Row, columnPrefix: string): number[] {
  return [0, 1, 2, 3].map((power) => Number(row[`${columnPrefix}${power}`]));
}

function convertStarkovBoundary(rows: Row[]) {
  const getPolynomials = (prefix: string) =>
    rows.filter((row) => row.parameter.startsWith(prefix)).map((row) => getPolynomial(row, 'b'));
  return { amplitudes: getPolynomials('A'), phases: getPolynomials('alpha') };
}

/** One Fourier series per column of `parameters` and Kp level. Rows are in harmonic order. */
function convertFluxLevels(rows: Row[], kpColumn: string, parameters: string[]) {
  return groupRows(rows, kpColumn).map(([kp, levelRows]) => ({
    kp: Number(kp),
    parameters: parameters.map((parameter) => {
      const getTerms = (term: string) =>
        levelRows.filter((row) => row.term === term).map((row) => Number(row[parameter]));
      return { constant: getTerms('constant')[0], cos: getTerms('cos'), sin: getTerms('sin') };
    }),
  }));
}

function convertTables(inputDirectory: string) {
  const readTable = (name: string) =>
    parse<Row>(readFileSync(join(inputDirectory, `${name}.csv`)), { columns: true });
  const boundaries = Object.fromEntries(groupRows(readTable('starkov_boundaries'), 'boundary'));
  return {
    starkov: {
      kpToAl: getPolynomial(readTable('starkov_kp_to_al')[0], 'c'),
      poleward: convertStarkovBoundary(boundaries.poleward),
      equatorward: convertStarkovBoundary(boundaries.equatorward),
    },
    hardy: convertFluxLevels(readTable('hardy_energy_flux'), 'kp_level', ['r', 'h0', 'S1', 'S2']),
    zhangPaxton: convertFluxLevels(readTable('zhang_paxton_energy_flux'), 'kp_centre', [...'ABCD']),
  };
}

const inputDirectory = process.argv.at(2);
if (!inputDirectory) throw new Error('Expected the directory of the tables as the argument.');
writeFileSync(OUTPUT_PATH, `${JSON.stringify(convertTables(inputDirectory))}\n`);
console.log(`Wrote ${OUTPUT_PATH}`);
