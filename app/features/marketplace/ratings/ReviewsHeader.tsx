import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { DeleteRatingButton } from './DeleteRatingButton';
import { OwnerReply } from './OwnerReply';
import type { RatedListing } from './ratedListing';
import { RatingSummaryCard } from './RatingSummaryCard';
import { Review } from './Review';
import { ReviewChecksLink } from './ReviewChecksLink';

interface ReviewsHeaderProps {
  summary: Schemas['RatingSummary'];
  listing: RatedListing;
}

/** What precedes other members' reviews: the totals, the viewer's own rating and the list's title. */
export function ReviewsHeader({ summary, listing }: ReviewsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { ratingCount, ownRating } = summary;
  const otherRatingCount = ownRating?.status === 'visible' ? ratingCount - 1 : ratingCount;

  return (
    <View style={styles.header}>
      {ratingCount > 0 && <RatingSummaryCard summary={summary} />}
      {ratingCount > 0 && <ReviewChecksLink />}
      {ownRating && (
        <>
          <SectionHeader
            title={t('ratings.ownTitle')}
            trailing={ownRating.status !== 'hidden' && <DeleteRatingButton ratingId={ownRating.id} />}
            style={styles.title}
          />
          <Card style={styles.ownCard}>
            <Review rating={ownRating}>
              <OwnerReply rating={ownRating} store={listing.store} />
              {ownRating.status === 'pending' && <Notice icon="clock-outline" message={t('ratings.pendingNotice')} />}
              {ownRating.status === 'hidden' && (
                <HiddenNotice subjectType="rating" subject={ownRating} title={ownRating.text || ownRating.authorName} />
              )}
            </Review>
          </Card>
        </>
      )}
      {otherRatingCount > 0 && (
        <SectionHeader
          title={t('ratings.reviewsTitle')}
          trailing={
            <Text variant="caption" color="textSecondary">
              {t('ratings.newestFirst')}
            </Text>
          }
          style={styles.title}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  title: { paddingHorizontal: 0, paddingTop: spacing.sm },
  ownCard: { padding: spacing.md },
});
