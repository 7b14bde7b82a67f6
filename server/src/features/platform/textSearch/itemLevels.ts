import type { Database } from '../../../database/connection.ts';
import { toTitleTerm } from './analyzer/nameTerms.ts';
import type { QueryAnalysis } from './analyzer/queries.ts';
import { listMatchLevels } from './matchLevels.ts';
import { matchAbsence } from './queryConditions.ts';
import { mapQueryTerms, matchAll, matchAnyTerm, type MatchLevel } from './tsquery.ts';

const PARTIAL_LEVEL_PATTERN = /^(?:partialName|relaxed)\./;

interface ItemLevel extends MatchLevel {
  /** An item can match this level without some words of the text. */
  hasIgnoredWords: boolean;
}

/**
 * The match levels of `query` for items. What they seek in a store's name, such as a brand, is sought in the item's text.
 * Of the text's conditions, only the absences apply to an item. The others are about its store.
 */
export function listItemMatchLevels(database: Database, query: QueryAnalysis): ItemLevel[] {
  const absences = query.conditionSegments.filter(segment => segment.negatedBy).map(matchAbsence);
  if (query.segments.length === 0) {
    const concepts = query.conditionSegments
      .filter(segment => !segment.negatedBy)
      .map(({ senses }) => matchAnyTerm(senses.map(({ group }) => group.conceptTerm)));
    return [
      { name: 'conditions', hasIgnoredWords: false, resolveTsquery: async () => matchAll([...absences, ...concepts]) },
    ];
  }
  return listMatchLevels(database, query).map(({ name, resolveMatch }) => ({
    name,
    hasIgnoredWords: PARTIAL_LEVEL_PATTERN.test(name),
    async resolveTsquery() {
      const match = await resolveMatch();
      return match && matchAll([mapQueryTerms(match.tsquery, toTitleTerm), ...absences]);
    },
  }));
}
