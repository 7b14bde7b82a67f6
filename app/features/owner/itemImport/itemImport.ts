import { formatCount } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';

export type ItemImport = Schemas['ItemImport'];
export type ImportRow = Schemas['ItemImportRow'];

/** The price kind is absent, because only Qareeb's own export has that column. */
export const IMPORT_FIELDS = [
  'title',
  'price',
  'salePrice',
  'section',
  'size',
  'unit',
  'description',
  'barcode',
  'sku',
  'availability',
  'currency',
] as const;
export const REQUIRED_FIELDS = ['title', 'price'] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];
export type RequiredField = (typeof REQUIRED_FIELDS)[number];
export type RowFilter = 'new' | 'changed' | 'unchanged' | 'problems' | 'skipped';

export function countRows({ counts }: ItemImport, filter: RowFilter): number {
  return filter === 'problems' ? counts.invalid + counts.duplicate : counts[filter];
}

/** The options of a string that selects its plural form by `count` and shows `number`. */
export function buildCountOptions(count: number): { count: number; number: string } {
  return { count, number: formatCount(count) };
}
