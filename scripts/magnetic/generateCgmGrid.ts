/** Usage: npx tsx scripts/magnetic/generateCgmGrid.ts scripts/magnetic/igrf14.csv */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { convertToUnitVector, subtractVectors } from '@/domain/geo/vector';
import { CGM_GRID, type CgmGridEpoch } from '@/domain/magnetic/cgmGrid';
import { computeDipoleAxes, convertFromDipoleFrame } from '@/domain/magnetic/dipole';

import { traceFieldLine } from './fieldLine';
import { getDipoleCoefficients, parseIgrfTable, type FieldModel } from './igrf';

const OUTPUT_PATH = join(__dirname, '../../assets/data/cgm-grid.json');

function computeGridEpoch(model: FieldModel): CgmGridEpoch {
  const dipole = getDipoleCoefficients(model);
  const axes = computeDipoleAxes(dipole);
  const offsets: number[] = [];
  for (const sign of [1, -1]) {
    for (let row = 0; row < CGM_GRID.rowCount; row++) {
      for (let column = 0; column < CGM_GRID.columnCount; column++) {
        const node = {
          cgmLat: sign * (CGM_GRID.minLat + row * CGM_GRID.latStep),
          cgmLon: column * CGM_GRID.lonStep,
        };
        const offset = subtractVectors(
          convertToUnitVector(traceFieldLine(model, node)),
          convertFromDipoleFrame(node, axes),
        );
        offsets.push(...offset.map((value) => Math.round(value * CGM_GRID.offsetScale)));
      }
    }
  }
  return { dipole, offsets };
}

const inputPath = process.argv.at(2);
if (!inputPath) throw new Error('Expected the path of the IGRF coefficient table as the argument.');
const models = parseIgrfTable(readFileSync(inputPath, 'utf8'));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(models.map(computeGridEpoch))}\n`);
console.log(`Wrote ${models.length} epochs to ${OUTPUT_PATH}`);
