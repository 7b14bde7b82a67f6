import type { QueryAnalysis } from './analyzer/queries.ts';
import { isHalalCondition, type QueryCondition, type Requirement } from './queryConditions.ts';

/** The conditions of a query, with some of them replaced by their fallbacks. */
export interface ConditionLevel {
  requirements: Requirement[];
  /** The conditions that a match is not known to meet. */
  unmetConditions: QueryCondition[];
}

function createConditionLevel(conditions: QueryCondition[], relaxedConditions: QueryCondition[]): ConditionLevel {
  return {
    requirements: conditions.flatMap(
      condition => (relaxedConditions.includes(condition) ? condition.fallback : condition.requirement) ?? [],
    ),
    unmetConditions: conditions.filter(condition => relaxedConditions.includes(condition) || !condition.requirement),
  };
}

/** Lists the levels strictest first. The last one holds for the matches of all the others. */
export function listConditionLevels(
  query: QueryAnalysis,
  conditions: QueryCondition[],
): [ConditionLevel, ...ConditionLevel[]] {
  // A query that seeks nothing else would find every store without its conditions.
  const relaxableConditions = query.segments.length > 0 ? conditions.filter(condition => condition.fallback) : [];
  const groups = [
    relaxableConditions.filter(condition => !isHalalCondition(condition)),
    relaxableConditions.filter(isHalalCondition),
  ].filter(group => group.length > 0);
  const relaxedGroups = groups.length > 1 ? [...groups, relaxableConditions] : groups;
  return [createConditionLevel(conditions, []), ...relaxedGroups.map(group => createConditionLevel(conditions, group))];
}
