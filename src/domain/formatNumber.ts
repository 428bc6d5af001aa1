/** Formats `value` with thousands separators and a typographic minus, never as "−0". */
export function formatNumber(value: number, fractionDigits = 0): string {
  const digits = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  return sign + digits.replace(/^\d+/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, ','));
}
