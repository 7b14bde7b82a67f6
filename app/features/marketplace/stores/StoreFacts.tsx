import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { MetaRow } from '../../../ui/MetaRow';
import { RatingLabel } from './RatingLabel';
import { describeStoreKind } from './storeKind';
import { useFormatStoreDistance } from './useFormatStoreDistance';

interface StoreFactsProps {
  store: Pick<Schemas['Store'], 'ratingAvg' | 'ratingCount' | 'category'> &
    Partial<Pick<Schemas['Store'], 'ownerId' | 'specialty' | 'serviceRadiusKm'>>;
  distanceKm?: number;
  isCentered?: boolean;
}

/** The line under a store's name: rating, specialty or category, and distance. */
export function StoreFacts({ store, distanceKm, isCentered }: StoreFactsProps): ReactElement {
  const { t } = useTranslation();
  const formatStoreDistance = useFormatStoreDistance();
  // Without ratings the label says "New", whereas an unclaimed store can have traded for years.
  const hasRatingLabel = store.ratingCount > 0 || store.ownerId !== null;

  return (
    <MetaRow isCentered={isCentered}>
      {hasRatingLabel && <RatingLabel listing={store} />}
      {describeStoreKind(t, store)}
      {distanceKm !== undefined && formatStoreDistance(distanceKm, store.serviceRadiusKm)}
    </MetaRow>
  );
}
