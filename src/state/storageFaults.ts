import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ReadFault = 'unreadable' | 'newerVersion';

interface StorageFaultsState {
  /** By document key. A document listed here is not written. */
  readFaults: Partial<Record<string, ReadFault>>;
  failedWriteKeys: string[];
}

const initialState: StorageFaultsState = { readFaults: {}, failedWriteKeys: [] };

export const storageFaultsSlice = createSlice({
  name: 'storageFaults',
  initialState,
  reducers: {
    clearReadFault({ readFaults }, action: PayloadAction<string>) {
      delete readFaults[action.payload];
    },
    recordWriteResult(state, action: PayloadAction<{ key: string; hasFailed: boolean }>) {
      const { key, hasFailed } = action.payload;
      const otherKeys = state.failedWriteKeys.filter((failedKey) => failedKey !== key);
      state.failedWriteKeys = hasFailed ? [...otherKeys, key] : otherKeys;
    },
  },
  selectors: {
    selectReadFaults: (state) => state.readFaults,
    selectFailedWriteKeys: (state) => state.failedWriteKeys,
  },
});

export const { clearReadFault, recordWriteResult } = storageFaultsSlice.actions;
export const { selectReadFaults, selectFailedWriteKeys } = storageFaultsSlice.selectors;
