import { z } from 'zod';

import { ERROR_STATUSES, type ErrorCode, FIELD_ERROR_CODES, type FieldErrorCode } from './errorCodes.ts';

export const fieldErrorSchema = z
  .object({
    path: z.string().meta({ description: 'The dotted path of the field.', example: 'hours.mon' }),
    code: z.enum(FIELD_ERROR_CODES).meta({ id: 'FieldErrorCode' }),
    limit: z.number().optional().meta({ description: 'The bound that the value violates.' }),
  })
  .meta({ id: 'FieldError' });

export const problemSchema = z
  .object({
    status: z.int(),
    title: z.string(),
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
    rowNumber: z.int().optional().meta({ description: 'The row of an uploaded file that has the problem.' }),
    retryAfterSeconds: z.int().optional().meta({ description: 'The value of the Retry-After header.' }),
    duplicateStoreId: z.uuid().optional().meta({ description: 'For `store_duplicate`, the store that is listed.' }),
  })
  .meta({ id: 'Problem' });

export type FieldError = z.infer<typeof fieldErrorSchema>;
export type Problem = z.infer<typeof problemSchema>;

interface ApiErrorOptions {
  fieldErrors?: FieldError[];
  rowNumber?: number;
  retryAfterSeconds?: number;
  duplicateStoreId?: string;
  cause?: unknown;
}

/** An expected failure, which the error handler sends as application/problem+json. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fieldErrors?: FieldError[];
  readonly rowNumber?: number;
  readonly retryAfterSeconds?: number;
  readonly duplicateStoreId?: string;

  constructor(code: ErrorCode, detail: string, options: ApiErrorOptions = {}) {
    super(detail, { cause: options.cause });
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = options.fieldErrors;
    this.rowNumber = options.rowNumber;
    this.retryAfterSeconds = options.retryAfterSeconds;
    this.duplicateStoreId = options.duplicateStoreId;
  }
}

/** For a rule on one field that its schema cannot check. */
export function createFieldError(path: string, code: FieldErrorCode, detail: string): ApiError {
  return new ApiError('validation_failed', detail, { fieldErrors: [{ path, code }] });
}

export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError('not_found', `${entityName} ${id} does not exist or is not visible to the caller`);
}
