import { type ComponentType, createContext, use } from 'react';

import type { GeoPosition } from '@/domain/geo/position';

export interface MapPickerProps {
  position: GeoPosition | null;
  onPick: (position: GeoPosition) => void;
}

/** Components that exist only on a phone. An entry point passes them to `App`. */
export interface NativeViews {
  /** Null when the build has no map. */
  MapPicker: ComponentType<MapPickerProps> | null;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const nativeViews = use(NativeViewsContext);
  if (!nativeViews) throw new Error('useNativeViews was called outside NativeViewsContext');
  return nativeViews;
}
