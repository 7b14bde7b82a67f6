import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { getStatusExpiry } from '../../../services/api/openStatusExpiry';
import { MetaRow } from '../../../ui/MetaRow';
import { Text } from '../../../ui/Text';
import { useHasElapsed } from '../../../ui/useHasElapsed';
import { getDatePattern } from './openingHours';

interface OpenStatusLabelProps {
  openStatus: Schemas['OpenStatus'] | null;
  /** Omits the time of the next change, but not a reopening date. */
  isCompact?: boolean;
  isCentered?: boolean;
}

function describeNextChange(t: TFunction, { isOpen, nextChange, dayEndsAt }: Schemas['OpenStatus']): string | null {
  // Under the `openAt` filter, the status can be that of a later day.
  const statusTimeMs = Math.max(Date.now(), Date.parse(dayEndsAt) - millisecondsInDay);
  const remainingMs = nextChange ? Date.parse(nextChange.at) - statusTimeMs : Infinity;
  if (isOpen && remainingMs >= millisecondsInWeek) {
    return t('stores.allDay');
  }
  if (!nextChange) {
    return null;
  }
  const time =
    remainingMs < millisecondsInDay
      ? nextChange.time
      : `${t(`stores.weekdays.${nextChange.weekday}`)} ${nextChange.time}`;
  return t(isOpen ? 'stores.closesAt' : 'stores.opensAt', { time });
}

/** Renders nothing when the hours are unknown, or when a cached status has passed its next change. */
export function OpenStatusLabel({ openStatus, isCompact, isCentered }: OpenStatusLabelProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOutdated = useHasElapsed(openStatus ? getStatusExpiry(openStatus) : undefined);
  if (!openStatus || isOutdated) {
    return null;
  }

  const { date, reopeningDate } = openStatus;
  const reopeningText =
    reopeningDate &&
    t('specialHours.reopensOn', { date: formatDate(reopeningDate, getDatePattern(reopeningDate, date)) });

  return (
    <MetaRow isCentered={isCentered}>
      <Text variant="caption" weight="semiBold" color={openStatus.isOpen ? 'success' : 'error'}>
        {t(openStatus.isOpen ? 'stores.open' : 'stores.closed')}
      </Text>
      {reopeningText ?? (!isCompact && describeNextChange(t, openStatus))}
    </MetaRow>
  );
}
