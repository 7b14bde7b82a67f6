import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { getDatePattern } from '../stores/openingHours';
import { getSpecialHoursHeading } from '../stores/specialHoursHeading';
import { describePeriods } from './hoursText';

export function SpecialHours({ range }: { range: Schemas['Store']['specialHours'][number] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { icon, title } = getSpecialHoursHeading(t, range.label, range.hours === null);
  const startDate = formatDate(range.startDate, 'd MMMM');
  const endDate = formatDate(range.endDate, getDatePattern(range.endDate, range.startDate));

  return (
    <View accessible style={styles.block}>
      <Icon name={icon} size={26} color="landmark" />
      <View style={[styles.content, !isNarrow && styles.wideContent]}>
        <View style={!isNarrow && styles.wideHeading}>
          <Text variant="label">{isolateText(title)}</Text>
          <Text variant="caption" color="textSecondary">
            {range.startDate === range.endDate ? startDate : t('specialHours.dateRange', { startDate, endDate })}
          </Text>
        </View>
        <View>
          {describePeriods(t, range.hours ?? undefined).map(period => (
            <Text key={period} variant="label" color="landmark">
              {period}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.landmarkContainer,
  },
  content: { flex: 1 },
  wideContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wideHeading: { flex: 1 },
}));
