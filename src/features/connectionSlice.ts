import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Connection = {
  /** False when the phone has no network, or the server didn't answer the last try. */
  isOnline: boolean;
  /** How many rows the running pull has brought so far. */
  rowsPulled: number;
};

const initialState: Connection = {isOnline: true, rowsPulled: 0};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    changed(connection, {payload}: PayloadAction<Partial<Connection>>) {
      Object.assign(connection, payload);
    },
  },
});
