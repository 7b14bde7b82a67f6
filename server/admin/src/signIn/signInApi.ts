import { revokeToken } from '../api/authProvider.ts';
import { sendRequest } from '../api/httpClient.ts';
import type { Session } from '../api/session.ts';
import type { Schemas, SignInResponse } from '../api/types.ts';

type Challenge = Schemas['SecondFactorChallenge'];

/** Its session stays in memory until the challenge is met. */
export interface PendingSignIn extends Challenge {
  session: Session;
}

export async function startSignIn(credentials: object): Promise<PendingSignIn> {
  const { token, user } = await sendRequest<SignInResponse>('POST', '/auth/login', { body: credentials, token: '' });
  try {
    if (user.role !== 'admin') {
      throw new Error('signIn.notAdmin');
    }
    const challenge = await sendRequest<Challenge>('POST', '/auth/second-factor/challenge', { token });
    return { ...challenge, session: { token, email: user.email } };
  } catch (error) {
    await revokeToken(token);
    throw error;
  }
}
