import { millisecondsInDay } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { MetaRow } from '../../../ui/MetaRow';
import { Text } from '../../../ui/Text';
import { useHasElapsed } from '../../../ui/useHasElapsed';

interface OpenStatusLabelProps {
  openStatus: Schemas['OpenStatus'] | null;
  /** Omits the time of the next change. */
  isCompact?: boolean;
}

function describeNextChange(t: TFunction, { isOpen, nextChange }: Schemas['OpenStatus']): string {
  if (!nextChange) {
    return t('stores.allDay');
  }
  const isWithinOneDay = Date.parse(nextChange.at) - Date.now() < millisecondsInDay;
  const time = isWithinOneDay ? nextChange.time : `${t(`stores.weekdays.${nextChange.weekday}`)} ${nextChange.time}`;
  return t(isOpen ? 'stores.closesAt' : 'stores.opensAt', { time });
}

/** Renders nothing when the hours are unknown, or when a cached status has passed its next change. */
export function OpenStatusLabel({ openStatus, isCompact }: OpenStatusLabelProps): ReactElement | null {
  const { t } = useTranslation();
  const isOutdated = useHasElapsed(openStatus?.nextChange?.at);
  if (!openStatus || isOutdated) {
    return null;
  }

  return (
    <MetaRow>
      <Text variant="caption" weight="semiBold" color={openStatus.isOpen ? 'success' : 'error'}>
        {t(openStatus.isOpen ? 'stores.open' : 'stores.closed')}
      </Text>
      {!isCompact && describeNextChange(t, openStatus)}
    </MetaRow>
  );
}
