import { ApiError } from '../services/api/apiError';
import type { Schemas } from '../services/api/apiTypes';
import { i18n } from './i18n';

/** Rounds up, so that a retry after the stated time succeeds. */
function getRateLimitMessage(retryAfterSeconds: number): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  const duration =
    minuteCount < 60
      ? i18n.t('rateLimit.minute', { count: minuteCount })
      : i18n.t('rateLimit.hour', { count: Math.ceil(minuteCount / 60) });
  return i18n.t('rateLimit.message', { duration });
}

// The second key of each lookup serves a code that a newer server sends.

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError && error.code === 'rate_limited' && error.retryAfterSeconds) {
    return getRateLimitMessage(error.retryAfterSeconds);
  }
  const code = error instanceof ApiError ? error.code : 'internal_error';
  return i18n.t([`errors.${code}`, 'errors.internal_error']);
}

export function getFieldErrorMessage({ code, limit }: Omit<Schemas['FieldError'], 'path'>): string {
  return i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid'], { count: limit });
}
