import { type ComponentType, createContext, use } from 'react';

import type { GeoPosition } from '@/domain/geo/position';
import type { CalendarDate } from '@/domain/time/calendar';

export interface MapPickerProps {
  position: GeoPosition | null;
  onPick: (position: GeoPosition) => void;
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  date: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onPick: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Components that exist only on a phone. An entry point passes them to `App`. */
export interface NativeViews {
  DatePicker: ComponentType<DatePickerProps>;
  /** Null when the build has no map. */
  MapPicker: ComponentType<MapPickerProps> | null;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const nativeViews = use(NativeViewsContext);
  if (!nativeViews) throw new Error('useNativeViews was called outside NativeViewsContext');
  return nativeViews;
}
