import type { AuthProvider } from 'react-admin';

import { hasErrorCode, sendRequest } from './httpClient.ts';
import { readSession, type Session, SESSION_EXPIRY_EVENT, writeSession } from './session.ts';

const REVOCATION_RETRY_MS = 5_000;

/** An unsent token waits in memory only, so that the next user of the browser cannot read it from storage. */
export async function revokeToken(token: string): Promise<void> {
  try {
    await sendRequest('POST', '/auth/logout', { token });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      setTimeout(() => revokeToken(token), REVOCATION_RETRY_MS);
    }
  }
}

export const authProvider: AuthProvider = {
  async login(session: Session) {
    writeSession(session);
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
