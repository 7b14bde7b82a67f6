import { toIngredientTerm } from './analyzer/ingredients.ts';
import type { TextLevel, TextMatch } from './matchLevels.ts';
import { mapQueryTerms } from './tsquery.ts';

/** Omits the items whose ingredients alone match `tsquery`: the cheapest honey is no biscuit. It needs `product_terms`. */
export function excludeIngredients(tsquery: string): string {
  return `(${tsquery} & !(${mapQueryTerms(tsquery, toIngredientTerm)}))`;
}

async function resolveProductMatch(level: TextLevel): Promise<TextMatch | null> {
  const match = await level.resolveMatch();
  return (
    match && {
      ...match,
      tsquery: excludeIngredients(match.tsquery),
      relatedTsquery: `(${match.tsquery} & ${mapQueryTerms(match.tsquery, toIngredientTerm)})`,
    }
  );
}

/** Precedes `exact` with a level that excludes ingredients. */
export function addProductLevel(levels: TextLevel[]): TextLevel[] {
  return levels.flatMap(level =>
    level.name === 'exact' ? [{ name: 'product', resolveMatch: () => resolveProductMatch(level) }, level] : level,
  );
}
