import { suggestMapping } from '../../../platform/imports/files/columnMapping.ts';
import { normalizeText } from '../../../platform/textSearch/analyzer/normalization.ts';
import type { ItemMapping } from '../schemas.ts';
import {
  countBarcodes,
  countDistinctTexts,
  countNonZeroAmounts,
  isLineNumbering,
  isNearlyConstant,
} from './columnContent.ts';
import {
  HEADER_ALIASES,
  PRICE_TITLE_PATTERN,
  REFERENCE_PRICE_TITLE_PATTERN,
  WHOLESALE_TITLE_PATTERN,
} from './columnTitles.ts';

const SHOPIFY_ALIASES = { handle: 'handle, url handle', section: 'type', price: 'variant price, price' };

export interface Column {
  index: number;
  title: string;
  /** The non-empty cells. A cost column has none. */
  values: string[];
}

export interface ColumnDetection {
  mapping: ItemMapping;
  priceCandidates: number[];
}

function hasTitle(column: Column, pattern: RegExp): boolean {
  return pattern.test(normalizeText(column.title));
}

/** A column named "Item" can hold numbers. Without a named column, the first with mostly distinct texts is taken. */
function findTitleColumn(columns: Column[], namedIndexes: (number | undefined)[]): Column | undefined {
  const textCounts = columns.map(column => countDistinctTexts(column.values));
  const minTextCount = Math.max(0.8 * Math.max(...textCounts), 1);
  const namedColumns = namedIndexes.flatMap(namedIndex => columns.filter(({ index }) => index === namedIndex));
  return (
    namedColumns.find(({ values }) => values.some(value => /\p{L}/u.test(value))) ??
    columns[textCounts.findIndex(textCount => textCount >= minTextCount)]
  );
}

function findBarcodeColumn(columns: Column[], namedIndex: number | undefined, rowCount: number): Column | undefined {
  const namedColumn = columns.find(({ index }) => index === namedIndex);
  if (namedColumn?.values.some(value => /\p{N}/u.test(value))) {
    return namedColumn;
  }
  const barcodeCounts = columns.map(column => countBarcodes(column.values));
  const maxCount = Math.max(...barcodeCounts);
  return maxCount > rowCount / 3 ? columns[barcodeCounts.indexOf(maxCount)] : undefined;
}

function listNamedPriceColumns(columns: Column[]): Column[] {
  const namedColumns = columns.filter(
    column => hasTitle(column, PRICE_TITLE_PATTERN) && !hasTitle(column, REFERENCE_PRICE_TITLE_PATTERN),
  );
  const numericColumns = namedColumns.filter(({ values }) => countNonZeroAmounts(values) > values.length / 10);
  return numericColumns.length > 0 ? numericColumns : namedColumns;
}

/** Numbers before the title are codes, unless no number follows it. */
function listNumericColumns(columns: Column[], titleIndex: number, rowCount: number): Column[] {
  const numericColumns = columns.filter(
    ({ values }) => countNonZeroAmounts(values) >= rowCount / 2 && !isNearlyConstant(values),
  );
  const laterColumns = numericColumns.filter(({ index }) => index > titleIndex);
  return laterColumns.length > 0 ? laterColumns : numericColumns;
}

/** Maps `price` only if a single column can be the price. */
function addPriceColumn(columns: Column[], mapping: ItemMapping, rowCount: number): ColumnDetection {
  const mappedIndexes = Object.values(mapping);
  const freeColumns = columns.filter(({ index, values }) => values.length > 0 && !mappedIndexes.includes(index));
  const namedColumns = listNamedPriceColumns(freeColumns);
  const hasRetailPrice = namedColumns.some(column => !hasTitle(column, WHOLESALE_TITLE_PATTERN));
  if (mapping.salePrice !== undefined && !hasRetailPrice) {
    // Without a regular price, "Sale price" means the selling price.
    return addPriceColumn(columns, { ...mapping, salePrice: undefined }, rowCount);
  }

  const candidates =
    namedColumns.length > 0 ? namedColumns : listNumericColumns(freeColumns, mapping.title ?? -1, rowCount);
  const [candidate] = candidates;
  const isCertain = candidates.length === 1 && (hasRetailPrice || candidate?.title === '');
  return {
    mapping: { ...mapping, price: isCertain ? candidate?.index : undefined },
    priceCandidates: candidates.map(({ index }) => index),
  };
}

function isIdentifier({ values }: Column, rowCount: number): boolean {
  return new Set(values).size === rowCount && !isLineNumbering(values);
}

/** Maps columns by their titles, and the essential ones by their content where the titles are absent or unknown. */
export function detectColumns(columns: Column[], rowCount: number): ColumnDetection {
  const titles = columns.map(({ title, values }) => (values.length > 0 ? title : ''));
  const { title, otherName, description, id, weightUnit, ...namedMapping } = suggestMapping(titles, HEADER_ALIASES);
  const textColumns = columns.filter(({ index }) => !Object.values(namedMapping).includes(index));
  const titleIndex = findTitleColumn(textColumns, [title, otherName, description])?.index;
  const textMapping = {
    ...namedMapping,
    price: undefined,
    title: titleIndex,
    description: description === titleIndex ? undefined : description,
    barcode: findBarcodeColumn(columns, namedMapping.barcode, rowCount)?.index,
    // Only a web shop's shipping weight has a column for its unit.
    size: weightUnit === undefined ? namedMapping.size : undefined,
  };

  const { handle, ...shopifyMapping } = suggestMapping(titles, SHOPIFY_ALIASES);
  if (handle !== undefined && shopifyMapping.price !== undefined) {
    return { mapping: { ...textMapping, ...shopifyMapping }, priceCandidates: [shopifyMapping.price] };
  }

  const { mapping, priceCandidates } = addPriceColumn(columns, textMapping, rowCount);
  const usedIndexes = [...Object.values(mapping), ...priceCandidates];
  const idColumn = columns
    .filter(column => column.index === id || (column.index === 0 && column.title === '' && title === undefined))
    .find(column => !usedIndexes.includes(column.index) && isIdentifier(column, rowCount));
  return { mapping: { ...mapping, sku: mapping.sku ?? idColumn?.index }, priceCandidates };
}
