import { parseServerUrl } from './serverUrl';

test('accepts an HTTPS URL', () => {
  expect(parseServerUrl('https://api.ovalis.example')).toBe('https://api.ovalis.example');
});

test.each(['http://api.ovalis.example', 'api.ovalis.example', undefined])('rejects %s', (value) => {
  expect(() => parseServerUrl(value)).toThrow('OVALIS_SERVER_URL must be an HTTPS URL');
});
