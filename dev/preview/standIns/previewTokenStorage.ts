import type { TokenStorage } from '../../../app/services/device/tokenStorage/tokenStorage';

const STORAGE_KEY = 'keychain.token';
const UNREVOKED_TOKENS_KEY = 'keychain.unrevokedTokens';

export const previewTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(STORAGE_KEY),
  writeToken: async token =>
    token === null ? localStorage.removeItem(STORAGE_KEY) : localStorage.setItem(STORAGE_KEY, token),
  readUnrevokedTokens: async () => JSON.parse(localStorage.getItem(UNREVOKED_TOKENS_KEY) ?? '[]'),
  writeUnrevokedTokens: async tokens => localStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens)),
};
