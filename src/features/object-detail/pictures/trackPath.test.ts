import fc from 'fast-check';

import { createTrackPath } from './trackPath';

test('a segment from longitude 179 to −179 crosses 180', () => {
  const track = [
    { lat: 10, lon: 179 },
    { lat: 12, lon: -179 },
  ];
  expect(createTrackPath(track)).toBe('M179.0,-10.0 L181.0,-12.0 M-181.0,-10.0 L-179.0,-12.0');
});

test('no line spans more than half of the map', () => {
  const anyPosition = fc.record({ lat: fc.constant(0), lon: fc.integer({ min: -180, max: 180 }) });
  fc.assert(
    fc.property(fc.array(anyPosition, { minLength: 2 }), (track) => {
      const commands = createTrackPath(track).split(' ');
      const longitudes = commands.map((command) => parseFloat(command.slice(1)));
      const spans = commands.map((command, index) =>
        command.startsWith('L') ? Math.abs(longitudes[index] - longitudes[index - 1]) : 0,
      );
      expect(Math.max(...spans)).toBeLessThanOrEqual(180);
    }),
  );
});
