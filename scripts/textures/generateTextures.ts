/** Writes assets/textures. docs/data-credits.md names the inputs. */
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { PLANETS } from '@/domain/astronomy/celestialBody';

import { createDayImage, createLightsAndWaterImage } from './earthImages';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/textures');
const MILKY_WAY_WIDTH = 2048;

async function writeJpeg(
  image: Sharp,
  name: string,
  width: number,
  quality: number,
): Promise<void> {
  await image
    .removeAlpha()
    .resize(width, width / 2, { fit: 'fill' })
    .jpeg({ quality, chromaSubsampling: '4:4:4' })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.jpg`));
}

/**
 * The source has RA = 90° − 360° × x / width. The result has RA = −180° + 360° × x / width, so
 * that it is sampled like the other maps, with RA as the longitude.
 */
async function createMilkyWayImage(sourcePath: string): Promise<Sharp> {
  const mirrored = await sharp(sourcePath).removeAlpha().flop().toBuffer();
  const shift = MILKY_WAY_WIDTH / 4;
  const tiled = await sharp(mirrored).extend({ right: shift, extendWith: 'repeat' }).toBuffer();
  return sharp(tiled).extract({
    left: shift,
    top: 0,
    width: MILKY_WAY_WIDTH,
    height: MILKY_WAY_WIDTH / 2,
  });
}

async function generateTextures([dayPath, nightPath, stellariumDirectory]: string[]) {
  if (!dayPath || !nightPath || !stellariumDirectory) {
    throw new Error('Usage: generateTextures.ts BLUE_MARBLE BLACK_MARBLE STELLARIUM_TEXTURES');
  }
  const getSourcePath = (fileName: string) => path.join(stellariumDirectory, fileName);

  await writeJpeg(await createDayImage(dayPath), 'earth-day', 4096, 90);
  const lightsAndWater = await createLightsAndWaterImage(dayPath, nightPath);
  await lightsAndWater
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, 'earth-lights-water.png'));
  await writeJpeg(sharp(getSourcePath('moon_4k.jpg')), 'moon', 2048, 82);
  const milkyWay = await createMilkyWayImage(getSourcePath('milkyway.png'));
  await writeJpeg(milkyWay, 'milky-way', MILKY_WAY_WIDTH, 95);
  for (const planet of PLANETS) {
    await writeJpeg(sharp(getSourcePath(`${planet}.png`)), planet, 512, 92);
  }
}

void generateTextures(process.argv.slice(2));
