import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import type { TokenStorage } from './tokenStorage';

const KEYCHAIN_SERVICE = 'com.qareeb.app.session';

export const nativeTokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    if (token === null) {
      await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    } else {
      await setGenericPassword('bearer', token, {
        service: KEYCHAIN_SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    }
  },
};
