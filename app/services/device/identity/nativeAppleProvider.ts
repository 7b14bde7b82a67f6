import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';

import type { AppleCredential, IdentityProvider } from './identity';

interface AppleConfig {
  appleServicesId?: string;
  appleRedirectUri?: string;
}

interface AppleResponse {
  idToken?: string | null;
  nonce?: string;
  authorizationCode: string | null;
  nameParts: (string | null | undefined)[];
}

async function requestOnIos(): Promise<AppleResponse> {
  const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    // In the other order, Apple returns no name.
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
  });
  return { idToken: identityToken, nonce, authorizationCode, nameParts: [fullName?.givenName, fullName?.familyName] };
}

async function requestOnAndroid(clientId: string, redirectUri: string): Promise<AppleResponse> {
  // Called for each request, because it generates the nonce.
  appleAuthAndroid.configure({
    clientId,
    redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
  });
  const { id_token: idToken, nonce, code, user } = await appleAuthAndroid.signIn();
  return { idToken, nonce, authorizationCode: code, nameParts: [user?.name?.firstName, user?.name?.lastName] };
}

function toCredential({ idToken, nonce, authorizationCode, nameParts }: AppleResponse): AppleCredential {
  if (!idToken || !nonce || !authorizationCode) {
    throw new Error('The response of Sign in with Apple lacks idToken, nonce or authorizationCode');
  }
  return { idToken, nonce, authorizationCode, displayName: nameParts.filter(Boolean).join(' ') };
}

function ignoreCancellation(error: Error & { code?: string }): null {
  // The Android module rejects with its constant as the message, and sets no code.
  const isCancelled = appleAuth.isSupported
    ? error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
  if (!isCancelled) {
    throw error;
  }
  return null;
}

export function createNativeAppleProvider({
  appleServicesId,
  appleRedirectUri,
}: AppleConfig): IdentityProvider<AppleCredential> | undefined {
  if (appleAuth.isSupported) {
    return { requestCredential: () => requestOnIos().then(toCredential, ignoreCancellation) };
  }
  if (appleAuthAndroid.isSupported && appleServicesId && appleRedirectUri) {
    return {
      requestCredential: () =>
        requestOnAndroid(appleServicesId, appleRedirectUri).then(toCredential, ignoreCancellation),
    };
  }
  return undefined;
}
