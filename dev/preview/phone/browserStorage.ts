import {del, delMany, get, keys, set, setMany} from 'idb-keyval';
import type {Storage, TokenStore} from '../../../src/device/Device';

/** On IndexedDB, since localStorage stops at about 5 MB and a large catalogue needs more. */
export const browserStorage: Storage = {
  getItem: async key => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: key => del(key),
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: names => delMany(names),
  getAllKeys: () => keys<string>(),
};

export const browserTokenStore: TokenStore = {
  read: async () => JSON.parse(localStorage.getItem('tokens') ?? 'null'),
  save: async tokens => localStorage.setItem('tokens', JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem('tokens'),
  readSignOuts: async () => JSON.parse(localStorage.getItem('signOuts') ?? '[]'),
  saveSignOuts: async signOuts => localStorage.setItem('signOuts', JSON.stringify(signOuts)),
};
