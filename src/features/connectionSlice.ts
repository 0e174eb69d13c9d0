import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Problem} from '../services/problems';

export type Connection = {
  /** False when the phone has no network, or the server didn't answer the last try. */
  isOnline: boolean;
  /** How many rows the running pull has brought so far. */
  rowsPulled: number;
  /** Why the last round didn't get through. */
  lastFailure: Problem | null;
};

const initialState: Connection = {isOnline: true, rowsPulled: 0, lastFailure: null};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    changed(connection, {payload}: PayloadAction<Partial<Connection>>) {
      Object.assign(connection, payload);
    },
  },
});

const needSomeone: Problem['code'][] = [
  'appTooOld',
  'serverTooOld',
  'readOnly',
  'notSaved',
  'unexpected',
];

/** What keeps this phone from syncing, if better signal won't help. */
export function selectSyncBlock({connection}: {connection: Connection}): Problem | null {
  const {lastFailure} = connection;
  return lastFailure && needSomeone.includes(lastFailure.code) ? lastFailure : null;
}
