import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';

import { createNativeAppleProvider } from './nativeAppleProvider';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { performRequest: jest.fn(), Error: { CANCELED: '1001' }, Operation: {}, Scope: {} },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: {},
    Scope: {},
  },
}));

const CONFIG = { appleServicesId: 'com.qareeb.web', appleRedirectUri: 'https://example.com/apple' };
const EXPECTED_CREDENTIAL = { idToken: 'token', nonce: 'nonce', authorizationCode: 'code', displayName: 'Reem Ahmad' };

function requestCredential() {
  return createNativeAppleProvider(CONFIG).requestCredential();
}

describe('createNativeAppleProvider on iOS', () => {
  beforeEach(() => {
    appleAuth.isSupported = true;
    appleAuthAndroid.isSupported = false;
  });

  it('resolves to the credential with the full name', async () => {
    const fullName = { givenName: 'Reem', familyName: 'Ahmad' };
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      nonce: 'nonce',
      authorizationCode: 'code',
      fullName,
    });

    expect(await requestCredential()).toEqual(EXPECTED_CREDENTIAL);
  });

  it('resolves to null after a cancellation', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });

    expect(await requestCredential()).toBeNull();
  });

  it('rejects after any other failure', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1004' });

    await expect(requestCredential()).rejects.toEqual({ code: '1004' });
  });
});

describe('createNativeAppleProvider on Android', () => {
  beforeEach(() => {
    appleAuth.isSupported = false;
    appleAuthAndroid.isSupported = true;
  });

  it('returns no provider without a Services ID', () => {
    expect(createNativeAppleProvider({})).toBeUndefined();
  });

  it('resolves to the credential with the full name', async () => {
    const user = { name: { firstName: 'Reem', lastName: 'Ahmad' } };
    appleAuthAndroid.signIn.mockResolvedValue({ id_token: 'token', nonce: 'nonce', code: 'code', user });

    expect(await requestCredential()).toEqual(EXPECTED_CREDENTIAL);
  });

  it('resolves to null after a cancellation', async () => {
    appleAuthAndroid.signIn.mockRejectedValue({ code: 'EUNSPECIFIED', message: 'E_SIGNIN_CANCELLED_ERROR' });

    expect(await requestCredential()).toBeNull();
  });
});
