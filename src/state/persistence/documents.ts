import { z } from 'zod';

import {
  kpForecastBinSchema,
  solarWindSchema,
  spaceWeatherOutlookSchema,
} from '@/domain/forecast/types';
import { satelliteTleSchema } from '@/domain/satellites/tle';
import { settingsSchema } from '@/domain/settings/settings';
import { stationSchema } from '@/domain/stations/station';

import type { RootState } from '../store';

/** Returns the elements of the array `records` that match `schema`. Throws for a non-array. */
export type RecordParser = <T>(schema: z.ZodType<T>, records: unknown) => T[];

/** A part of the state that is stored under its own key. */
export interface StoredDocument {
  key: string;
  /** What the user calls the content. */
  label: string;
  selectData: (state: RootState) => unknown;
  /** Writes the stored `data` into the draft `state`. Throws when `data` has the wrong shape. */
  restoreData: (state: RootState, data: unknown, parseRecords: RecordParser) => void;
}

export const STATIONS_KEY = 'ovalis/stations';
export const SETTINGS_KEY = 'ovalis/settings';

const fieldsSchema = z.record(z.string(), z.unknown());

export const STORED_DOCUMENTS: readonly StoredDocument[] = [
  {
    key: STATIONS_KEY,
    label: 'stations',
    selectData: (state) => state.stations.saved,
    restoreData(state, data, parseRecords) {
      const stations = parseRecords(stationSchema, data);
      state.stations.saved = stations.sort((a, b) => a.sortIndex - b.sortIndex);
    },
  },
  {
    key: SETTINGS_KEY,
    label: 'settings',
    selectData: (state) => state.settings,
    restoreData(state, data, parseRecords) {
      const fields = Object.entries(fieldsSchema.parse(data)).map(([name, value]) => ({
        [name]: value,
      }));
      Object.assign(state.settings, ...parseRecords(settingsSchema.partial(), fields));
    },
  },
  {
    key: 'ovalis/forecast',
    label: 'forecast',
    selectData: (state) => state.forecast.cache,
    restoreData(state, data, parseRecords) {
      const { bins, outlookBins, outlook, solarWind } = fieldsSchema.parse(data);
      state.forecast.cache = {
        bins: parseRecords(kpForecastBinSchema, bins),
        outlookBins: parseRecords(kpForecastBinSchema, outlookBins),
        outlook: parseRecords(spaceWeatherOutlookSchema.nullable(), [outlook]).at(0) ?? null,
        solarWind: parseRecords(solarWindSchema.nullable(), [solarWind]).at(0) ?? null,
      };
    },
  },
  {
    key: 'ovalis/satellites',
    label: 'satellite orbits',
    selectData: (state) => state.satellites.tles,
    restoreData(state, data, parseRecords) {
      state.satellites.tles = parseRecords(satelliteTleSchema, data);
    },
  },
];
