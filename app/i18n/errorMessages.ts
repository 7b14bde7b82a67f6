import { ApiError } from '../services/api/apiError';
import type { Schemas } from '../services/api/apiTypes';
import { i18n } from './i18n';

// The second key of each lookup serves a code that a newer server sends.

export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'internal_error';
  return i18n.t([`errors.${code}`, 'errors.internal_error']);
}

export function getFieldErrorMessage({ code, limit }: Omit<Schemas['FieldError'], 'path'>): string {
  return i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid'], { count: limit });
}
