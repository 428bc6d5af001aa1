import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface NoticeState {
  message: string | null;
}

const initialState: NoticeState = { message: null };

/** A short message shown over any screen, such as a link that failed to open. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    showNotice: (_state, action: PayloadAction<string>) => ({ message: action.payload }),
    dismissNotice: () => initialState,
  },
  selectors: { selectNotice: (state) => state.message },
});

export const { showNotice, dismissNotice } = noticeSlice.actions;
export const { selectNotice } = noticeSlice.selectors;
