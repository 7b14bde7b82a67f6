import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../ui/Badge';
import { type Discount, useOfferText } from './useOfferText';

export function DiscountBadge({ offer }: { offer: Discount }): ReactElement {
  const { formatDiscount } = useOfferText();
  const tone = offer.discountType === 'free' ? 'successFilled' : 'primaryFilled';

  return <Badge label={formatDiscount(offer)} tone={tone} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', maxWidth: '100%' },
});
