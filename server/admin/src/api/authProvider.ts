import type { AuthProvider } from 'react-admin';

import { sendRequest } from './httpClient.ts';
import { readSession, writeSession } from './session.ts';
import type { SignInResponse } from './types.ts';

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
      // The token may be revoked already or the server unreachable; the browser is signed out in either case.
      await sendRequest('POST', '/auth/logout', { token: session.token }).catch(() => undefined);
    }
  },

  async checkAuth() {
    if (!readSession()) {
      // A false `message` tells react-admin to show the sign-in page without a notification.
      throw Object.assign(new Error(), { message: false });
    }
  },

  async checkError({ status }) {
    if (status === 401 || status === 403) {
      throw new Error('ra.notification.logged_out');
    }
  },
};
