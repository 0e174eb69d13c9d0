import type {SignOut, Tokens, TokenStore} from '../../src/device/Device';

export function createMemoryTokenStore(): TokenStore {
  let saved: Tokens | null = null;
  let signOuts: SignOut[] = [];
  return {
    read: async () => saved,
    async save(tokens) {
      saved = tokens;
    },
    async clear() {
      saved = null;
    },
    readSignOuts: async () => signOuts,
    async saveSignOuts(waiting) {
      signOuts = waiting;
    },
  };
}
