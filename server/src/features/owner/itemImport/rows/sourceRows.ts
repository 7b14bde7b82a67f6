import type { ItemImportRecord } from '../itemImportRecord.ts';
import { isOwnExport } from '../reading/columnTitles.ts';
import type { CatalogueRow } from '../reading/shopExports.ts';
import type { Correction, RowValues } from '../schemas.ts';

const TOTAL_TITLE_PATTERN = /^((sub|grand )?total|summe|gesamt|gesamtsumme|(ال)?(مجموع|[اإ]جمالي)( الكلي)?) ?:?$/i;

export interface SourceRow extends Omit<CatalogueRow, 'cells'> {
  values: RowValues;
}

/** A corrected price replaces the sale price too. */
export function applyCorrection(values: RowValues, { rowNumber, ...correctedValues }: Correction): SourceRow {
  return { rowNumber, values: { ...values, ...('price' in correctedValues && { salePrice: '' }), ...correctedValues } };
}

/** Keeps the mapped cells only. */
export function toSourceRow({ cells, ...row }: CatalogueRow, { mapping, options }: ItemImportRecord): SourceRow {
  // The owner checks the title and the price of a row with extra cells, and its other values cannot be trusted.
  const fieldIndexes = Object.entries(mapping).filter(
    ([field]) => !row.hasExtraCells || ['title', 'price'].includes(field),
  );
  const values: RowValues = Object.fromEntries(fieldIndexes.map(([field, index]) => [field, cells[index] ?? '']));
  const correction = options.corrections.find(({ rowNumber }) => rowNumber === row.rowNumber);
  if (correction) {
    return applyCorrection(values, correction);
  }
  const isTotal = !isOwnExport(mapping) && TOTAL_TITLE_PATTERN.test(values.title ?? '');
  const isProduct = Boolean(values.title || values.price) && !isTotal;
  return { ...row, values, isSkipped: row.isSkipped || !isProduct };
}
