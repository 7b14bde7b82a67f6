import { normalizeText } from '../../textSearch/analyzer/normalization.ts';

/** For each field, its comma-separated column titles, best first. `*` stands for one or more words. */
export type HeaderAliases<Field extends string = string> = Record<Field, string>;

/** The column index of each field that the file has. */
export type ColumnMapping<Field extends string = string> = Partial<Record<Field, number>>;

/** A longer text is a note or a value. */
const MAX_TITLE_LENGTH = 50;

function normalizeTitle(title: string): string {
  return normalizeText(title).replaceAll(/(?<=^| )ال(?=\S{2})/g, '');
}

/** Returns the pattern of the normalized titles that match `alias`. Without `*`, spaces do not count. */
function compileAlias(alias: string): RegExp {
  const source = alias.includes('*')
    ? alias.split('*').map(normalizeTitle).join(' .+ ').trim()
    : [...normalizeTitle(alias).replaceAll(' ', '')].join(' ?');
  return new RegExp(`^${source}$`);
}

/** Gives each column to at most one field. A whole title wins over a match with `*`, and an earlier alias over a later. */
export function suggestMapping<Field extends string>(
  titles: string[],
  headerAliases: HeaderAliases<Field>,
): ColumnMapping<Field> {
  const normalizedTitles = titles.map(title => (title.length > MAX_TITLE_LENGTH ? '' : normalizeTitle(title)));
  const aliases = (Object.keys(headerAliases) as Field[])
    .flatMap(field => headerAliases[field].split(',').map(alias => ({ field, alias, pattern: compileAlias(alias) })))
    .toSorted((first, second) => Number(first.alias.includes('*')) - Number(second.alias.includes('*')));

  const mapping: ColumnMapping<Field> = {};
  for (const { field, pattern } of aliases) {
    const columnIndex = normalizedTitles.findIndex(title => title !== '' && pattern.test(title));
    if (mapping[field] === undefined && columnIndex !== -1) {
      mapping[field] = columnIndex;
      normalizedTitles[columnIndex] = '';
    }
  }
  return mapping;
}
