import type { MemberContext } from '../../../http/context.ts';
import { FileDownload } from '../../../http/fileDownload.ts';
import { consumeRateLimit } from '../../../http/rateLimits.ts';
import { getStoreForAction } from '../../marketplace/stores/storeRows.ts';
import { writeXlsx } from '../../platform/imports/files/tableWriting.ts';

const EXPORT_LIMIT = { name: 'itemExports', maxCount: 30, windowSeconds: 60 * 60 };

/** The import recognizes each of these titles and values. */
const LABELS = {
  en: {
    titles: [
      'Name',
      'Price',
      'Currency',
      'Price kind',
      'Unit',
      'Section',
      'Available',
      'Barcode',
      'SKU',
      'Description',
    ],
    priceKinds: { fixed: 'fixed', from: 'from', on_request: 'on request' },
    priceUnits: { kg: 'kg', hour: 'hour', person: 'person' },
    yes: 'yes',
    no: 'no',
  },
  ar: {
    titles: [
      'اسم المنتج',
      'السعر',
      'العملة',
      'طريقة التسعير',
      'الوحدة',
      'القسم',
      'متوفر',
      'الباركود',
      'رمز المنتج',
      'الوصف',
    ],
    priceKinds: { fixed: 'ثابت', from: 'يبدأ من', on_request: 'عند الطلب' },
    priceUnits: { kg: 'كيلو', hour: 'ساعة', person: 'شخص' },
    yes: 'نعم',
    no: 'لا',
  },
};

export async function exportItems(
  context: MemberContext,
  storeId: string,
  language: keyof typeof LABELS,
): Promise<FileDownload> {
  await getStoreForAction(context.database, storeId, context.actor, 'manageItems');
  await consumeRateLimit(context, EXPORT_LIMIT, context.user.id);
  const items = await context.database
    .selectFrom('items')
    .select(['title', 'price', 'currency', 'priceKind', 'priceUnit'])
    .select(['section', 'isAvailable', 'barcode', 'sku', 'description'])
    .where('storeId', '=', storeId)
    .orderBy('section')
    .orderBy('title')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

  const labels = LABELS[language];
  const rows = items.map(item => [
    item.title,
    item.priceKind === 'on_request' ? null : item.price,
    item.currency,
    labels.priceKinds[item.priceKind],
    item.priceUnit && labels.priceUnits[item.priceUnit],
    item.section,
    item.isAvailable ? labels.yes : labels.no,
    item.barcode,
    item.sku,
    item.description,
  ]);
  return new FileDownload(
    'qareeb-items.xlsx',
    await writeXlsx(labels.titles, rows, { isRightToLeft: language === 'ar' }),
  );
}
