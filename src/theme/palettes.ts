/** Every color is "#RRGGBB", which three.js, SVG and `addOpacity` all accept. */
export const defaultPalette = {
  background: '#030816',
  surface: '#071225',
  surfaceRaised: '#0B1630',
  /** Tracks, empty cells and inputs on a card. */
  surfaceMuted: '#1C2742',
  border: '#212C47',

  accent: '#D9A84E',
  accentHighlight: '#FFF6D6',
  onAccent: '#030816',

  textPrimary: '#F8F4EA',
  textSecondary: '#A8AFBF',

  aurora: '#4ADE9B',
  info: '#78C8FF',
  warning: '#F2D45C',
  danger: '#FF7B7F',

  sun: '#FFC857',
  moon: '#E4E8F2',
  rocket: '#FF9A5C',

  /** The sky on a chart or dial, for each phase of twilight. */
  phaseDay: '#2F619C',
  phaseCivil: '#264A82',
  phaseNautical: '#1A3264',
  phaseAstronomical: '#112046',
  phaseNight: '#070E26',

  kpBoundary: '#4ADE9B',
  satellite: '#78C8FF',
  zhangPaxton: '#B08CFF',
  cusp: '#FF5A5F',

  kpQuiet: '#3A9C86',
  kpActive: '#4ADE9B',
  g1: '#F2D45C',
  g2: '#F59E42',
  g3: '#F9703E',
  g4: '#EF4444',
  g5: '#E040A0',
};

export type Palette = typeof defaultPalette;
export type ColorName = keyof Palette;

/** Dim reds, which preserve the eye's dark adaptation. Brightness takes over the role of hue. */
export const nightVisionPalette: Palette = {
  background: '#050000',
  surface: '#0B0101',
  surfaceRaised: '#140202',
  surfaceMuted: '#2A0505',
  border: '#3A0808',

  accent: '#D92A1E',
  accentHighlight: '#FF3B2E',
  onAccent: '#050000',

  textPrimary: '#F03428',
  textSecondary: '#C2281E',

  aurora: '#E62E22',
  info: '#C2281E',
  warning: '#E62E22',
  danger: '#FF3B2E',

  sun: '#F03428',
  moon: '#C2281E',
  rocket: '#F03428',

  phaseDay: '#470A07',
  phaseCivil: '#370705',
  phaseNautical: '#280504',
  phaseAstronomical: '#190302',
  phaseNight: '#080000',

  kpBoundary: '#F03428',
  satellite: '#C2281E',
  zhangPaxton: '#991E16',
  cusp: '#FF3B2E',

  kpQuiet: '#80170F',
  kpActive: '#9E1D14',
  g1: '#BD2419',
  g2: '#D1281C',
  g3: '#E02C20',
  g4: '#F03428',
  g5: '#FF3B2E',
};
