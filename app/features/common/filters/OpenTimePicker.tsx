import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Chip } from '../../../ui/Chip';
import { useIsTextLarge } from '../../../ui/fontScale';
import { HorizontalRow } from '../../../ui/HorizontalRow';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { updateSearchFilters } from './searchFiltersSlice';
import { listTimeSlots } from './timeSlots';

/** The content of a sheet that sets the `openAt` filter. */
export function OpenTimePicker({ onSelect }: { onSelect: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const isTextLarge = useIsTextLarge();
  const openAt = useAppSelector(state => state.searchFilters.openAt);
  const [days] = useState(() => listTimeSlots(new Date()));
  const [selectedDay, setSelectedDay] = useState(
    days.find(day => openAt && day.timestamps.includes(openAt)) ?? days[0],
  );
  const relativeDayNames = [t('discovery.today'), t('discovery.tomorrow')];

  function selectTime(timestamp: string): void {
    dispatch(updateSearchFilters({ openAt: timestamp }));
    onSelect();
  }

  return (
    <>
      <View style={styles.days}>
        <HorizontalRow gap={spacing.sm}>
          {days.map(day => (
            <Chip
              key={day.dayOffset}
              label={relativeDayNames[day.dayOffset] ?? formatDate(day.dayStart, 'EEEE')}
              isSelected={day === selectedDay}
              onPress={() => setSelectedDay(day)}
            />
          ))}
        </HorizontalRow>
      </View>
      <View style={styles.grid}>
        {selectedDay?.timestamps.map(timestamp => (
          <View key={timestamp} style={[styles.cell, isTextLarge && styles.wideCell]}>
            <Chip
              label={formatDate(timestamp, 'HH:mm')}
              isSelected={timestamp === openAt}
              onPress={() => selectTime(timestamp)}
              style={styles.time}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('discovery.openTimeHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  wideCell: { width: '33.3%' },
  time: { justifyContent: 'center', paddingHorizontal: 0, borderRadius: radii.control },
});
