import type { ReactElement } from 'react';

import { PaginatedList } from '../../../ui/states/PaginatedList';
import { QueryView } from '../../../ui/states/QueryView';
import { NoReviewsState } from './NoReviewsState';
import type { RatedListing } from './ratedListing';
import { useRatings, useRatingSummary } from './ratingQueries';
import { ReviewRow } from './ReviewRow';
import { ReviewsHeader } from './ReviewsHeader';
import { ReviewsSkeleton } from './ReviewsSkeleton';

export function ReviewsSection({ listing }: { listing: RatedListing }): ReactElement {
  const summaryQuery = useRatingSummary(listing.target);
  const ratingsQuery = useRatings(listing.target);

  function refetchQueries(): void {
    summaryQuery.refetch();
    ratingsQuery.refetch();
  }

  return (
    <QueryView
      query={{ data: summaryQuery.data, error: summaryQuery.error, refetch: refetchQueries }}
      skeleton={<ReviewsSkeleton hasSummary />}
      isCompact
    >
      {summary => (
        <PaginatedList
          query={ratingsQuery}
          header={<ReviewsHeader summary={summary} listing={listing} />}
          renderItem={rating => rating.id !== summary.ownRating?.id && <ReviewRow rating={rating} listing={listing} />}
          rowGap={0}
          skeleton={<ReviewsSkeleton />}
          emptyState={<NoReviewsState summary={summary} listing={listing} />}
        />
      )}
    </QueryView>
  );
}
