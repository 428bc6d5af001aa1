import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getPrimaryModel } from '@/domain/aurora/ovalModel';
import { DEFAULT_SETTINGS, type LayerId, type Settings } from '@/domain/settings/settings';

import { selectCurrentYear } from './clock';
import type { RootState } from './store';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(settings, action: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, action.payload);
    },
    toggleLayer({ layers }, action: PayloadAction<LayerId>) {
      layers[action.payload] = !layers[action.payload];
    },
  },
  selectors: {
    selectSettings: (settings) => settings,
    selectClockFormat: (settings) => settings.clock,
    selectIsNightVision: (settings) => settings.nightVision,
    selectLayers: (settings) => settings.layers,
    selectPrimaryModel: (settings) => getPrimaryModel(settings.layers),
    selectUnits: (settings) => settings.units,
  },
});

export const { updateSettings, toggleLayer } = settingsSlice.actions;
export const {
  selectSettings,
  selectClockFormat,
  selectIsNightVision,
  selectLayers,
  selectPrimaryModel,
  selectUnits,
} = settingsSlice.selectors;

/** The year whose magnetic field positions the oval. */
export function selectEpochYear(state: RootState): number {
  return state.settings.epochYear ?? selectCurrentYear(state);
}
