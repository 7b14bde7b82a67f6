import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import type { TokenStorage } from './tokenStorage';

const SESSION_SERVICE = 'com.qareeb.app.session';
const UNREVOKED_TOKENS_SERVICE = 'com.qareeb.app.unrevokedTokens';

async function readSecret(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeSecret(service: string, secret: string | null): Promise<void> {
  if (secret === null) {
    await resetGenericPassword({ service });
  } else {
    await setGenericPassword('bearer', secret, { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  }
}

export const nativeTokenStorage: TokenStorage = {
  readToken: () => readSecret(SESSION_SERVICE),
  writeToken: token => writeSecret(SESSION_SERVICE, token),
  readUnrevokedTokens: async () => JSON.parse((await readSecret(UNREVOKED_TOKENS_SERVICE)) ?? '[]'),
  writeUnrevokedTokens: tokens => writeSecret(UNREVOKED_TOKENS_SERVICE, JSON.stringify(tokens)),
};
