import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { spacing } from '../../../ui/theme';
import { useHasElapsed } from '../../../ui/useHasElapsed';
import { describeToday } from './hoursText';
import { InfoRow } from './InfoRow';
import { WeekHours } from './WeekHours';

/** Today's hours, which expand to the week's. */
export function HoursRow({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const [isWeekVisible, setIsWeekVisible] = useState(false);
  const isStatusOutdated = useHasElapsed(store.openStatus?.nextChange?.at);
  const today = isStatusOutdated ? undefined : store.openStatus?.today;

  return (
    <>
      <InfoRow
        icon="clock-outline"
        text={describeToday(t, store.hours, today)}
        actionIcon={isWeekVisible ? 'chevron-up' : 'chevron-down'}
        actionHint={t('storeDetail.hours.expandHint')}
        isExpanded={isWeekVisible}
        onPress={() => setIsWeekVisible(!isWeekVisible)}
      />
      {isWeekVisible && (
        <View style={styles.week}>
          <WeekHours hours={store.hours} today={today} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  week: { paddingBottom: spacing.sm },
});
