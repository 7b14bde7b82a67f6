import pg from 'pg';

const LOCK_NOT_AVAILABLE = '55P03';
const QUERY_CANCELED = '57014';

const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
]);

/** SQLSTATE classes 08 (connection exception), 53 (insufficient resources) and 57P (shutdown or start-up). */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P)/;

/** pg raises these without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    SOCKET_ERROR_CODES.has(code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}

/** Whether `lock_timeout`, `statement_timeout` or pg's `query_timeout` ended a query. */
export function isTimeoutError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.code === LOCK_NOT_AVAILABLE || error.code === QUERY_CANCELED;
  }
  return error instanceof Error && error.message === 'Query read timeout';
}
