/** Writes the bright stars, constellations and tiles. docs/data-credits.md names the inputs. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { STAR_LEVELS } from '@/domain/stars/tileFormat';

import { encodeBrightStarTable, separateBrightStars } from './brightStarTable';
import { readConstellations } from './constellationFigures';
import { getLevelFilePath } from './levelFileReaders';
import { encodeLevelFile } from './levelFiles';
import { readBrightStarCatalog, readHipparcosStars, readTychoStars } from './sourceCatalogs';

function writeDataFile(fileName: string, data: object): void {
  writeFileSync(path.join(__dirname, '../../assets/data', fileName), JSON.stringify(data));
}

const [catalogPath, celestialDirectory, tychoDirectory] = process.argv.slice(2);
if (!catalogPath || !celestialDirectory || !tychoDirectory) {
  throw new Error('Usage: generateStars.ts BSC_FILE D3_CELESTIAL_DATA TYCHO2_DIRECTORY');
}

const { brightStars, faintStars } = separateBrightStars(
  readBrightStarCatalog(catalogPath),
  readHipparcosStars(celestialDirectory),
  readTychoStars(tychoDirectory),
);
const constellations = readConstellations(celestialDirectory, brightStars);

writeDataFile('bright-stars.json', encodeBrightStarTable(brightStars));
writeDataFile('constellations.json', constellations);
for (const level of STAR_LEVELS.keys()) {
  writeFileSync(getLevelFilePath(level), encodeLevelFile(level, faintStars));
}
console.log(`${brightStars.length} bright stars, ${faintStars.length} stars in tiles`);
