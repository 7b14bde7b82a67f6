import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createNativeGoogleProvider } from './nativeGoogleProvider';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
}));

function requestCredential(response) {
  GoogleSignin.signIn.mockResolvedValue(response);
  return createNativeGoogleProvider({ googleWebClientId: 'web', googleIosClientId: 'ios' }).requestCredential();
}

describe('createNativeGoogleProvider', () => {
  it.each([{ googleIosClientId: 'ios' }, { googleWebClientId: 'web' }])(
    'returns no provider on iOS with only %j',
    config => {
      expect(createNativeGoogleProvider(config)).toBeUndefined();
    },
  );

  it('resolves to the ID token', async () => {
    expect(await requestCredential({ type: 'success', data: { idToken: 'token-1' } })).toEqual({ idToken: 'token-1' });
  });

  it("ends Google's own session", async () => {
    await requestCredential({ type: 'success', data: { idToken: 'token-1' } });

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('resolves to null after a cancellation', async () => {
    expect(await requestCredential({ type: 'cancelled', data: null })).toBeNull();
  });

  it('rejects a response without an ID token', async () => {
    await expect(requestCredential({ type: 'success', data: { idToken: null } })).rejects.toThrow(
      'GOOGLE_WEB_CLIENT_ID',
    );
  });
});
