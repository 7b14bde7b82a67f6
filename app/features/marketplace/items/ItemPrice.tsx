import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Text } from '../../../ui/Text';

interface ItemPriceProps {
  item: Pick<Schemas['Item'], 'price' | 'currency'>;
  variant: 'caption' | 'body' | 'subtitle' | 'headline';
  color?: 'primary' | 'text';
}

export function ItemPrice({ item, variant, color = 'primary' }: ItemPriceProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isFree = item.price === 0;
  // With a no-break space beside the currency, a price wider than its card would wrap between two digits.
  const priceText = formatPrice(item.price, item.currency).replace('\u00A0', ' ');

  return (
    <Text variant={variant} weight="bold" color={isFree ? 'success' : color} style={styles.price}>
      {isFree ? t('items.free') : priceText}
    </Text>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 1 },
});
