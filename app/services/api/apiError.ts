import type { Schemas } from './apiTypes';

/** The server's problem codes, the two failures in which no response arrives, and an unsupported response. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network_failure' | 'timeout' | 'app_outdated';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fieldErrors: Schemas['FieldError'][];

  constructor(code: ApiErrorCode, detail: string, fieldErrors: Schemas['FieldError'][] = []) {
    super(detail);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_failure') || hasErrorCode(error, 'timeout');
}
