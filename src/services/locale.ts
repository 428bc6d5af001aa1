import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '@/domain/settings/settings';
import { isKnownTimeZone } from '@/domain/time/calendar';

export interface Locale {
  /** The device's IANA time zone; "UTC" when it reports none that the app knows. */
  getTimeZone: () => string;
  getLocaleSettings: () => LocaleSettings;
}

export const deviceLocale: Locale = {
  getTimeZone() {
    const { timeZone } = getCalendars()[0];
    return timeZone !== null && isKnownTimeZone(timeZone) ? timeZone : 'UTC';
  },

  getLocaleSettings() {
    const { measurementSystem } = getLocales()[0];
    return {
      units: measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric',
      clock: getCalendars()[0].uses24hourClock === false ? '12h' : '24h',
    };
  },
};
