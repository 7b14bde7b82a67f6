import type { z } from 'zod';

import { ApiError, type FieldError } from './apiError.ts';
import { FIELD_ERROR_CODES, type FieldErrorCode } from './errorCodes.ts';

const TOO_BIG_CODES: Record<string, FieldErrorCode> = { string: 'too_long', array: 'too_many' };

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  const path = issue.path.join('.');
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { path, code: 'required' };
  }

  const declaredCode = FIELD_ERROR_CODES.find(code => code === issue.message);
  if (declaredCode) {
    return { path, code: declaredCode };
  }

  switch (issue.code) {
    case 'too_small':
      return { path, code: issue.origin === 'string' ? 'too_short' : 'too_small', limit: Number(issue.minimum) };
    case 'too_big':
      return { path, code: TOO_BIG_CODES[issue.origin] ?? 'too_large', limit: Number(issue.maximum) };
    default:
      return { path, code: 'invalid' };
  }
}

/**
 * Returns the parsed `input`, or throws `validation_failed` with an entry for each issue.
 * A schema selects a specific FieldErrorCode by using it as its error message: `z.email('email_invalid')`.
 */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return result.data;
  }

  const { issues } = result.error;
  const detail = issues.map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`).join('; ');
  throw new ApiError('validation_failed', detail, { fieldErrors: issues.map(toFieldError) });
}
