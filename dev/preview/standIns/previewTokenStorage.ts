import type { TokenStorage } from '../../../app/services/device/tokenStorage/tokenStorage';

const STORAGE_KEY = 'keychain.token';

export const previewTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(STORAGE_KEY),
  writeToken: async token =>
    token === null ? localStorage.removeItem(STORAGE_KEY) : localStorage.setItem(STORAGE_KEY, token),
};
