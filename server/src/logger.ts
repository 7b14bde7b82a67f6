import { format as formatValues } from 'node:util';

import pg from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** PostgreSQL quotes the offending value in the messages of this SQLSTATE class. */
const DATA_EXCEPTION_CLASS = '22';

/** Omits an error's other properties: drivers attach row values, recipients and request bodies to them. */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  const isDataException = error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
  const message = isDataException ? error.message.replace(/".*"/s, '[redacted]') : error.message;
  return {
    type: error.name,
    message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, () => message),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** graphile-worker and Express write some failures to the console as plain text, whatever logger they are given. */
export function redirectConsoleErrors(logger: Logger, target: Console = console): void {
  target.warn = (...values) => logger.warn(formatValues(...values));
  target.error = (...values) => logger.error(formatValues(...values));
}
