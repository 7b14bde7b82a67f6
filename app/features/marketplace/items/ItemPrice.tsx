import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../ui/Text';
import { isItemFree, type PricedItem, usePriceText } from './usePriceText';

interface ItemPriceProps {
  item: PricedItem;
  variant: 'caption' | 'body' | 'subtitle' | 'headline' | 'display';
  color?: 'primary' | 'text' | 'textSecondary' | 'success';
}

export function ItemPrice({ item, variant, color = 'primary' }: ItemPriceProps): ReactElement {
  const { formatItemPrice } = usePriceText();

  return (
    <Text variant={variant} weight="bold" color={isItemFree(item) ? 'success' : color} style={styles.price}>
      {/* With a no-break space beside the currency, a price wider than its card would wrap between two digits. */}
      {formatItemPrice(item).replace('\u00A0', ' ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 1 },
});
