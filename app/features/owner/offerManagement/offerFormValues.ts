import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { RequestBody, Schemas } from '../../../services/api/apiTypes';
import { toCalendarDate } from '../../../services/device/datePicker/datePicker';
import { type FormPhoto, toFormPhotos, toPhotoUrls } from '../../common/photoUpload/formPhotos';
import { getStoreDate } from '../../marketplace/offers/storeDate';
import { getCountryCurrency } from '../itemManagement/currencyLookup';

const DEFAULT_DURATION_DAYS = 7;

/** Numbers are as typed, and the server parses them. Dates are YYYY-MM-DD in the store's time zone. */
export interface OfferFormValues {
  title: string;
  conditions: string;
  /** At most one. */
  photos: FormPhoto[];
  discountType: Schemas['DiscountType'];
  value: string;
  currency: string;
  itemId: string | null;
  startsAt: string;
  endsAt: string;
  maxClaims: string;
}

/** A new offer starts on the store's current date. */
export function createOfferFormValues(
  store: Schemas['Store'],
  localDay: Schemas['LocalDay'],
  offer: Schemas['Offer'] | undefined,
): OfferFormValues {
  const today = getStoreDate(localDay);
  return {
    title: offer?.title ?? '',
    conditions: offer?.conditions ?? '',
    photos: toFormPhotos({ photos: offer?.photoUrl ? [offer.photoUrl] : [] }),
    discountType: offer?.discountType ?? 'percent',
    value: offer?.value ? String(offer.value) : '',
    currency: offer?.currency ?? getCountryCurrency(store.countryCode),
    itemId: offer?.itemId ?? null,
    startsAt: offer?.startDate ?? toCalendarDate(today),
    endsAt: offer?.endDate ?? toCalendarDate(addDays(today, DEFAULT_DURATION_DAYS - 1)),
    maxClaims: String(offer?.maxClaims ?? ''),
  };
}

/** A `newFirstDay` after the last day moves the whole period, which keeps its length. */
export function computeLastDay({ startsAt, endsAt }: OfferFormValues, newFirstDay: string): string {
  if (newFirstDay <= endsAt) {
    return endsAt;
  }
  const offsetDays = differenceInCalendarDays(parseISO(newFirstDay), parseISO(startsAt));
  return toCalendarDate(addDays(parseISO(endsAt), offsetDays));
}

export function toOfferInput({ photos, ...values }: OfferFormValues): RequestBody<'createOffer'> {
  return { ...values, photoUrl: toPhotoUrls(photos)[0] ?? null, maxClaims: values.maxClaims.trim() || null };
}

/** Omits an unchanged date, which would otherwise reopen an offer that was ended earlier that day. */
export function toOfferChanges(values: OfferFormValues, offer: Schemas['Offer']): RequestBody<'updateOffer'> {
  return {
    ...toOfferInput(values),
    startsAt: values.startsAt === offer.startDate ? undefined : values.startsAt,
    endsAt: values.endsAt === offer.endDate ? undefined : values.endsAt,
  };
}
