import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { STAR_VALUES } from '../../../ui/Stars';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import type { RatedListing } from './ratedListing';
import { useRatingSummary } from './ratingQueries';
import { useOpenRatingForm } from './useOpenRatingForm';

/** Shows the viewer's own stars. A star opens the rating form with that star selected. */
export function RatingPrompt({ listing }: { listing: RatedListing }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const openRatingForm = useOpenRatingForm(listing);
  const ownStars = useRatingSummary(listing.target).data?.ownRating?.stars ?? 0;

  return (
    <Card style={[styles.card, !isNarrow && styles.wideCard]}>
      <PressableScale onPress={() => openRatingForm()} style={styles.label}>
        <Text variant="label">{t(ownStars > 0 ? 'ratings.edit' : 'ratings.add')}</Text>
      </PressableScale>
      <View style={styles.stars}>
        {STAR_VALUES.map(starValue => (
          <PressableScale
            key={starValue}
            aria-label={t('ratings.starCount', { count: starValue })}
            onPress={() => openRatingForm(starValue)}
            style={styles.star}
          >
            <Icon name={starValue <= ownStars ? 'star' : 'star-outline'} color="rating" size={30} />
          </PressableScale>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 6 },
  wideCard: { flexDirection: 'row', justifyContent: 'space-between', paddingStart: spacing.md, paddingEnd: spacing.xs },
  label: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  stars: { flexDirection: 'row' },
  star: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
