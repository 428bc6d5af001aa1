/** Usage: npx tsx scripts/icons/generateIcons.ts. Draws assets/icons from the logo. */
import path from 'node:path';
import sharp from 'sharp';

import { createLogoElements, LOGO_VIEW_BOX_SIZE } from '@/theme/logo';
import { defaultPalette } from '@/theme/palettes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/icons');

const colorLogo = createLogoElements({
  globeColor: defaultPalette.accent,
  ovalColor: defaultPalette.aurora,
});
const ovalGlow = createLogoElements({ globeColor: 'none', ovalColor: defaultPalette.aurora });
const glowingLogo = `
  <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="2"/></filter>
  <g filter="url(#blur)">${ovalGlow}</g>${colorLogo}`;
const whiteLogo = createLogoElements({ globeColor: '#FFFFFF', ovalColor: '#FFFFFF' });
const backdrop = `
  <radialGradient id="sky" cx="24" cy="12" r="52" gradientUnits="userSpaceOnUse">
    <stop stop-color="#10284A"/><stop offset="1" stop-color="${defaultPalette.background}"/>
  </radialGradient>
  <rect x="-50" y="-50" width="150" height="150" fill="url(#sky)"/>`;

/** `margin` is in logo units. Android masks an adaptive icon to its central 61%. */
const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, margin: 8, elements: backdrop + glowingLogo },
  { fileName: 'adaptive-icon.png', sizePx: 1024, margin: 20, elements: glowingLogo },
  { fileName: 'monochrome-icon.png', sizePx: 1024, margin: 20, elements: whiteLogo },
  { fileName: 'splash-icon.png', sizePx: 1024, margin: 10, elements: glowingLogo },
  { fileName: 'notification-icon.png', sizePx: 96, margin: 0, elements: whiteLogo },
];

async function generateIcons(): Promise<void> {
  for (const { fileName, sizePx, margin, elements } of ICONS) {
    const extent = LOGO_VIEW_BOX_SIZE + 2 * margin;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${-margin} ${-margin} ${extent} ${extent}">${elements}</svg>`;
    await sharp(Buffer.from(svg)).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void generateIcons();
