import { nativeTokenStorage } from './nativeTokenStorage';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) => entries.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

describe('nativeTokenStorage', () => {
  it('reads the token that was written', async () => {
    await nativeTokenStorage.writeToken('token-1');

    expect(await nativeTokenStorage.readToken()).toBe('token-1');
  });

  it('retains the unrevoked tokens when the current token is deleted', async () => {
    await nativeTokenStorage.writeUnrevokedTokens(['token-1']);

    await nativeTokenStorage.writeToken(null);

    expect(await nativeTokenStorage.readUnrevokedTokens()).toEqual(['token-1']);
  });

  it('reads null after the token is deleted', async () => {
    await nativeTokenStorage.writeToken('token-1');

    await nativeTokenStorage.writeToken(null);

    expect(await nativeTokenStorage.readToken()).toBeNull();
  });
});
