import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SignOut, TokenStore, Tokens} from './Device';

const TOKENS = 'com.draybook.app.tokens';
const SIGN_OUTS = 'com.draybook.app.signOuts';

async function readSecret<Secret>(service: string): Promise<Secret | null> {
  const entry = await getGenericPassword({service});
  return entry ? (JSON.parse(entry.password) as Secret) : null;
}

async function saveSecret(service: string, secret: object): Promise<void> {
  await setGenericPassword('tokens', JSON.stringify(secret), {
    service,
    // A driver's phone sends its position while it is locked, so neither platform may prompt.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export const tokenStore: TokenStore = {
  read: () => readSecret<Tokens>(TOKENS),
  save: tokens => saveSecret(TOKENS, tokens),
  async clear(): Promise<void> {
    await resetGenericPassword({service: TOKENS});
  },
  readSignOuts: async () => (await readSecret<SignOut[]>(SIGN_OUTS)) ?? [],
  saveSignOuts: signOuts => saveSecret(SIGN_OUTS, signOuts),
};
