import { type Expression, type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

export const isFavoriteSchema = z.boolean().meta({ description: 'The caller has saved it. False for a visitor.' });

export function buildIsFavorite(userId: string | null, storeId: Expression<string>): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM favorites WHERE store_id = ${storeId} AND user_id = ${userId})`;
}
