import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { EmptyState } from '../../../ui/states/EmptyState';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import type { RatedListing } from './ratedListing';

interface NoReviewsStateProps {
  summary: Schemas['RatingSummary'];
  listing: RatedListing;
}

export function NoReviewsState({ summary, listing }: NoReviewsStateProps): ReactElement | null {
  const { t } = useTranslation();
  const canRate = listing.store.allowedActions.includes('rate');

  // The summary counts the ratings of blocked users, and the list omits them.
  if (summary.ratingCount > 0) {
    return (
      <Text color="textSecondary" style={styles.blockedMessage}>
        {t('moderation.blockedReviewsHidden')}
      </Text>
    );
  }
  if (summary.ownRating) {
    return null;
  }
  return (
    <EmptyState
      illustration="star"
      title={t('ratings.emptyTitle')}
      message={t(canRate ? 'ratings.emptyMessage' : 'ratings.emptyOwnerMessage')}
      isCompact
    />
  );
}

const styles = StyleSheet.create({
  blockedMessage: { paddingHorizontal: spacing.lg },
});
