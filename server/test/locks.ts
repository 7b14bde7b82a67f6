import { onTestFinished, vi } from 'vitest';

import { database, dependencies } from './testServer.ts';

/** Starts a transaction that the test commits. It is rolled back if the test ends first. */
export async function startTransaction() {
  const transaction = await database.startTransaction().execute();
  onTestFinished(async () => {
    if (!transaction.isCommitted) {
      await transaction.rollback().execute();
    }
  });
  return transaction;
}

async function hasBlockedQuery() {
  const { rowCount } = await dependencies.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

export function waitForBlockedQuery() {
  return vi.waitUntil(hasBlockedQuery, { timeout: 30_000, interval: 5 });
}
