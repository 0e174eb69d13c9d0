import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Stored work that this app can't read. The id is its key on disk, where it stays as it is. */
export type Unreadable = {id: string; text: string};

const initialState: Unreadable[] = [];

export const unreadableSlice = createSlice({
  name: 'unreadable',
  initialState,
  reducers: {
    found: (all, {payload}: PayloadAction<Unreadable>) => [
      ...all.filter(each => each.id !== payload.id),
      payload,
    ],
    discarded: (all, {payload: id}: PayloadAction<string>) => all.filter(each => each.id !== id),
  },
});
