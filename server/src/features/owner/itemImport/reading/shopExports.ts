// Shopify, WooCommerce, Salla and Meta spread a product over several rows. This module makes each row stand alone.
import { suggestMapping } from '../../../platform/imports/files/columnMapping.ts';
import type { TableRow } from '../../../platform/imports/files/tableParsing.ts';
import type { ImportField, ItemMapping } from '../schemas.ts';

const STRUCTURE_ALIASES = {
  id: 'id, المعرف',
  handle: 'handle, url handle',
  groupId: 'item group id',
  parent: 'parent, übergeordnetes produkt, الأب',
  rowType: 'type, typ, النوع',
  option1: "option1 value, attribute 1 value(s), attribut 1 wert(e), valeur(s) de l'attribut 1, [1] القيمة, color",
  option2: "option2 value, attribute 2 value(s), attribut 2 wert(e), valeur(s) de l'attribut 2, [2] القيمة, size",
  option3: "option3 value, attribute 3 value(s), attribut 3 wert(e), valeur(s) de l'attribut 3, [3] القيمة",
  status: 'status, حالة المنتج',
  published: 'published, veröffentlicht, publié, منشور',
  visibility: 'visibility in catalog, visibility in catalogue, sichtbarkeit im katalog, visibilité dans le catalogue',
  stockTracker: 'variant inventory tracker, inventory tracker',
  stockCount: 'variant inventory qty, inventory quantity',
  stockPolicy: 'variant inventory policy, continue selling when out of stock',
  salePeriod: 'sale price effective date',
  saleStart: 'date sale price starts, datum an dem angebotspreis beginnt, date de début de promo, تاريخ بداية التخفيض',
  saleEnd: 'date sale price ends, datum an dem angebotspreis endet, date de fin de promo, تاريخ نهاية التخفيض',
};

const OPTION_FIELDS = ['option1', 'option2', 'option3'] as const;
const INHERITED_FIELDS = ['description', 'section', 'availability'] as const;
const SHOPIFY_EMPTY_OPTION = 'Default Title';
const SALLA_VARIANT_TYPE = 'خيار';
const CONTAINER_TYPE_PATTERN = /^(variable|grouped|bundle)/;
const UNPUBLISHED_STATUS_PATTERN = /^(draft|archived|مخفي)$/i;
const ISO_DATE_PATTERN = /\d{4}-\d\d-\d\d/g;

type Field = ImportField | keyof typeof STRUCTURE_ALIASES;
type ShopRow = Partial<Record<Field, string>>;

export interface CatalogueRow extends TableRow {
  /** The row is unpublished, or is only the parent of variants. */
  isSkipped?: boolean;
}

/** Maps each variant to its product. The first row of a Shopify or Meta product is both. */
function findParents(rows: ShopRow[]): Map<ShopRow, ShopRow> {
  const listKeys = (row: ShopRow): string[] => [`group:${row.handle || row.groupId}`, `id:${row.id}`, row.sku ?? ''];
  const firstRowByKey = new Map(rows.toReversed().flatMap(row => listKeys(row).map(key => [key, row] as const)));
  const parents = new Map<ShopRow, ShopRow>();
  let lastProduct: ShopRow | undefined;

  for (const row of rows) {
    const group = row.handle || row.groupId;
    const parentKey = group ? `group:${group}` : row.parent;
    const isSallaVariant = row.rowType === SALLA_VARIANT_TYPE;
    const parent = isSallaVariant ? lastProduct : parentKey && firstRowByKey.get(parentKey);
    if (parent) {
      parents.set(row, parent);
    }
    lastProduct = isSallaVariant ? lastProduct : row;
  }
  return parents;
}

