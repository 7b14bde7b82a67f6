import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/connection.ts';
import { runInTransaction } from '../database/transactions.ts';
import { computeSha256 } from '../hashing.ts';

export const idempotencyKeySchema = z.string().min(1).max(255).optional();

export const creationHeadersSchema = z.object({
  'idempotency-key': idempotencyKeySchema.meta({
    description: 'A random value. A request that repeats it applies its body to the entity that the first one created.',
  }),
});

/** Visitors share one scope, because a phone's IP address can change between a request and its retry. */
export const VISITOR_SCOPE_ID = 'visitor';

/** A version 8 UUID, which is the version for application-defined content. */
function deriveUuid(text: string): string {
  return computeSha256(text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

interface Creation<Context, Result> {
  tableName:
    'coinTransactions' | 'stores' | 'items' | 'offers' | 'newsPosts' | 'landmarks' | 'banners' | 'feedback' | 'reports';
  /** The id of the owner or parent, within which `idempotencyKey` is unique. */
  scopeId: string;
  idempotencyKey: string | undefined;
  createEntity: (transactionContext: Context, id: string) => Promise<Result>;
  updateEntity: (transactionContext: Context, id: string) => Promise<Result>;
}

/** The key determines the entity's id, so a retry after a lost response updates the entity and adds no second one. */
export function createEntityOnce<Context extends { database: Database }, Result>(
  context: Context,
  { tableName, scopeId, idempotencyKey, createEntity, updateEntity }: Creation<Context, Result>,
): Promise<Result> {
  const id = idempotencyKey ? deriveUuid(`${scopeId} ${idempotencyKey}`) : randomUUID();

  return runInTransaction(context.database, async transaction => {
    // The lock makes a concurrent request with the same key wait, and then find the row.
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(transaction);
    const existingRow = await transaction.selectFrom(tableName).select('id').where('id', '=', id).executeTakeFirst();
    const writeEntity = existingRow ? updateEntity : createEntity;
    return writeEntity({ ...context, database: transaction }, id);
  });
}
