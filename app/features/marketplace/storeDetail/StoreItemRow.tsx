import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';
import { MetaRow } from '../../../ui/MetaRow';
import { Text } from '../../../ui/Text';
import { CatalogueRow } from '../items/CatalogueRow';
import { ItemPrice } from '../items/ItemPrice';
import { usePriceText } from '../items/usePriceText';
import { useOfferText } from '../offers/useOfferText';
import { RatingLabel } from '../stores/RatingLabel';

interface StoreItemRowProps {
  item: Schemas['Item'];
  /** The item's active offer. */
  offer: Schemas['Offer'] | undefined;
}

export function StoreItemRow({ item, offer }: StoreItemRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const { formatUnitPrice } = usePriceText();
  const { formatDiscount } = useOfferText();
  const discountedPrice = item.isAvailable ? (offer?.item?.discountedPrice ?? null) : null;

  const prices =
    discountedPrice === null ? (
      <ItemPrice item={item} variant="body" color={item.isAvailable ? 'text' : 'textSecondary'} />
    ) : (
      <>
        <ItemPrice item={{ ...item, price: discountedPrice }} variant="body" />
        <Text variant="caption" color="textSecondary" style={styles.regularPrice}>
          {formatPrice(item.price, item.currency)}
        </Text>
      </>
    );

  return (
    <CatalogueRow
      item={item}
      badge={offer && <Badge label={formatDiscount(offer)} tone="primary" icon="ticket-percent" />}
      facts={
        <MetaRow>
          {item.ratingCount > 0 && <RatingLabel listing={item} />}
          {formatUnitPrice(item) ?? item.description}
        </MetaRow>
      }
      trailing={<View style={styles.prices}>{prices}</View>}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    />
  );
}

const styles = StyleSheet.create({
  prices: { alignItems: 'flex-end', minWidth: 60, maxWidth: '36%' },
  regularPrice: { textDecorationLine: 'line-through' },
});
