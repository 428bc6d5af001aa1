import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { FreeArea, ScreenRect } from './screenSpace';

/** The view that spans the area, or the controls that fill one of its corners. */
type RegionName = 'bounds' | 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight';

/** `freeArea` is null until the "bounds" view, a sibling of the canvas, has been laid out. */
export function useFreeArea() {
  const [regions, setRegions] = useState<Partial<Record<RegionName, ScreenRect>>>({});

  const freeArea = useMemo((): FreeArea | null => {
    const { bounds, ...corners } = regions;
    // A hidden tab can report an empty layout.
    if (!bounds?.width) return null;
    const obstacles = Object.entries(corners).map(([name, { width, height }]) => ({
      x: bounds.x + (name.endsWith('Right') ? bounds.width - width : 0),
      y: bounds.y + (name.startsWith('bottom') ? bounds.height - height : 0),
      width,
      height,
    }));
    return { bounds, obstacles };
  }, [regions]);

  const createLayoutHandler =
    (name: RegionName) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setRegions((previous) => ({ ...previous, [name]: layout }));

  return { freeArea, createLayoutHandler };
}
