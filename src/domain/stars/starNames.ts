import { getConstellation } from './constellations';
import type { Star } from './star';

const GREEK_LETTER_NAMES: Record<string, string> = {
  α: 'Alpha',
  β: 'Beta',
  γ: 'Gamma',
  δ: 'Delta',
  ε: 'Epsilon',
  ζ: 'Zeta',
  η: 'Eta',
  θ: 'Theta',
  ι: 'Iota',
  κ: 'Kappa',
  λ: 'Lambda',
  μ: 'Mu',
  ν: 'Nu',
  ξ: 'Xi',
  ο: 'Omicron',
  π: 'Pi',
  ρ: 'Rho',
  ς: 'Sigma',
  σ: 'Sigma',
  τ: 'Tau',
  υ: 'Upsilon',
  φ: 'Phi',
  χ: 'Chi',
  ψ: 'Psi',
  ω: 'Omega',
};
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export function spellGreekLetters(text: string): string {
  return text.replace(/[α-ω]/g, (letter) => GREEK_LETTER_NAMES[letter]);
}

function formatBayerLetter(bayer: string): string {
  return spellGreekLetters(bayer).replace(/\d/, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}

/** The best-known catalogue designation: "Alpha¹ Centauri", "61 Cygni" or "HR 4550". */
export function formatStarDesignation({ bayer, flamsteed, hr, constellation }: Star): string {
  const prefix = bayer ? formatBayerLetter(bayer) : flamsteed;
  if (prefix) return `${prefix} ${getConstellation(constellation).genitive}`;
  return hr === undefined ? 'Tycho-2 star' : `HR ${hr}`;
}

/** The proper name, or the designation of a star that has none. */
export function formatStarName(star: Star): string {
  return star.name ?? formatStarDesignation(star);
}
