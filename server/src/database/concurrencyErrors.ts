import { NoResultError } from 'kysely';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/** A row that the request had already read, such as the caller's account, was deleted before its next statement. */
export function isDeletedRowError(error: unknown): boolean {
  return error instanceof NoResultError || (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION);
}

export function isDeadlockError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}

/**
 * A cascading delete locks rows in an order that not every other write can follow. PostgreSQL rolls one transaction
 * back, so `runWrite` must commit nothing before its last transaction that is unsafe to repeat.
 */
export async function retryOnDeadlock<Result>(runWrite: () => Promise<Result> | Result): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await runWrite();
    } catch (error) {
      if (!isDeadlockError(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
