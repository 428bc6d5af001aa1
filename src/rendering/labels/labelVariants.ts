import type { ColorName } from '@/theme/palettes';

interface LabelStyle {
  font: 'system' | 'display';
  fontSize: number;
  letterSpacing: number;
  color: ColorName;
  hasBackground?: boolean;
}

export type LabelVariant =
  'pin' | 'body' | 'orbit' | 'star' | 'satellite' | 'rocket' | 'constellation' | 'compassPoint';

export const LABEL_STYLES: Record<LabelVariant, LabelStyle> = {
  pin: {
    font: 'system',
    fontSize: 12,
    letterSpacing: 0,
    color: 'textPrimary',
    hasBackground: true,
  },
  body: { font: 'system', fontSize: 12, letterSpacing: 0, color: 'accentHighlight' },
  orbit: { font: 'system', fontSize: 10, letterSpacing: 0, color: 'accent', hasBackground: true },
  star: { font: 'system', fontSize: 11, letterSpacing: 0, color: 'moon' },
  satellite: { font: 'system', fontSize: 10, letterSpacing: 0, color: 'info', hasBackground: true },
  rocket: { font: 'system', fontSize: 10, letterSpacing: 0, color: 'rocket', hasBackground: true },
  constellation: { font: 'display', fontSize: 12, letterSpacing: 2, color: 'accent' },
  compassPoint: { font: 'display', fontSize: 16, letterSpacing: 1, color: 'accent' },
};

const NARROW_CHARACTER = /[ .,'’:Ifijlrtí]/;
/** Includes the CJK scripts and emoji. */
const WIDE_CHARACTER = /[MWmwÆæ…\u2e80-\uffff]/;
const PADDING = 2;
const BACKGROUND_PADDING = 7;
const LINE_HEIGHT_EM = 1.75;

function estimateCharacterWidthEm(character: string, font: LabelStyle['font']): number {
  if (WIDE_CHARACTER.test(character)) return 1;
  if (font === 'display') return 0.72;
  if (NARROW_CHARACTER.test(character)) return 0.36;
  return character === character.toLowerCase() ? 0.62 : 0.72;
}

/** A slight overestimate in points: native text cannot be measured within a frame. */
export function estimateLabelSize(text: string, variant: LabelVariant, fontScale: number) {
  const { font, fontSize, letterSpacing, hasBackground } = LABEL_STYLES[variant];
  const emSize = fontSize * fontScale;
  let width = 2 * (hasBackground ? BACKGROUND_PADDING : PADDING);
  for (const character of text) {
    width += estimateCharacterWidthEm(character, font) * emSize + letterSpacing;
  }
  return { width: Math.ceil(width), height: Math.ceil(emSize * LINE_HEIGHT_EM) };
}
