import type { Expression, SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { QueryAnalysis } from '../../platform/textSearch/analyzer/queries.ts';
import { type ConditionLevel, listConditionLevels } from '../../platform/textSearch/conditionLevels.ts';
import { listMatchLevels, type TextLevel, type TextMatch } from '../../platform/textSearch/matchLevels.ts';
import type { QueryCondition } from '../../platform/textSearch/queryConditions.ts';
import { matchAll } from '../../platform/textSearch/tsquery.ts';
import { findFirstMatchingLevel } from './levelProbe.ts';
import type { SearchCriteria } from './storeConditions.ts';

/** A query of more words seldom has a match at its strictest level, so that level is probed like the others. */
const MAX_UNPROBED_WORD_COUNT = 3;

/** One match level of a text, combined with one level of its conditions. */
export interface SearchLevel {
  /** A cursor carries it. */
  name: string;
  /** Higher for a looser level of the same text. The strictest has 0. */
  index: number;
  criteria: SearchCriteria;
  match?: TextMatch;
  unmetConditions: QueryCondition[];
}

interface TextSearch {
  /** Without the text. */
  criteria: SearchCriteria;
  query: QueryAnalysis;
  conditions: QueryCondition[];
  areaCondition: Expression<SqlBool>;
  /** The level of the previous page. */
  levelName?: string;
}

export function applyLevel(
  criteria: SearchCriteria,
  { requirements }: ConditionLevel,
  match?: TextMatch,
): SearchCriteria {
  return {
    ...criteria,
    tsquery: matchAll([match, ...requirements].flatMap(part => part?.tsquery ?? [])) ?? undefined,
    products: match?.products,
    hasOffer: criteria.hasOffer || requirements.some(requirement => requirement.hasOffer),
    openingTimes: requirements.flatMap(requirement => requirement.openingTime ?? []),
  };
}

function serializeText({ criteria }: SearchLevel): string {
  return JSON.stringify([criteria.tsquery, criteria.products ?? [], criteria.hasOffer, criteria.openingTimes]);
}

/** A level that repeats a stricter one, or one of `emptyLevels`, would repeat its empty search. */
function removeRepeatedLevels(levels: SearchLevel[], emptyLevels: SearchLevel[]): SearchLevel[] {
  const texts = [...emptyLevels, ...levels].map(serializeText);
  return levels.filter((level, index) => texts.indexOf(serializeText(level)) === emptyLevels.length + index);
}

/** Yields the levels that are worth ranking, strictest first. The caller stops at the first one with a result. */
export async function* generateSearchLevels(database: Database, search: TextSearch): AsyncGenerator<SearchLevel> {
  const { criteria, query, conditions, areaCondition, levelName } = search;
  const conditionLevels = listConditionLevels(query, conditions);
  if (query.segments.length === 0 && conditions.length > 0) {
    const [conditionLevel] = conditionLevels;
    yield { ...conditionLevel, name: 'conditions', index: 0, criteria: applyLevel(criteria, conditionLevel) };
    return;
  }

  const textLevels = listMatchLevels(database, query);
  /** Combines `textLevel` with each of `conditionLevels`. */
  async function resolveLevels(textLevel: TextLevel): Promise<SearchLevel[]> {
    const match = await textLevel.resolveMatch();
    if (!match) {
      return [];
    }
    return conditionLevels.map((conditionLevel, conditionIndex) => ({
      name: conditionIndex === 0 ? textLevel.name : `${textLevel.name}/${conditionIndex}`,
      index: textLevels.indexOf(textLevel) * conditionLevels.length + conditionIndex,
      criteria: applyLevel(criteria, conditionLevel, match),
      match,
      unmetConditions: conditionLevel.unmetConditions,
    }));
  }

  if (levelName) {
    const textLevel = textLevels.find(({ name }) => name === levelName.split('/')[0]);
    yield* textLevel ? (await resolveLevels(textLevel)).filter(({ name }) => name === levelName) : [];
    return;
  }

  // Most searches end at the first level that can match, and never run the lookups of the others.
  const unresolvedLevels = [...textLevels];
  let firstLevels: SearchLevel[] = [];
  for (const textLevel of textLevels) {
    unresolvedLevels.shift();
    firstLevels = await resolveLevels(textLevel);
    if (firstLevels.length > 0) {
      break;
    }
  }
  const emptyLevels = query.words.length + conditions.length > MAX_UNPROBED_WORD_COUNT ? [] : firstLevels.slice(0, 1);
  yield* emptyLevels;

  const probeLevels = (levels: SearchLevel[]): Promise<SearchLevel | undefined> =>
    findFirstMatchingLevel(database, removeRepeatedLevels(levels, emptyLevels), areaCondition);
  const levelGroups = [firstLevels, ...(await Promise.all(unresolvedLevels.map(resolveLevels)))];
  const loosestLevel = await probeLevels(levelGroups.flatMap(levels => levels.slice(-1)));
  for (const level of levelGroups.find(levels => loosestLevel && levels.includes(loosestLevel)) ?? []) {
    if (level === loosestLevel || (await probeLevels([level]))) {
      yield level;
    }
  }
}
