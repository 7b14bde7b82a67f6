import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Omits an error's other properties: drivers attach row values, recipients and request bodies to them. */
export function serializeError(error: Error & { code?: unknown }): Record<string, unknown> {
  return { type: error.name, message: error.message, code: error.code, stack: error.stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
