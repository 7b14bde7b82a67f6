import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext, RequestContext } from '../../../http/context.ts';
import {
  hasCounter,
  incrementCounter,
  limitFailedAttempts,
  type RateLimit,
  restartCounter,
} from '../../../http/rateLimits.ts';
import { SECONDS_PER_DAY } from '../../../localTime.ts';

export const MAX_ATTEMPT_COUNT = 5;

const RESET_ATTEMPT_LIMIT: RateLimit = {
  name: 'resetAttempts',
  maxCount: MAX_ATTEMPT_COUNT,
  windowSeconds: SECONDS_PER_DAY,
};
const WRONG_VERIFICATION_LIMIT: RateLimit = { name: 'accountWrongCodes', maxCount: 10, windowSeconds: SECONDS_PER_DAY };
const IP_WRONG_CODE_LIMIT: RateLimit = { name: 'ipWrongCodes', maxCount: 50, windowSeconds: SECONDS_PER_DAY };

type RedeemCode = () => Promise<void>;

function createExhaustedError(): ApiError {
  return new ApiError('code_exhausted', `code has had its ${MAX_ATTEMPT_COUNT} attempts; request a new one`);
}

/** `attemptCount` includes this attempt. It is counted in advance, so that concurrent attempts are limited too. */
async function runAttempt(context: RequestContext, attemptCount: number, redeemCode: RedeemCode): Promise<void> {
  if (attemptCount > MAX_ATTEMPT_COUNT) {
    throw createExhaustedError();
  }
  try {
    await limitFailedAttempts(context, IP_WRONG_CODE_LIMIT, context.clientIp, redeemCode);
  } catch (error) {
    const isWrongCode = error instanceof ApiError && error.code === 'code_invalid';
    throw isWrongCode && attemptCount === MAX_ATTEMPT_COUNT ? createExhaustedError() : error;
  }
}

/** Only the signed-in member can try a verification code, so all of its attempts share one count. */
export async function limitVerificationAttempts(context: MemberContext, redeemCode: RedeemCode): Promise<void> {
  const { database, user } = context;
  const storedCode = await database
    .updateTable('emailCodes')
    .set(eb => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where(eb => eb.and({ userId: user.id, purpose: 'verify' }))
    .returning('attemptCount')
    .executeTakeFirst();

  await runAttempt(context, storedCode?.attemptCount ?? 1, () =>
    limitFailedAttempts(context, WRONG_VERIFICATION_LIMIT, user.email, redeemCode),
  );
}

/** The key of a limit on what one client does to `email`, which therefore does not affect its owner elsewhere. */
export function buildClientEmailKey({ clientIp }: RequestContext, email: string): string {
  return `${email} ${clientIp}`;
}

export async function restartResetAttempts(context: RequestContext, email: string): Promise<void> {
  await restartCounter(context, RESET_ATTEMPT_LIMIT, buildClientEmailKey(context, email));
  await restartCounter(context, RESET_ATTEMPT_LIMIT, email);
}

/**
 * Anyone can try a reset code. An IP address that requested one has attempts of its own, which no other address can
 * use up. All others share one count, so that more addresses give no more guesses. The counters are independent of
 * the account, so that the responses do not reveal whether it exists.
 */
export async function limitResetAttempts(
  context: RequestContext,
  email: string,
  redeemCode: RedeemCode,
): Promise<void> {
  const clientKey = buildClientEmailKey(context, email);
  const isRequester = await hasCounter(context, RESET_ATTEMPT_LIMIT, clientKey);
  const attemptCount = await incrementCounter(context, RESET_ATTEMPT_LIMIT, isRequester ? clientKey : email);
  await runAttempt(context, attemptCount, redeemCode);
}
