import pg from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** PostgreSQL quotes the offending value in the messages of this SQLSTATE class. */
const DATA_EXCEPTION_CLASS = '22';

/** Omits an error's other properties: drivers attach row values, recipients and request bodies to them. */
export function serializeError(error: Error & { code?: unknown }): Record<string, unknown> {
  const isDataException = error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
  const message = isDataException ? error.message.replace(/".*"/s, '[redacted]') : error.message;
  return { type: error.name, message, code: error.code, stack: error.stack?.replace(error.message, () => message) };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
