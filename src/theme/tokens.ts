import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { button: 14, card: 22, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 1.5;

export const fontFamilies = {
  display: 'Cinzel_600SemiBold',
  headline: 'PlayfairDisplay_600SemiBold',
} as const;

export const typography = {
  wordmark: { fontFamily: fontFamilies.display, fontSize: 18, letterSpacing: 3 },
  figure: { fontSize: 36, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 29, fontWeight: '800', letterSpacing: -0.8 },
  /** The one answer on a screen. */
  headline: {
    fontFamily: fontFamilies.headline,
    fontSize: 22,
    lineHeight: 28,
    fontVariant: ['lining-nums'],
  },
  heading: { fontSize: 18, fontWeight: '700', letterSpacing: -0.2 },
  label: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 12, lineHeight: 17 },
  captionBold: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
  overline: { fontSize: 11, fontWeight: '800', letterSpacing: 1.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
