import {combineReducers, configureStore, type Reducer, type Store} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';
import {onlineApi} from '../services/onlineApi';
import {cacheSlice} from './cacheSlice';
import {connectionSlice} from './connectionSlice';
import type {Copy} from './copySlice';
import {draftsSlice} from './draftsSlice';
import {outboxSlice} from './outboxSlice';
import {photosSlice} from './photosSlice';
import {unreadableSlice} from './unreadableSlice';

const reducers = {
  outbox: outboxSlice.reducer,
  drafts: draftsSlice.reducer,
  photos: photosSlice.reducer,
  unreadable: unreadableSlice.reducer,
  cache: cacheSlice.reducer,
  connection: connectionSlice.reducer,
  online: onlineApi.reducer,
};

export type State = {copy: Copy} & {
  [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]>;
};

export type AppStore = Store<State>;

/** Each person has a store of their own in each company. */
export function createStore(copy: Reducer<Copy>, http: AxiosInstance): AppStore {
  return configureStore({
    reducer: combineReducers({copy, ...reducers}),
    middleware: usual =>
      usual({
        thunk: {extraArgument: {http}},
        // Both checks would walk the whole copy after every scan.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(onlineApi.middleware),
  });
}
