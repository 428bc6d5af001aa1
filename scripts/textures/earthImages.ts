import sharp, { type Sharp } from 'sharp';

import { lerp } from '@/domain/math';

type Color = [red: number, green: number, blue: number];

const LIGHTS_WIDTH = 2048;
const LIGHTS_HEIGHT = LIGHTS_WIDTH / 2;

/** Black Marble draws unlit land and ice with red values up to this one. */
const UNLIT_RED_MAX = 40;
const LIGHTS_GAIN = 1.2;

const DEEP_WATER: Color = [7, 30, 72];
const BATHYMETRY_CONTRAST = 0.7;

/** In Blue Marble, lakes are almost black, and seas have far more blue than red. */
function isWaterColor([red, green, blue]: Color): boolean {
  return red + green + blue < 24 || (red < 90 && blue > 1.25 * red && blue > 0.7 * green);
}

async function mapPixels(sourcePath: string, mapColor: (color: Color) => number[]): Promise<Sharp> {
  const source = sharp(sourcePath).removeAlpha().raw();
  const { data, info } = await source.toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data.length);
  for (let offset = 0; offset < data.length; offset += 3) {
    pixels.set(mapColor([data[offset], data[offset + 1], data[offset + 2]]), offset);
  }
  return sharp(pixels, { raw: { width: info.width, height: info.height, channels: 3 } });
}

/**
 * Raises dark water to DEEP_WATER. The source's deep ocean is too dark to tell day from night, and
 * its bathymetry has a rectangular gap south of 60° S.
 */
export function createDayImage(dayPath: string): Promise<Sharp> {
  return mapPixels(dayPath, (color) =>
    isWaterColor(color)
      ? DEEP_WATER.map((min, index) => lerp(min, Math.max(min, color[index]), BATHYMETRY_CONTRAST))
      : color,
  );
}

/** Red is the brightness of city lights, green is the water fraction, and blue is 0. */
export async function createLightsAndWaterImage(
  dayPath: string,
  nightPath: string,
): Promise<Sharp> {
  const lights = await mapPixels(nightPath, ([red]) => [(red - UNLIT_RED_MAX) * LIGHTS_GAIN, 0, 0]);
  const water = await mapPixels(dayPath, (color) => [0, isWaterColor(color) ? 255 : 0, 0]);
  const input = await water
    .resize(LIGHTS_WIDTH, LIGHTS_HEIGHT, { kernel: 'mitchell' })
    .png()
    .toBuffer();
  return lights.composite([{ input, blend: 'lighten' }]).removeAlpha();
}
