import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState: Record<string, unknown> = {};

/** Unfinished work by key, such as a count. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    saved(drafts, {payload}: PayloadAction<{key: string; value: unknown}>) {
      drafts[payload.key] = payload.value;
    },
    cleared(drafts, {payload: key}: PayloadAction<string>) {
      delete drafts[key];
    },
  },
});
