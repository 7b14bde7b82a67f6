import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../../i18n/formatters';
import { Icon } from '../../../../ui/Icon';
import { PressableScale } from '../../../../ui/PressableScale';
import { Text } from '../../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '../../../../ui/theme';
import type { DaySelectionProps } from './BarChart';

/** Describes the selected day and moves the selection, since 30 bars are too narrow to tap exactly. */
export function DayStepper({ days, selectedDay, onSelect }: DaySelectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const viewCountText = t('analytics.viewCount', { count: selectedDay.views });

  function renderStepButton(offset: -1 | 1): ReactElement {
    const adjacentDay = days[days.indexOf(selectedDay) + offset];
    return (
      <PressableScale
        aria-label={t(offset < 0 ? 'analytics.previousDay' : 'analytics.nextDay')}
        disabled={!adjacentDay}
        onPress={() => adjacentDay && onSelect(adjacentDay.date)}
        style={[styles.button, !adjacentDay && styles.disabled]}
      >
        <Icon name={offset < 0 ? 'chevron-left' : 'chevron-right'} size={24} />
      </PressableScale>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStepButton(-1)}
      <View accessible aria-live="polite" style={styles.summary}>
        <Text variant="label" isCentered>
          {formatDate(selectedDay.date, 'EEEE d MMMM')}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {selectedDay.isPromoted ? `${viewCountText} · ${t('analytics.promotedDay')}` : viewCountText}
        </Text>
      </View>
      {renderStepButton(1)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.inputBackground },
  button: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_TARGET },
  disabled: { opacity: 0.3 },
  summary: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs },
}));
