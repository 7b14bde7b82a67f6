import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { GoogleCredential, IdentityProvider } from './identity';

interface GoogleConfig {
  googleWebClientId?: string;
  googleIosClientId?: string;
}

export function createNativeGoogleProvider({
  googleWebClientId,
  googleIosClientId,
}: GoogleConfig): IdentityProvider<GoogleCredential> | undefined {
  if (!googleWebClientId || (Platform.OS === 'ios' && !googleIosClientId)) {
    return undefined;
  }
  GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });

  return {
    async requestCredential() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }

      // Google's own session would let the next person on this phone skip the account chooser.
      await GoogleSignin.signOut();
      const { idToken } = response.data;
      if (!idToken) {
        throw new Error('Google returned no idToken; GOOGLE_WEB_CLIENT_ID must name a client of type Web');
      }
      return { idToken };
    },
  };
}
