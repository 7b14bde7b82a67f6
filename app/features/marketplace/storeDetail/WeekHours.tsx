import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { WEEKDAYS } from '../stores/openingHours';
import { describePeriods } from './hoursText';
import { useIsTextLarge } from '../../../ui/fontScale';

interface WeekHoursProps {
  hours: Schemas['Store']['hours'];
  today: Schemas['Weekday'] | undefined;
}

export function WeekHours({ hours, today }: WeekHoursProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();

  return (
    <View>
      {WEEKDAYS.map(weekday => {
        const variant = weekday === today ? 'label' : 'body';
        return (
          <View
            key={weekday}
            accessible
            style={[styles.day, !isTextLarge && styles.row, weekday === today && styles.today]}
          >
            <Text variant={variant}>{t(`stores.weekdays.${weekday}`)}</Text>
            <View>
              {describePeriods(t, hours[weekday]).map((period, periodIndex) => (
                <Text key={periodIndex} variant={variant} color={hours[weekday] ? 'text' : 'error'}>
                  {period}
                </Text>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  day: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.badge,
  },
  today: { backgroundColor: colors.inputBackground },
}));
