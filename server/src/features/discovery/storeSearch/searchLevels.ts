import type { Expression, SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { QueryAnalysis } from '../../platform/textSearch/analyzer/queries.ts';
import { type ConditionLevel, listConditionLevels } from '../../platform/textSearch/conditionLevels.ts';
import { listMatchLevels, type TextLevel, type TextMatch } from '../../platform/textSearch/matchLevels.ts';
import type { QueryCondition } from '../../platform/textSearch/queryConditions.ts';
import { findStrictestLevelIndex } from './levelProbe.ts';
import { applyLevel, type SearchCriteria } from './storeConditions.ts';

/** A query of more words seldom matches as it is written, so that text is probed together with the others. */
const MAX_SHORT_QUERY_WORD_COUNT = 3;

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
  /** Replaces the radius. */
  areaCondition?: Expression<SqlBool>;
  /** The level of the previous page. */
  levelName?: string;
}

interface ResolvedText {
  name: string;
  index: number;
  match: TextMatch;
}

/** Combines `text` with each of `conditionLevels`. */
function listLevels(criteria: SearchCriteria, text: ResolvedText, conditionLevels: ConditionLevel[]): SearchLevel[] {
  return conditionLevels.map((conditionLevel, conditionIndex) => ({
    name: conditionIndex === 0 ? text.name : `${text.name}/${conditionIndex}`,
    index: text.index * conditionLevels.length + conditionIndex,
    criteria: applyLevel(criteria, conditionLevel, text.match),
    match: text.match,
    unmetConditions: conditionLevel.unmetConditions,
  }));
}

function serializeText({ match }: ResolvedText): string {
  return JSON.stringify([match.tsquery, match.products ?? []]);
}

/** A text that repeats a stricter one, or one of `emptyTexts`, would repeat its empty search. */
function removeRepeatedTexts(texts: ResolvedText[], emptyTexts: ResolvedText[]): ResolvedText[] {
  const keys = [...emptyTexts, ...texts].map(serializeText);
  return texts.filter((text, index) => keys.indexOf(serializeText(text)) === emptyTexts.length + index);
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
  async function resolveTexts(levels: TextLevel[]): Promise<ResolvedText[]> {
    const matches = await Promise.all(levels.map(level => level.resolveMatch()));
    return levels.flatMap((level, index) =>
      matches[index] ? { name: level.name, index: textLevels.indexOf(level), match: matches[index] } : [],
    );
  }
  /** A single level is ranked without a probe. */
  async function pickLevel(texts: ResolvedText[]): Promise<SearchLevel[]> {
    const levels = texts.flatMap(text => listLevels(criteria, text, conditionLevels));
    if (levels.length <= 1) {
      return levels;
    }
    const matches = texts.map(text => text.match);
    const levelIndex = await findStrictestLevelIndex(database, { criteria, matches, conditionLevels, areaCondition });
    return levels.filter((_, index) => index === levelIndex);
  }

  if (levelName) {
    const texts = await resolveTexts(textLevels.filter(({ name }) => name === levelName.split('/')[0]));
    yield* texts.flatMap(text => listLevels(criteria, text, conditionLevels)).filter(({ name }) => name === levelName);
    return;
  }

  // Most searches end at the first text that can match, and never run the lookups of the others.
  const unresolvedLevels = [...textLevels];
  let firstTexts: ResolvedText[] = [];
  if (query.words.length <= MAX_SHORT_QUERY_WORD_COUNT) {
    while (firstTexts.length === 0 && unresolvedLevels.length > 0) {
      firstTexts = await resolveTexts(unresolvedLevels.splice(0, 1));
    }
    yield* await pickLevel(firstTexts);
  }
  yield* await pickLevel(removeRepeatedTexts(await resolveTexts(unresolvedLevels), firstTexts));
}
