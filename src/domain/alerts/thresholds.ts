import type { StormThreshold } from '../settings/settings';

interface ThresholdOption {
  level: StormThreshold;
  name: string;
  kp: number;
  /** Places where `getAuroraChance` first gives a fair chance at this Kp. */
  reach: string;
  frequency: string;
}

/** NOAA's G scale, which counts 900, 360, 130, 60 and 4 storm days per 11-year solar cycle. */
export const THRESHOLD_OPTIONS: readonly ThresholdOption[] = [
  {
    level: 1,
    name: 'Minor',
    kp: 5,
    reach: 'Scotland, Maine and Tasmania',
    frequency: 'About 80 days a year',
  },
  {
    level: 2,
    name: 'Moderate',
    kp: 6,
    reach: 'Ireland, Idaho and Christchurch',
    frequency: 'About 30 days a year',
  },
  {
    level: 3,
    name: 'Strong',
    kp: 7,
    reach: 'Berlin, Denver and Melbourne',
    frequency: 'About 12 days a year',
  },
  {
    level: 4,
    name: 'Severe',
    kp: 8,
    reach: 'France, Alabama and Sydney',
    frequency: 'About 5 days a year',
  },
  {
    level: 5,
    name: 'Extreme',
    kp: 9,
    reach: 'Greece, Mexico and Townsville',
    frequency: 'About 4 days in 11 years',
  },
];
