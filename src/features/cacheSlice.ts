import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState: Record<string, unknown> = {};

/** The server's last answers by key, to show when there is no signal. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    kept: (cache, {payload}: PayloadAction<Record<string, unknown>>) => ({...cache, ...payload}),
  },
});