/** A row with neither an option nor a price holds only a further image. */
function inheritValues(row: ShopRow, parent: ShopRow, areOptionsNamed: boolean): ShopRow {
  const options = OPTION_FIELDS.map(field => row[field]).filter(option => option && option !== SHOPIFY_EMPTY_OPTION);
  if (options.length === 0 && !row.price) {
    return row;
  }
  const needsOptions = areOptionsNamed && options.length > 0 && (!row.title || row.title === parent.title);
  return {
    ...row,
    ...Object.fromEntries(INHERITED_FIELDS.map(field => [field, row[field] || parent[field]])),
    ...(row.rowType === SALLA_VARIANT_TYPE &&
      !row.price && { price: parent.price, salePrice: getCurrentSalePrice(parent) }),
    title: needsOptions ? `${parent.title} - ${options.join(', ')}` : row.title || parent.title,
  };
}

function isUnpublished({ status, published = '', visibility }: ShopRow): boolean {
  const isDraft = status ? UNPUBLISHED_STATUS_PATTERN.test(status) : /^(false|0|-1)$/i.test(published);
  return isDraft || visibility === 'hidden';
}

function isSoldOut({ stockTracker, stockCount, stockPolicy }: ShopRow): boolean {
  return Boolean(stockTracker && stockCount) && Number(stockCount) <= 0 && stockPolicy?.toLowerCase() === 'deny';
}

function getCurrentSalePrice({ salePrice, salePeriod, saleStart, saleEnd }: ShopRow): string | undefined {
  const today = new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);
  const [startDate = today, endDate = today] =
    salePeriod?.match(ISO_DATE_PATTERN) ?? [saleStart, saleEnd].map(text => text?.match(ISO_DATE_PATTERN)?.[0]);
  return startDate <= today && today <= endDate ? salePrice : '';
}

/** A code that several variants share identifies none of them. */
function clearSharedCodes(variants: ShopRow[]): void {
  for (const field of ['sku', 'barcode'] as const) {
    const countsByCode = new Map<string | undefined, number>();
    for (const variant of variants) {
      countsByCode.set(variant[field], (countsByCode.get(variant[field]) ?? 0) + 1);
    }
    for (const variant of variants.filter(row => countsByCode.get(row[field]) !== 1)) {
      variant[field] = '';
    }
  }
}

/** Returns the values of each of `rows`, or `null` for a row that is not imported. */
function resolveValues(rows: ShopRow[]): (ShopRow | null)[] {
  const parents = findParents(rows);
  const parentsOfOtherRows = new Set([...parents].flatMap(([row, parent]) => (row === parent ? [] : [parent])));
  clearSharedCodes([...parents.keys()]);

  return rows.map(row => {
    const parent = parents.get(row);
    const isContainer =
      (!parent && parentsOfOtherRows.has(row)) || (CONTAINER_TYPE_PATTERN.test(row.rowType ?? '') && !row.price);
    if (isContainer || isUnpublished(row) || isUnpublished(parent ?? {})) {
      return null;
    }
    // Meta gives a colour and a size also to a product that has no other variant.
    const values = parent ? inheritValues(row, parent, !row.groupId || parentsOfOtherRows.has(parent)) : row;
    return {
      ...values,
      salePrice: getCurrentSalePrice(values),
      ...(isSoldOut(row) && { availability: 'out of stock' }),
    };
  });
}

/** Returns `rows` with the mapped cells of each variant completed. The rows of a plain sheet stay as they are. */
export function resolveShopRows(rows: TableRow[], titles: string[], mapping: ItemMapping): CatalogueRow[] {
  const fieldIndexes = Object.entries({ ...suggestMapping(titles, STRUCTURE_ALIASES), ...mapping }).filter(
    ([, index]) => index !== undefined,
  ) as [Field, number][];
  const resolvedValues = resolveValues(
    rows.map(({ cells }) => Object.fromEntries(fieldIndexes.map(([field, index]) => [field, cells[index]]))),
  );

  return rows.map((row, rowIndex) => {
    const values = resolvedValues[rowIndex];
    if (!values) {
      return { ...row, isSkipped: true };
    }
    const cells = titles.map((_title, index) => row.cells[index] ?? '');
    for (const [field, index] of fieldIndexes) {
      cells[index] = values[field] ?? '';
    }
    return { ...row, cells };
  });
}
