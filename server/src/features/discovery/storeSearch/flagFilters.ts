import { type Expression, sql, type SqlBool } from 'kysely';
import type { z } from 'zod';

import { queryBooleanSchema } from '../../../input/queryParameters.ts';
import { buildHasOfferCondition } from '../../marketplace/offers/offerActivity.ts';
import { buildOpenCondition } from '../../marketplace/stores/openCondition.ts';

/** The boolean query parameters of the store search and the map, each with its condition on a row of `stores`. */
const FLAG_FILTERS = {
  // The scalar subquery stops the planner from hashing all active offers in order to test a few stores.
  hasOffer: now => sql`(SELECT ${buildHasOfferCondition(now)})`,
  openNow: buildOpenCondition,
  halal: () => sql`stores.halal IN ('all', 'partial')`,
} satisfies Record<string, (now: Date) => Expression<SqlBool>>;

type FlagName = keyof typeof FLAG_FILTERS;

const FLAG_NAMES = Object.keys(FLAG_FILTERS) as FlagName[];

export const flagFiltersShape = Object.fromEntries(
  FLAG_NAMES.map(name => [name, queryBooleanSchema.optional()]),
) as Record<FlagName, z.ZodOptional<typeof queryBooleanSchema>>;

/** Returns the condition of each flag that is set. */
export function buildFlagConditions(flags: Partial<Record<FlagName, boolean>>, now: Date): Expression<SqlBool>[] {
  return FLAG_NAMES.filter(name => flags[name]).map(name => FLAG_FILTERS[name](now));
}
