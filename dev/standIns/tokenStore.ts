import type {Tokens, TokenStore} from '../../src/device/Device';

export function createMemoryTokenStore(): TokenStore {
  let saved: Tokens | null = null;
  return {
    read: async () => saved,
    async save(tokens) {
      saved = tokens;
    },
    async clear() {
      saved = null;
    },
  };
}
