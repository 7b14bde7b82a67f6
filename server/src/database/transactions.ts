import type { Database, DatabaseTransaction } from './connection.ts';

/** Joins the transaction that `database` already is, or starts one. */
export function runInTransaction<Result>(
  database: Database,
  runQueries: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction
    ? runQueries(database as DatabaseTransaction)
    : database.transaction().execute(runQueries);
}
