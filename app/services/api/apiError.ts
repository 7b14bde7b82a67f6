import type { Schemas } from './apiTypes';

type ClientErrorCode = 'network_failure' | 'timeout' | 'app_outdated' | 'outcome_unknown' | 'earlier_password_possible';

export type ApiErrorCode = Schemas['ErrorCode'] | ClientErrorCode;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fieldErrors: Schemas['FieldError'][];
  readonly retryAfterSeconds?: number;

  constructor(
    code: ApiErrorCode,
    detail: string,
    fieldErrors: Schemas['FieldError'][] = [],
    retryAfterSeconds?: number,
  ) {
    super(detail);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** A write that would publish a copy of the store `duplicateStoreId`. */
export class DuplicateStoreError extends ApiError {
  readonly duplicateStoreId: string;

  constructor(duplicateStoreId: string) {
    super('store_duplicate', `The write would duplicate store ${duplicateStoreId}`);
    this.duplicateStoreId = duplicateStoreId;
  }
}

/** A write that never left the device, and so changed nothing. */
export class UnsentWriteError extends ApiError {
  constructor() {
    super('network_failure', 'The write was not sent, because the server is unreachable');
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_failure') || hasErrorCode(error, 'timeout');
}

/** A gateway or the server can fail after the commit, so a 5xx response is no refusal. */
const UNKNOWN_OUTCOME_CODES: ApiErrorCode[] = ['network_failure', 'timeout', 'service_unavailable', 'internal_error'];

/** Whether the write that failed with `error` may have been applied. */
export function isOutcomeUnknown(error: unknown): boolean {
  return !(error instanceof UnsentWriteError) && UNKNOWN_OUTCOME_CODES.some(code => hasErrorCode(error, code));
}

/** Awaits `request`, and treats its rejection with `code` as a success. */
export async function ignoreErrorCode(request: Promise<unknown>, code: ApiErrorCode): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, code)) {
      throw error;
    }
  }
}
