import type { Database } from '../../../database/connection.ts';
import { toTitleTerm } from './analyzer/nameTerms.ts';
import { listMatchLevels } from './matchLevels.ts';
import { mapQueryTerms } from './tsquery.ts';

/** The match levels of `text` for items. What they seek in a store's name, such as a brand, is sought in the item's text. */
export function listItemMatchLevels(database: Database, text: string): ReturnType<typeof listMatchLevels> {
  return listMatchLevels(database, text).map(level => ({
    ...level,
    async resolveTsquery() {
      const tsquery = await level.resolveTsquery();
      return tsquery && mapQueryTerms(tsquery, toTitleTerm);
    },
  }));
}
