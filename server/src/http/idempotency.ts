import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import type { Database } from '../database/connection.ts';
import { computeSha256 } from '../hashing.ts';

export const idempotencyKeySchema = z.string().min(1).max(255).optional();

export const creationHeadersSchema = z.object({
  'idempotency-key': idempotencyKeySchema.meta({
    description: 'A request that repeats the key applies its body to the entity that the first one created.',
  }),
});

/** A version 8 UUID, which is the version for application-defined content. */
function deriveUuid(text: string): string {
  return computeSha256(text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

interface Creation<Result> {
  tableName: 'stores' | 'items' | 'offers';
  /** The id of the owner or parent, within which `idempotencyKey` is unique. */
  scopeId: string;
  idempotencyKey: string | undefined;
  createEntity: (id: string) => Promise<Result>;
  updateEntity: (id: string) => Promise<Result>;
}

/** The key determines the entity's id, so a retry after a lost response updates the entity and adds no second one. */
export async function createEntityOnce<Result>(
  database: Database,
  { tableName, scopeId, idempotencyKey, createEntity, updateEntity }: Creation<Result>,
): Promise<Result> {
  const id = idempotencyKey ? deriveUuid(`${scopeId} ${idempotencyKey}`) : randomUUID();
  try {
    return await createEntity(id);
  } catch (error) {
    // A retry fails on the primary key or, if the first request reached a limit, on that limit.
    const existingRow = await database.selectFrom(tableName).select('id').where('id', '=', id).executeTakeFirst();
    if (existingRow) {
      return updateEntity(id);
    }
    throw error;
  }
}
