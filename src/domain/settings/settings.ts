import { z } from 'zod';

import { MIN_EPOCH_YEAR } from '../aurora/ovalModel';

/** A layer that is absent from the stored settings takes its default. */
const layersSchema = z.object({
  kpBoundary: z.boolean().default(true),
  satellite: z.boolean().default(false),
  zhangPaxton: z.boolean().default(false),
  cusp: z.boolean().default(true),
  cityLights: z.boolean().default(true),
  skyColor: z.boolean().default(true),
  stars: z.boolean().default(true),
  constellations: z.boolean().default(true),
  satellites: z.boolean().default(true),
  rockets: z.boolean().default(false),
});
export type Layers = z.infer<typeof layersSchema>;
export type LayerId = keyof Layers;

export const settingsSchema = z.object({
  alertsEnabled: z.boolean(),
  stormThreshold: z.literal([1, 2, 3, 4, 5]),
  units: z.enum(['metric', 'imperial']),
  clock: z.enum(['12h', '24h']),
  nightVision: z.boolean(),
  layers: layersSchema,
  /** Null follows the current year. */
  epochYear: z.int().min(MIN_EPOCH_YEAR).nullable(),
  /** Null selects the device's location as the observer. */
  selectedStationId: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type StormThreshold = Settings['stormThreshold'];
export type Units = Settings['units'];
export type ClockFormat = Settings['clock'];
export type LocaleSettings = Pick<Settings, 'units' | 'clock'>;

export const DEFAULT_SETTINGS: Settings = {
  alertsEnabled: false,
  stormThreshold: 1,
  units: 'metric',
  clock: '24h',
  nightVision: false,
  layers: layersSchema.parse({}),
  epochYear: null,
  selectedStationId: null,
};
