import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApiQuery } from '../../../../services/api/queries';
import { Chip } from '../../../../ui/Chip';
import { spacing } from '../../../../ui/theme';
import { findHolidayName, SPECIAL_HOURS_ICONS } from '../../../marketplace/stores/specialHoursHeading';
import { EMPTY_PERIOD } from './formHours';
import { type FormSpecialRange, getDateFromToday } from './formSpecialHours';

const DEFAULT_CLOSURE_DAY_COUNT = 7;

interface SpecialHoursPresetsProps {
  ranges: FormSpecialRange[];
  onAdd: (range: FormSpecialRange) => void;
}

/** Omits a holiday that `ranges` already has. */
export function SpecialHoursPresets({ ranges, onAdd }: SpecialHoursPresetsProps): ReactElement {
  const { t } = useTranslation();
  const holidaysQuery = useApiQuery('/holidays', {});
  const addedNames = ranges.map(({ label }) => findHolidayName(t, label));
  const holidays = holidaysQuery.data?.data.filter(({ name }) => !addedNames.includes(name));

  function addRangeFromToday(dayCount: number, hours: FormSpecialRange['hours']): void {
    onAdd({ label: '', startDate: getDateFromToday(0), endDate: getDateFromToday(dayCount - 1), hours });
  }

  return (
    <View style={styles.presets}>
      {holidays?.map(({ name, startDate, endDate }) => {
        const label = t(`specialHours.holidays.${name}`);
        return (
          <Chip
            key={name}
            icon={SPECIAL_HOURS_ICONS[name]}
            iconColor="landmark"
            label={label}
            onPress={() => onAdd({ label, startDate, endDate, hours: name === 'ramadan' ? [EMPTY_PERIOD] : [] })}
          />
        );
      })}
      {holidaysQuery.isLoadingError && (
        <Chip icon="refresh" label={t('specialHours.form.reloadHolidays')} onPress={holidaysQuery.refetch} />
      )}
      <Chip
        icon={SPECIAL_HOURS_ICONS.closure}
        iconColor="landmark"
        label={t('specialHours.form.closedUntil')}
        onPress={() => addRangeFromToday(DEFAULT_CLOSURE_DAY_COUNT, [])}
      />
      <Chip
        icon={SPECIAL_HOURS_ICONS.other}
        iconColor="landmark"
        label={t('specialHours.form.otherDates')}
        onPress={() => addRangeFromToday(1, [EMPTY_PERIOD])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
