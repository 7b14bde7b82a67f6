import { STATUS_CODES } from 'node:http';

import type { NextFunction, Request, Response } from 'express';

import { isDeadlockError, isDeletedRowError } from '../database/concurrencyErrors.ts';
import { isConnectionError, isTimeoutError } from '../database/connectionErrors.ts';
import { ApiError, type Problem } from './apiError.ts';
import { ERROR_STATUSES } from './errorCodes.ts';

/** Express and its body parser mark the errors that a request causes with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isRequestError(error)) {
    return error.status === 413
      ? new ApiError('payload_too_large', 'The request body exceeds the size limit')
      : new ApiError('malformed_request', 'The request URL or JSON body cannot be parsed');
  }
  if (isDeletedRowError(error)) {
    return new ApiError('not_found', 'A concurrent request deleted a row that this request refers to');
  }
  if (isDeadlockError(error)) {
    return new ApiError('service_unavailable', 'The request deadlocked in every attempt', { cause: error });
  }
  if (isTimeoutError(error)) {
    return new ApiError('service_unavailable', 'A database query timed out', { cause: error });
  }
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'A dependency of the server is unreachable', { cause: error });
  }
  return new ApiError('internal_error', 'The server failed to handle the request', { cause: error });
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
}

/** Logs a server error, and sets the status and headers of `response`. The caller sends the body. */
export function startErrorResponse(error: unknown, request: Request, response: Response): ApiError {
  const apiError = toApiError(error);
  const status = ERROR_STATUSES[apiError.code];
  if (status >= 500) {
    request.log.error({ err: apiError.cause ?? error }, apiError.message);
  }
  if (apiError.retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(apiError.retryAfterSeconds));
  }
  response.status(status);
  return apiError;
}

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) {
    next(error);
    return;
  }

  const apiError = startErrorResponse(error, request, response);
  const { code, message, fieldErrors, rowNumber, retryAfterSeconds, duplicateStoreId } = apiError;
  const status = response.statusCode;
  const problem: Problem = {
    status,
    title: STATUS_CODES[status] ?? code,
    code,
    detail: message,
    errors: fieldErrors,
    rowNumber,
    retryAfterSeconds,
    duplicateStoreId,
  };
  response.type('application/problem+json').json(problem);
}
