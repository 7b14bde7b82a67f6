import { createFieldError } from '../../../http/apiError.ts';
import { parseAmount } from '../../../input/amounts.ts';
import type { ItemRow } from '../../marketplace/items/itemRows.ts';
import type { ItemInput } from '../../marketplace/items/schemas.ts';
import { parseCertainSize } from '../../platform/textSearch/analyzer/sizes.ts';

type ItemFields = Omit<ItemInput, 'photos'>;
type PriceColumns = Pick<ItemRow, 'price' | 'currency' | 'priceKind' | 'priceUnit'>;

export type ItemColumns = Pick<ItemRow, keyof ItemFields | 'sizeAmount' | 'sizeUnit'>;

function computePriceColumns({ price, currency, priceKind = 'fixed', priceUnit = null }: ItemFields): PriceColumns {
  if (priceKind === 'on_request') {
    return { price: 0, currency, priceKind, priceUnit: null };
  }
  if (price === undefined) {
    throw createFieldError('price', 'required', `priceKind ${priceKind} requires price`);
  }
  const minMinorUnits = priceKind === 'from' ? 1 : 0;
  return { price: parseAmount('price', price, currency, { minMinorUnits }), currency, priceKind, priceUnit };
}

/**
 * Returns the columns for `fields`, which `itemInputSchema` has parsed, or throws a field error.
 * PostgreSQL derives `unitPrice`, `unitPriceUnit` and `priceChangedAt` from them.
 */
export function computeItemColumns(fields: ItemFields): ItemColumns {
  const { title, description = '', section, isAvailable = true, barcode, sku } = fields;
  const size = parseCertainSize(title);
  return {
    title,
    description,
    section: section || null,
    isAvailable,
    barcode: barcode || null,
    sku: sku || null,
    ...computePriceColumns(fields),
    sizeAmount: size?.amount ?? null,
    sizeUnit: size?.unit ?? null,
  };
}
