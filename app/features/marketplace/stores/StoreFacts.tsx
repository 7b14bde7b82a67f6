import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { MetaRow } from '../../../ui/MetaRow';
import { RatingLabel } from './RatingLabel';

interface StoreFactsProps {
  store: Pick<Schemas['Store'], 'ratingAvg' | 'ratingCount' | 'category'>;
  distanceKm?: number;
}

/** The line under a store's name: rating, category and distance. */
export function StoreFacts({ store, distanceKm }: StoreFactsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  return (
    <MetaRow>
      <RatingLabel listing={store} />
      {store.category && t(`categories.${store.category}`)}
      {distanceKm !== undefined && formatDistance(distanceKm)}
    </MetaRow>
  );
}
