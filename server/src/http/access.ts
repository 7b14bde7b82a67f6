import { ApiError } from './apiError.ts';
import type { AuthenticatedUser } from './authentication.ts';

/** Who may call a route: anyone, a signed-in user, one with a verified e-mail address, or an administrator. */
export type Access = 'public' | 'member' | 'verified' | 'admin';

export function assertAccess(access: Access, user: AuthenticatedUser | null): void {
  if (access === 'public') {
    return;
  }
  if (!user) {
    throw new ApiError('unauthenticated', 'The Authorization header is missing');
  }
  if (access === 'verified' && !user.emailVerified) {
    throw new ApiError('email_unverified', 'The route requires emailVerified to be true');
  }
  if (access === 'admin' && user.role !== 'admin') {
    throw new ApiError('forbidden', 'The route requires the admin role');
  }
}

export function createSuspendedError(): ApiError {
  return new ApiError('account_suspended', 'The account is suspended; GET /me returns suspensionReason');
}
