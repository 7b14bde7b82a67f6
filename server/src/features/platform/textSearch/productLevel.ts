import { toIngredientTerm } from './analyzer/ingredients.ts';
import { mapQueryTerms, type MatchLevel, type Tsquery } from './tsquery.ts';

async function excludeIngredients(level: MatchLevel): Promise<Tsquery> {
  const tsquery = await level.resolveTsquery();
  return tsquery && `(${tsquery} & !(${mapQueryTerms(tsquery, toIngredientTerm)}))`;
}

/** Precedes `exact` with a level that omits the items whose ingredients alone match: the cheapest honey is no biscuit. */
export function addProductLevel<Level extends MatchLevel>(levels: Level[]): Level[] {
  return levels.flatMap(level =>
    level.name === 'exact'
      ? [{ ...level, name: 'product', resolveTsquery: () => excludeIngredients(level) }, level]
      : level,
  );
}
