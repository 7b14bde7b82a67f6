import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { isolateLtr } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import type { IconName } from '../../../ui/Icon';
import { getStoreDate } from './storeDate';

/** An offer that ends later shows its last day in place of a countdown. */
const MAX_COUNTDOWN_DAY_COUNT = 7;
const LOW_CLAIM_COUNT_THRESHOLD = 10;
/** The decimals of a whole amount, as in €5.00. */
const ZERO_DECIMALS_PATTERN = /\.0+(?!\d)/;

type Offer = Schemas['Offer'];

export type Discount = Pick<Offer, 'discountType' | 'value' | 'currency'>;

interface Availability {
  label: string;
  icon: IconName;
  isUrgent?: boolean;
}

interface OfferText {
  formatDiscount: (discount: Discount) => string;
  /** The day and the abbreviated month, with the year unless it is the current one. */
  formatShortDate: (isoDate: string) => string;
  /** The last day in the store's time zone, with the time if the offer ends before that day does. */
  formatEnd: (offer: Offer) => string;
  /** The highest-priority fact about when the offer can be claimed. */
  describeAvailability: (offer: Offer) => Availability;
}

export function useOfferText(): OfferText {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();

  function formatDiscount({ discountType, value, currency }: Discount): string {
    if (discountType === 'free') {
      return t('offers.free');
    }
    const amount = currency ? formatPrice(value, currency).replace(ZERO_DECIMALS_PATTERN, '') : isolateLtr(`${value}%`);
    return t('offers.amountOff', { amount });
  }

  function formatShortDate(isoDate: string): string {
    return formatDate(isoDate, isThisYear(parseISO(isoDate)) ? 'd MMM' : 'd MMM yyyy');
  }

  function formatEnd({ endDate, endTime }: Offer): string {
    const date = formatDate(endDate);
    return endTime ? t('offers.dateAtTime', { date, time: endTime }) : date;
  }

  function describeAvailability(offer: Offer): Availability {
    const remainingClaimCount = (offer.maxClaims ?? Infinity) - offer.claimCount;
    const endDate = formatShortDate(offer.endDate);
    const remainingDayCount = differenceInCalendarDays(parseISO(offer.endDate), getStoreDate(offer.localDay));

    if (offer.isHidden) {
      return { label: t('moderation.hidden'), icon: 'eye-off-outline', isUrgent: true };
    }
    if (Date.parse(offer.endsAt) <= Date.now()) {
      return { label: t('offers.endedOn', { date: endDate }), icon: 'clock-outline' };
    }
    if (offer.state === 'scheduled') {
      return { label: t('offers.startsOn', { date: formatShortDate(offer.startDate) }), icon: 'calendar-outline' };
    }
    if (remainingClaimCount === 0) {
      return { label: t('offers.fullyClaimed'), icon: 'ticket-confirmation-outline' };
    }
    if (remainingClaimCount <= LOW_CLAIM_COUNT_THRESHOLD && offer.claimId === null) {
      return {
        label: t('offers.claimsLeft', { count: remainingClaimCount }),
        icon: 'ticket-confirmation-outline',
        isUrgent: true,
      };
    }
    if (remainingDayCount > MAX_COUNTDOWN_DAY_COUNT) {
      return { label: t('offers.endsOn', { date: endDate }), icon: 'calendar-outline' };
    }
    const label = remainingDayCount > 0 ? t('offers.endsInDays', { count: remainingDayCount }) : t('offers.endsToday');
    return { label, icon: 'clock-outline', isUrgent: true };
  }

  return { formatDiscount, formatShortDate, formatEnd, describeAvailability };
}
