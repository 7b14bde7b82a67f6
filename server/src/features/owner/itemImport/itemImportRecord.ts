import type { ImportRecord } from '../../platform/imports/importRecords.ts';
import type { Catalogue } from './reading/catalogueParsing.ts';
import type { Confirmation, Correction, ItemMapping } from './schemas.ts';

/** The content of `imports.options`. */
export interface ImportOptions
  extends Confirmation, Pick<Catalogue, 'priceCandidates' | 'costColumns' | 'decimalSeparators'> {
  /** For prices that name none. */
  currency: string | null;
  corrections: Correction[];
}

export interface ItemImportRecord extends Omit<ImportRecord, 'storeId' | 'columns' | 'mapping' | 'options'> {
  storeId: string;
  columns: Catalogue['columns'];
  mapping: ItemMapping;
  options: ImportOptions;
}

type UntypedColumns = Record<'storeId' | 'columns' | 'mapping' | 'options', unknown>;

/** Gives the JSON columns of an import of the kind `items` their types. */
export function toItemImportRecord(
  record: Omit<ImportRecord, keyof UntypedColumns> & UntypedColumns,
): ItemImportRecord {
  return record as ItemImportRecord;
}
