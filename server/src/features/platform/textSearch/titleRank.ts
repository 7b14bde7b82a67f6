import { type RawBuilder, sql } from 'kysely';

import { isWordTerm } from './analyzer/documents.ts';
import { listQueryTerms, matchAnyTerm, type Tsquery } from './tsquery.ts';

/** Exceeds the length of any title. */
const PENALTY_UNIT = 1000;

function buildMissPenalty(weights: string, tsquery: Tsquery, penalty: number): RawBuilder<number> {
  const hasMatch = sql`ts_filter(items.text_terms, ${sql.lit(weights)}) @@ ${tsquery}::tsquery`;
  return sql`CASE WHEN ${hasMatch} THEN 0 ELSE ${sql.lit(penalty * PENALTY_UNIT)} END`;
}

/**
 * Orders the items that match `tsquery`, the closest title lowest: a match in the title before one in the description,
 * then a title that starts with a queried word, then a typed word before a synonym, and then the shorter title.
 */
export function buildTitleRank(tsquery: string): RawBuilder<number> {
  const terms = listQueryTerms(tsquery);
  return sql`(
    ${buildMissPenalty('{a,b}', tsquery, 4)}
    + ${buildMissPenalty('{a}', matchAnyTerm(terms), 2)}
    + ${buildMissPenalty('{a,b}', matchAnyTerm(terms.filter(isWordTerm)), 1)}
    + char_length(items.title)
  )`;
}
