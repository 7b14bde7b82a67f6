import type { ReactElement } from 'react';

import type { Schemas } from '../../../services/api/apiTypes';
import { Text } from '../../../ui/Text';
import { DiscountBadge } from './DiscountBadge';
import { OfferConditionsPreview } from './OfferConditions';

/** The top of an offer's card. */
export function OfferHeading({ offer }: { offer: Schemas['Offer'] }): ReactElement {
  return (
    <>
      <DiscountBadge offer={offer} />
      <Text variant="subtitle" numberOfLines={2}>
        {offer.title}
      </Text>
      <OfferConditionsPreview offer={offer} />
    </>
  );
}
