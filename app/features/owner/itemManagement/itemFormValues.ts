import type { RequestBody, Schemas } from '../../../services/api/apiTypes';
import { type FormPhoto, toFormPhotos, toPhotoUrls } from '../../common/photoUpload/formPhotos';

export interface ItemFormValues extends Pick<
  Schemas['Item'],
  'title' | 'description' | 'currency' | 'priceKind' | 'priceUnit' | 'isAvailable'
> {
  photos: FormPhoto[];
  /** As typed; the server parses it. */
  price: string;
  section: string;
  barcode: string;
  sku: string;
}

/** What "Save and add another" passes on to the next item. */
export type RetainedValues = Pick<ItemFormValues, 'currency' | 'section'>;

export function toPriceText({ price, priceKind }: Schemas['Item']): string {
  return priceKind === 'on_request' ? '' : String(price);
}

export function createNewItemValues({ currency, section }: RetainedValues): ItemFormValues {
  return {
    photos: [],
    title: '',
    description: '',
    price: '',
    currency,
    priceKind: 'fixed',
    priceUnit: null,
    section,
    isAvailable: true,
    barcode: '',
    sku: '',
  };
}

export function toFormValues(item: Schemas['Item']): ItemFormValues {
  const { title, description, currency, priceKind, priceUnit, isAvailable } = item;
  return {
    photos: toFormPhotos(item),
    title,
    description,
    price: toPriceText(item),
    currency,
    priceKind,
    priceUnit,
    section: item.section ?? '',
    isAvailable,
    barcode: item.barcode ?? '',
    sku: item.sku ?? '',
  };
}

export function toRequestBody(values: ItemFormValues): RequestBody<'createItem'> {
  return { ...values, photos: toPhotoUrls(values.photos) };
}
