import { HttpError } from 'react-admin';

import { i18nProviders, readLanguage } from '../i18n/languages.ts';
import { readSession } from './session.ts';
import type { Schemas } from './types.ts';

const JSON_TIMEOUT_MS = 15_000;
export const TRANSFER_TIMEOUT_MS = 180_000;

interface RequestOptions {
  body?: object;
  token?: string;
  idempotencyKey?: string;
  timeoutMs?: number;
}

/** `problem` is absent if the server did not answer. react-admin shows `body.errors` beside the form's fields. */
function createHttpError(status: number, problem?: Schemas['Problem']): HttpError {
  const { translate } = i18nProviders[readLanguage()];
  const code = problem?.code ?? 'service_unavailable';
  const message = translate(`errors.${code}`, {
    // Polyglot selects the plural form by `smart_count`.
    smart_count: Math.ceil((problem?.retryAfterSeconds || 1) / 60),
    rowNumber: problem?.rowNumber,
    _: translate('errors.unexpected'),
  });
  const fieldMessages = (problem?.errors ?? []).map(({ path, code, limit }) => [
    path,
    translate(`fieldErrors.${code}`, { limit, _: translate('fieldErrors.invalid') }),
  ]);
  // Without any entry in `errors`, a form counts as saved and no longer warns before its text is discarded.
  const errors = fieldMessages.length > 0 ? Object.fromEntries(fieldMessages) : { root: { serverError: message } };
  return new HttpError(message, status, { errors, code });
}

export function hasErrorCode(error: unknown, code: Schemas['ErrorCode']): boolean {
  return error instanceof HttpError && error.body.code === code;
}

/** Throws unless the response is a success. */
export async function fetchResponse(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  { body, idempotencyKey, timeoutMs, token = readSession()?.token }: RequestOptions = {},
): Promise<Response> {
  const isUpload = body instanceof FormData;
  const response = await fetch(path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      ...(!isUpload && { 'Content-Type': 'application/json' }),
    },
    body: isUpload ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs ?? (isUpload ? TRANSFER_TIMEOUT_MS : JSON_TIMEOUT_MS)),
  }).catch(() => {
    throw createHttpError(0);
  });

  if (!response.ok) {
    const isProblem = response.headers.get('Content-Type')?.startsWith('application/problem+json');
    throw createHttpError(response.status, isProblem ? await response.json() : undefined);
  }
  return response;
}

export async function sendRequest<Result = undefined>(...request: Parameters<typeof fetchResponse>): Promise<Result> {
  const response = await fetchResponse(...request);
  return response.status === 204 ? (undefined as Result) : response.json();
}

/** The messages of a failed request by field name, as a react-admin form's submit handler returns them. */
export function getFieldErrors(error: unknown): object {
  return error instanceof HttpError ? error.body.errors : {};
}
