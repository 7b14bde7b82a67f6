import type { ReactElement } from 'react';

import { useFormatters } from '../../i18n/formatters';
import type { Schemas } from '../../services/api/apiTypes';
import { MetaRow } from '../../ui/MetaRow';

/** The line under an offer's title: its store and how far away that is. */
export function OfferLocation({ offer }: { offer: Schemas['NearbyOffer'] }): ReactElement {
  const { formatDistance } = useFormatters();

  return (
    <MetaRow>
      {offer.store.name}
      {formatDistance(offer.distanceKm)}
    </MetaRow>
  );
}
