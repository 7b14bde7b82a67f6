import { type Expression, type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { RequestContext } from '../../../http/context.ts';

export const isFavoriteSchema = z.boolean().meta({ description: 'The caller has saved it. False for a visitor.' });

export function buildIsFavorite(user: RequestContext['user'], storeId: Expression<string>): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM favorites WHERE store_id = ${storeId} AND user_id = ${user?.id ?? null})`;
}
