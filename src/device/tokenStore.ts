import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStore, Tokens} from './Device';

const service = 'com.draybook.app.tokens';

export const tokenStore: TokenStore = {
  async read(): Promise<Tokens | null> {
    const entry = await getGenericPassword({service});
    return entry ? (JSON.parse(entry.password) as Tokens) : null;
  },

  async save(tokens: Tokens): Promise<void> {
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // A driver's phone sends its position while it is locked, so neither platform may prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear(): Promise<void> {
    await resetGenericPassword({service});
  },
};
