import { toIngredientTerm } from './analyzer/ingredients.ts';
import type { TextLevel, TextMatch } from './matchLevels.ts';
import { mapQueryTerms } from './tsquery.ts';

async function excludeIngredients(level: TextLevel): Promise<TextMatch | null> {
  const match = await level.resolveMatch();
  return match && { ...match, tsquery: `(${match.tsquery} & !(${mapQueryTerms(match.tsquery, toIngredientTerm)}))` };
}

/** Precedes `exact` with a level that omits the items whose ingredients alone match: the cheapest honey is no biscuit. */
export function addProductLevel(levels: TextLevel[]): TextLevel[] {
  return levels.flatMap(level =>
    level.name === 'exact' ? [{ name: 'product', resolveMatch: () => excludeIngredients(level) }, level] : level,
  );
}
