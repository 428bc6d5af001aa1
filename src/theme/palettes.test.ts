import { Color } from 'three';

import { defaultPalette } from './palettes';

const MIN_CONTRAST_RATIO = 4.5;

const SCREEN_SURFACES = ['background', 'surface', 'surfaceRaised'];
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'accentHighlight',
  'aurora',
  'info',
  'warning',
  'danger',
];
const DATA_COLORS = [
  'sun',
  'moon',
  'rocket',
  'kpBoundary',
  'satellite',
  'zhangPaxton',
  'cusp',
  'kpQuiet',
  'kpActive',
  'g1',
  'g2',
  'g3',
  'g4',
  'g5',
];

/** WCAG 2 relative luminance. `Color` converts sRGB to linear components. */
function getLuminance(hexColor) {
  const { r, g, b } = new Color(hexColor);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const listPairs = (texts, surfaces) =>
  texts.flatMap((text) => surfaces.map((surface) => [text, surface]));

test('the contrast formula gives the published ratio for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

test.each([
  ...listPairs(TEXT_COLORS, [...SCREEN_SURFACES, 'surfaceMuted']),
  ...listPairs(DATA_COLORS, SCREEN_SURFACES),
  ['onAccent', 'accent'],
])('%s text on %s has a contrast of at least 4.5:1', (text, surface) => {
  expect(getContrastRatio(defaultPalette[text], defaultPalette[surface])).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
