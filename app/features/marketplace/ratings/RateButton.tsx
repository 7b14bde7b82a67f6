import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';
import type { RatedListing } from './ratedListing';
import { useRatingSummary } from './ratingQueries';
import { useOpenRatingForm } from './useOpenRatingForm';

/** The main action of a screen that shows a ReviewsSection. */
export function RateButton({ listing }: { listing: RatedListing }): ReactElement {
  const { t } = useTranslation();
  const openRatingForm = useOpenRatingForm(listing);
  const ownRating = useRatingSummary(listing.target).data?.ownRating;

  return <Button label={t(ownRating ? 'ratings.edit' : 'ratings.add')} icon="star-outline" onPress={openRatingForm} />;
}
