import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../../database/connection.ts';
import { PREPARED } from '../../../database/preparedStatements.ts';
import type { QueryAnalysis } from './analyzer/queries.ts';
import type { Word } from './analyzer/segmentation.ts';
import type { TextMatch } from './matchLevels.ts';
import type { QueryCondition } from './queryConditions.ts';
import { formatWords, listWrittenWords, removeWords } from './writtenWords.ts';

const TERMS_BY_TABLE = { stores: sql`text_terms`, items: sql`(text_terms || product_terms)` };

export const interpretationSchema = z
  .object({
    filters: z
      .array(
        z
          .object({
            name: z.string().meta({
              description:
                '`halal`, a store attribute, `no_` and what is absent, `offers`, `cheapest`, `open`, `all_hours`, `late`, `weekend` or a weekday such as `sunday`.',
            }),
            text: z.string().meta({ description: 'The words of `q` that set the filter, as written.' }),
            isMet: z.boolean().meta({
              description:
                'When false, no store is known to meet the filter, and none of the page states the opposite.',
            }),
            remainingText: z.string().meta({ description: 'The `q` that searches without the filter.' }),
          })
          .meta({ id: 'TextFilter' }),
      )
      .meta({ description: 'The filters that the words of `q` set.' }),
    ignoredWords: z
      .array(z.string())
      .meta({ description: 'The words of `q`, as written, that an entry of this page is not known to match.' }),
  })
  .meta({ id: 'SearchInterpretation' });

export type Interpretation = z.infer<typeof interpretationSchema>;

/** How a page's stores or items match the text of its search. */
export interface TextResult {
  query: QueryAnalysis;
  conditions: QueryCondition[];
  unmetConditions: QueryCondition[];
  match?: TextMatch;
}

interface PageRows {
  table: keyof typeof TERMS_BY_TABLE;
  ids: string[];
}

/** Finds the optional words of `match` that one of the page's rows lacks. */
async function findMissingWords(database: Database, { table, ids }: PageRows, match?: TextMatch): Promise<Word[]> {
  const { optionalWords = [] } = match ?? {};
  if (optionalWords.length === 0) {
    return [];
  }
  const { rows } = await sql<{ tsquery: string }>`
    SELECT tsquery FROM unnest(${optionalWords.map(({ tsquery }) => tsquery)}::text[]) AS tsquery, ${sql.table(table)}
    WHERE id = ANY(${ids})
    GROUP BY tsquery HAVING bool_and(${TERMS_BY_TABLE[table]} @@ tsquery::tsquery) ${PREPARED}`.execute(database);
  return optionalWords.filter(({ tsquery }) => !rows.some(row => row.tsquery === tsquery)).map(({ word }) => word);
}

/** Says which words of a query acted as filters, and which ones `pageRows` were found without. */
export async function describeTextResult(
  database: Database,
  { query, conditions, unmetConditions, match }: TextResult,
  pageRows: PageRows,
): Promise<Interpretation> {
  const ignoredWords = [
    ...(match?.ignoredWords ?? []),
    ...(await findMissingWords(database, pageRows, match)),
    ...unmetConditions.flatMap(condition => condition.words),
    ...(pageRows.ids.length > 0 ? query.excessWords : []),
  ];
  if (ignoredWords.length === 0 && conditions.length === 0) {
    return { filters: [], ignoredWords: [] };
  }

  const writtenWords = listWrittenWords(query);
  const isSoleContent = query.segments.length === 0 && conditions.length === 1;
  const filters = conditions
    .filter(condition => condition.requirement)
    .map(condition => ({
      name: condition.name,
      text: formatWords(writtenWords, condition.words).join(' '),
      isMet: !unmetConditions.includes(condition),
      remainingText: isSoleContent ? '' : removeWords(writtenWords, condition.words, query),
    }));
  return { filters, ignoredWords: formatWords(writtenWords, ignoredWords) };
}
