import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import {
  buildCandidateCondition,
  buildRowFilterCondition,
  buildTierCondition,
  combineConditions,
  type SearchCriteria,
} from './storeConditions.ts';

/**
 * Returns the first of `levels` that has a match where `areaCondition` holds. It takes one statement, whereas ranking
 * takes several for each level without a match. The criteria of `levels` differ only in `tsquery` and `products`.
 */
export async function findFirstMatchingLevel<Level extends { criteria: SearchCriteria }>(
  database: Database,
  levels: Level[],
  areaCondition: Expression<SqlBool>,
): Promise<Level | undefined> {
  const criteria = levels[0]?.criteria;
  if (!criteria) {
    return undefined;
  }
  const texts = levels.map(({ criteria: { tsquery, products = [] } }, index) => ({ index, words: tsquery, products }));
  const isMatch = combineConditions([
    buildCandidateCondition(criteria),
    areaCondition,
    sql`stores.text_terms @@ levels.words AND has_products(stores.id, levels.products)`,
    criteria.promoted && buildTierCondition('promoted', criteria.queryTime),
    buildRowFilterCondition({ ...criteria, tsquery: undefined, products: undefined }),
  ]);
  // Without MATERIALIZED, the planner expects an early match, and reads the table instead of an index.
  const { rows } = await sql<{ index: number }>`
    SELECT index FROM jsonb_to_recordset(${JSON.stringify(texts)}) AS levels (index integer, words tsquery, products jsonb)
    WHERE (WITH matches AS MATERIALIZED (SELECT FROM stores WHERE ${isMatch}) SELECT true FROM matches LIMIT 1)
    LIMIT 1`.execute(database);
  return rows[0] && levels[rows[0].index];
}
