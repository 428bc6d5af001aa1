import { act, renderHook } from '@testing-library/react-native';

import { useSkyColorAnimation } from './useSkyColorAnimation';

test('a jump from day to night passes through twilight', async () => {
  // Reanimated compares frame timestamps with performance.now(), which starts at 0.
  jest.useFakeTimers({ now: 0 });
  const elevationsDeg = [];
  const recordElevation = (elevationDeg) => elevationsDeg.push(elevationDeg);
  const { rerender } = renderHook(
    (elevationDeg) => useSkyColorAnimation(elevationDeg, recordElevation),
    { initialProps: 12 },
  );
  rerender(-18);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(elevationsDeg.some((elevationDeg) => elevationDeg < 0 && elevationDeg > -6)).toBe(true);
  expect(elevationsDeg.at(-1)).toBe(-18);
});
