import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatters } from '../../../../i18n/formatters';
import { Text } from '../../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../../ui/theme';
import type { AnalyticsDay } from '../statistics';
import { MAX_LABEL_SCALE } from './chartLayout';

interface ChartColumnProps {
  day: AnalyticsDay;
  barHeight: number;
  isSelected: boolean;
  hasValueLabel: boolean;
  onSelect: () => void;
}

/** Lies over one bar, as its touch target, its value label and its text for screen readers. */
export function ChartColumn({ day, barHeight, isSelected, hasValueLabel, onSelect }: ChartColumnProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const facts = [
    formatDate(day.date, 'EEEE d MMMM'),
    t('analytics.viewCount', { count: day.views }),
    ...(day.isPromoted ? [t('analytics.promotedDay')] : []),
  ];

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={facts.join('. ')}
      onPress={onSelect}
      style={styles.column}
    >
      <View style={[styles.label, { bottom: barHeight + spacing.xs }]}>
        {isSelected && (
          <View style={styles.tooltip}>
            <View style={styles.tooltipArrow} />
            <Text variant="caption" weight="bold" color="background" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {day.views}
            </Text>
          </View>
        )}
        {!isSelected && hasValueLabel && (
          <Text variant="labelSmall" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {day.views}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { flex: 1, alignItems: 'center' },
  label: { position: 'absolute', alignItems: 'center', width: 72, pointerEvents: 'none' },
  tooltip: {
    alignItems: 'center',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.text,
  },
  tooltipArrow: {
    position: 'absolute',
    bottom: -3,
    width: 8,
    height: 8,
    backgroundColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
}));
