import { ApiError, type FieldError } from '../../../../http/apiError.ts';
import { parseInput } from '../../../../http/validation.ts';
import { ITEM_TEXT_LIMITS, itemInputSchema } from '../../../marketplace/items/schemas.ts';
import { computeItemColumns, type ItemColumns } from '../../itemManagement/itemColumns.ts';
import type { ItemImportRecord } from '../itemImportRecord.ts';
import { isOwnExport } from '../reading/columnTitles.ts';
import type { RowValues } from '../schemas.ts';
import type { Candidate } from './itemMatching.ts';
import { findTitleCurrency } from './priceCurrency.ts';
import { buildFullTitle, parseRowDetails, type RowDetails, shortenText } from './rowDetails.ts';
import { parseRowPrice, type PriceSettings, type RowPrice } from './rowPrice.ts';

const detailsSchema = itemInputSchema.omit({ currency: true });

export interface ParsedRow {
  values: RowValues;
  details: RowDetails;
  price: RowPrice | null;
  problems: FieldError[];
}

export function getPriceSettings({ columns, mapping: { price = -1 }, options }: ItemImportRecord): PriceSettings {
  return {
    currency: findTitleCurrency(columns[price]?.title ?? '', options.currency) ?? options.currency,
    decimalSeparator: options.decimalSeparators[price] ?? null,
  };
}

function catchFieldErrors<Result>(computeResult: () => Result): { result: Result | null; problems: FieldError[] } {
  try {
    return { result: computeResult(), problems: [] };
  } catch (error) {
    if (error instanceof ApiError && error.fieldErrors) {
      return { result: null, problems: error.fieldErrors };
    }
    throw error;
  }
}

/** A row with problems keeps its `details`, which still identify its item. */
export function parseRow(values: RowValues, record: ItemImportRecord, priceSettings: PriceSettings): ParsedRow {
  const rawDetails = parseRowDetails(values, isOwnExport(record.mapping));
  const details = catchFieldErrors(() => parseInput(detailsSchema, rawDetails));
  const price = catchFieldErrors(() => parseRowPrice(values, priceSettings));
  return {
    values,
    details: details.result ?? rawDetails,
    price: price.result,
    problems: [...details.problems, ...price.problems],
  };
}

/** Returns the columns of `item` after the row is applied, or those of a new item. */
export function mergeColumns({ values, details }: ParsedRow, price: RowPrice, item?: Candidate): ItemColumns {
  if (!item) {
    const description = details.title.endsWith('…') && details.title !== values.title ? buildFullTitle(values) : '';
    return computeItemColumns({
      description: shortenText(description, ITEM_TEXT_LIMITS.description),
      ...details,
      ...price,
    });
  }
  return computeItemColumns({
    ...item,
    isAvailable: item.isAvailable || item.isMissingFromImport,
    priceKind: item.priceKind === 'from' ? 'from' : 'fixed',
    ...details,
    ...price,
  });
}

/** Reading a file normalizes its Unicode, which is no change. */
export function hasColumns(item: Candidate, columns: Partial<ItemColumns>): boolean {
  const normalizeValue = (value: unknown): unknown => (typeof value === 'string' ? value.normalize() : value);
  const names = Object.keys(columns) as (keyof ItemColumns)[];
  return names
    .filter(name => name in itemInputSchema.shape)
    .every(name => normalizeValue(item[name]) === normalizeValue(columns[name]));
}
