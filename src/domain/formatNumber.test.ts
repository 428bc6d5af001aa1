import { formatNumber } from './formatNumber';

test.each([
  [1234567.4, 0, '1,234,567'],
  [-8.44, 1, '−8.4'],
  [-0.04, 1, '0.0'],
  [0.12345, 4, '0.1235'],
])('formats %d with %d fraction digits as %s', (value, fractionDigits, expected) => {
  expect(formatNumber(value, fractionDigits)).toBe(expected);
});
