import type { AuthProvider } from 'react-admin';

import { hasErrorCode, sendRequest } from './httpClient.ts';
import { readSession, SESSION_EXPIRY_EVENT, writeSession } from './session.ts';
import type { SignInResponse } from './types.ts';

const REVOCATION_RETRY_MS = 5_000;

/** An unsent token waits in memory only, so that the next user of the browser cannot read it from storage. */
async function revokeToken(token: string): Promise<void> {
  try {
    await sendRequest('POST', '/auth/logout', { token });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      setTimeout(() => revokeToken(token), REVOCATION_RETRY_MS);
    }
  }
}

export const authProvider: AuthProvider = {
  async login(credentials) {
    const { token, user } = await sendRequest<SignInResponse>('POST', '/auth/login', { body: credentials, token: '' });
    if (user.role !== 'admin') {
      await sendRequest('POST', '/auth/logout', { token });
      throw new Error('signIn.notAdmin');
    }
    writeSession({ token, email: user.email, displayName: user.displayName });
  },

  async logout() {
    const session = readSession();
    writeSession(null);
    if (session) {
      await revokeToken(session.token);
    }
  },

  async checkAuth() {
    if (!readSession()) {
      window.dispatchEvent(new Event(SESSION_EXPIRY_EVENT));
      // A false `message` tells react-admin to show the sign-in page without a notification.
      throw Object.assign(new Error(), { message: false });
    }
  },

  async checkError({ status }) {
    if (status === 401 || status === 403) {
      window.dispatchEvent(new Event(SESSION_EXPIRY_EVENT));
      throw new Error('ra.notification.logged_out');
    }
  },
};
