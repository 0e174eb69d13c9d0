import {NativeModules} from 'react-native';

// The native sides of AsyncStorage and the keychain.

const rows = new Map();
const secrets = new Map();

export const phone = {};

beforeEach(() => {
  rows.clear();
  secrets.clear();
  Object.assign(phone, {isFull: false, isLocked: false});
});

NativeModules.RNAsyncStorage = {
  getKeys: async () => [...rows.keys()],
  getValues: async (_database, keys) => keys.map(key => ({key, value: rows.get(key) ?? null})),
  removeValues: async (_database, keys) => keys.forEach(key => rows.delete(key)),
  async setValues(_database, entries) {
    if (phone.isFull) throw new Error('database or disk is full');
    for (const {key, value} of entries) rows.set(key, value);
  },
};

NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  async setGenericPasswordForOptions({service, accessible}, username, password) {
    secrets.set(service, {accessible, username, password});
    return {service};
  },
  async getGenericPasswordForOptions({service}) {
    const secret = secrets.get(service);
    if (phone.isLocked && secret?.accessible?.includes('When')) {
      throw new Error('User interaction is not allowed.');
    }
    return secret ?? false;
  },
  resetGenericPasswordForOptions: async ({service}) => secrets.delete(service),
};
