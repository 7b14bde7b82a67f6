import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Stars } from '../../../ui/Stars';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';

const CAPTION_DIGIT_WIDTH = 8;
const MIN_BARS_WIDTH = 106;

/** The average and the histogram of a listing that has at least one rating. */
export function RatingSummaryCard({ summary }: { summary: Schemas['RatingSummary'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { ratingCount, histogram } = summary;
  const average = summary.ratingAvg.toFixed(1);
  // Every count takes the same width, so that the bars share one scale.
  const countWidth = String(ratingCount).length * CAPTION_DIGIT_WIDTH * fontScale;

  return (
    <Card style={styles.card}>
      <View accessible aria-label={t('stores.ratingLabel', { average, ratingCount })} style={styles.average}>
        <Text variant="display">{average}</Text>
        <Stars value={Number(average)} />
        <Text variant="caption" color="textSecondary">
          {t('ratings.ratingCount', { count: ratingCount })}
        </Text>
      </View>
      <View style={[styles.histogram, { flexBasis: MIN_BARS_WIDTH + countWidth }]}>
        {histogram.map(({ stars, count }) => (
          <View
            key={stars}
            accessible
            aria-label={`${t('ratings.starCount', { count: stars })}: ${t('ratings.ratingCount', { count })}`}
            style={styles.row}
          >
            <Text variant="caption" weight="semiBold">
              {stars}
            </Text>
            <Icon name="star" size={12} color="outline" />
            <View style={styles.track}>
              {count > 0 && <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />}
            </View>
            <View style={[styles.count, { minWidth: countWidth }]}>
              <Text variant="caption" color="textSecondary">
                {count}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  average: { alignItems: 'center', gap: 2 },
  histogram: { flexGrow: 1, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 8,
    marginHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBackground,
  },
  bar: { minWidth: 6, borderRadius: radii.pill, backgroundColor: colors.rating },
  count: { alignItems: 'flex-end' },
}));
