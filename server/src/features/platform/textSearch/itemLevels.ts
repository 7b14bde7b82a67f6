import type { Database } from '../../../database/connection.ts';
import { toIngredientTerm } from './analyzer/ingredients.ts';
import { toTitleTerm } from './analyzer/nameTerms.ts';
import { listMatchLevels } from './matchLevels.ts';
import { mapQueryTerms } from './tsquery.ts';

type Level = ReturnType<typeof listMatchLevels>[number];

function mapTsquery(level: Level, rewriteTsquery: (tsquery: string) => string): Level {
  return { ...level, resolveTsquery: () => level.resolveTsquery().then(tsquery => tsquery && rewriteTsquery(tsquery)) };
}

/** Omits the items whose ingredients alone match: the cheapest honey is not a honey biscuit. */
function excludeIngredients(tsquery: string): string {
  return `(${tsquery} & !${mapQueryTerms(tsquery, toIngredientTerm)})`;
}

/** The match levels of `text` for items. What they seek in a store's name, such as a brand, is sought in the item's text. */
export function listItemMatchLevels(database: Database, text: string): Level[] {
  return listMatchLevels(database, text)
    .map(level => mapTsquery(level, tsquery => mapQueryTerms(tsquery, toTitleTerm)))
    .flatMap(level => (level.name === 'exact' ? [{ ...mapTsquery(level, excludeIngredients), name: 'product' }, level] : level));
}
