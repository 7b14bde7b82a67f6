import type { Database } from '../../../database/connection.ts';
import { HALAL_TERM } from './analyzer/facts.ts';
import { toTitleTerm } from './analyzer/nameTerms.ts';
import { toNegatedTerm } from './analyzer/negation.ts';
import type { QueryAnalysis } from './analyzer/queries.ts';
import { listMatchLevels, type TextLevel, type TextMatch } from './matchLevels.ts';
import { isHalalCondition, listStoreConditions, matchAbsence } from './queryConditions.ts';
import { excludeTerms, mapQueryTerms, matchAll, matchAnyTerm, type Tsquery } from './tsquery.ts';

const PARTIAL_LEVEL_PATTERN = /^(?:partialName|relaxed)\./;

interface ItemLevel extends TextLevel {
  /** An item can match this level without some words of the text. */
  hasIgnoredWords: boolean;
}

/** An item must state each absence, and must not deny halal. The text's other conditions are about its store. */
function listItemConditions(query: QueryAnalysis): Tsquery[] {
  const absences = query.conditionSegments.filter(segment => segment.negatedBy).map(matchAbsence);
  const asksForHalal = listStoreConditions(query).some(isHalalCondition);
  return asksForHalal ? [...absences, ...excludeTerms([toNegatedTerm(HALAL_TERM)])] : absences;
}

function toItemMatch(match: TextMatch, conditions: Tsquery[]): TextMatch | null {
  const tsquery = matchAll([mapQueryTerms(match.tsquery, toTitleTerm), ...conditions]);
  const optionalWords = match.optionalWords?.map(optionalWord => ({
    word: optionalWord.word,
    tsquery: optionalWord.tsquery && mapQueryTerms(optionalWord.tsquery, toTitleTerm),
  }));
  return tsquery === null ? null : { tsquery, ignoredWords: match.ignoredWords, optionalWords };
}

/** The match levels of `query` for items. What they seek in a store's name, such as a brand, is sought in the item's text. */
export function listItemMatchLevels(database: Database, query: QueryAnalysis): ItemLevel[] {
  const conditions = listItemConditions(query);
  if (query.segments.length === 0) {
    const concepts = query.conditionSegments
      .filter(segment => !segment.negatedBy)
      .map(({ senses }) => matchAnyTerm(senses.map(({ group }) => group.conceptTerm)));
    const tsquery = matchAll([...conditions, ...concepts]);
    return tsquery === null
      ? []
      : [{ name: 'conditions', hasIgnoredWords: false, resolveMatch: async () => ({ tsquery }) }];
  }
  return listMatchLevels(database, query).map(level => ({
    name: level.name,
    hasIgnoredWords: PARTIAL_LEVEL_PATTERN.test(level.name),
    async resolveMatch() {
      const match = await level.resolveMatch();
      return match && toItemMatch(match, conditions);
    },
  }));
}
