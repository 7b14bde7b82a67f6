import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/states/EmptyState';
import { PaginatedList } from '../../ui/states/PaginatedList';
import { QueryView } from '../../ui/states/QueryView';
import { useIsStoreOwner } from '../stores/useIsStoreOwner';
import type { RatedListing } from './ratedListing';
import { ReviewRow } from './ReviewRow';
import { ReviewsHeader } from './ReviewsHeader';
import { ReviewsSkeleton } from './ReviewsSkeleton';
import { useRatings, useRatingSummary } from './ratingQueries';

export function ReviewsSection({ listing }: { listing: RatedListing }): ReactElement {
  const { t } = useTranslation();
  const isOwner = useIsStoreOwner(listing.store);
  const summaryQuery = useRatingSummary(listing.target);
  const ratingsQuery = useRatings(listing.target);

  function refetchQueries(): void {
    summaryQuery.refetch();
    ratingsQuery.refetch();
  }

  return (
    <QueryView
      query={{ data: summaryQuery.data, error: summaryQuery.error, refetch: refetchQueries }}
      skeleton={<ReviewsSkeleton />}
      isCompact
    >
      {summary => (
        <PaginatedList
          query={ratingsQuery}
          header={<ReviewsHeader summary={summary} listing={listing} />}
          renderItem={rating => rating.id !== summary.ownRating?.id && <ReviewRow rating={rating} listing={listing} />}
          rowGap={0}
          skeleton={<ReviewsSkeleton />}
          emptyState={
            !summary.ownRating && (
              <EmptyState
                illustration="star"
                title={t('ratings.emptyTitle')}
                message={t(isOwner ? 'ratings.emptyOwnerMessage' : 'ratings.emptyMessage')}
                isCompact
              />
            )
          }
        />
      )}
    </QueryView>
  );
}
