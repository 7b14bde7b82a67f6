import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { getStatusExpiry } from '../../../services/api/openStatusExpiry';
import { spacing } from '../../../ui/theme';
import { useHasElapsed } from '../../../ui/useHasElapsed';
import { describeToday, getComingWeekHours, getCurrentWeekday } from './hoursText';
import { InfoRow } from './InfoRow';
import { WeekHours } from './WeekHours';

/** Today's hours, which expand to the week's. */
export function HoursRow({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const [isWeekVisible, setIsWeekVisible] = useState(false);
  const isStatusOutdated = useHasElapsed(store.openStatus ? getStatusExpiry(store.openStatus) : undefined);
  const openStatus = isStatusOutdated ? null : store.openStatus;
  const hours = openStatus ? getComingWeekHours(store, openStatus) : store.hours;

  return (
    <>
      <InfoRow
        icon="clock-outline"
        text={openStatus ? describeToday(t, hours, openStatus) : t('storeDetail.hours.title')}
        actionIcon={isWeekVisible ? 'chevron-up' : 'chevron-down'}
        actionHint={t('storeDetail.hours.expandHint')}
        isExpanded={isWeekVisible}
        onPress={() => setIsWeekVisible(!isWeekVisible)}
      />
      {isWeekVisible && (
        <View style={styles.week}>
          <WeekHours hours={hours} today={openStatus ? getCurrentWeekday(hours, openStatus) : undefined} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  week: { paddingBottom: spacing.sm },
});
