import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';
import { MetaRow } from '../../../ui/MetaRow';
import { Photo } from '../../../ui/Photo';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { CatalogueRow } from '../items/CatalogueRow';
import { ItemPrice } from '../items/ItemPrice';
import { usePriceText, hasLongAmount } from '../items/usePriceText';
import { useOfferText } from '../offers/useOfferText';
import { RatingLabel } from '../stores/RatingLabel';
import { useIsTextLarge } from '../../../ui/fontScale';

interface StoreItemRowProps {
  item: Schemas['Item'];
  /** The item's active offer. */
  offer: Schemas['Offer'] | undefined;
}

/** Memoized, so that a keystroke or a further page does not render it. */
export const StoreItemRow = memo(({ item, offer }: StoreItemRowProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const { formatUnitPrice } = usePriceText();
  const { formatDiscount } = useOfferText();
  const isPriceBelow = useIsTextLarge() || hasLongAmount(item);
  const discountedPrice = item.isAvailable ? (offer?.item?.discountedPrice ?? null) : null;
  // It would contradict a discounted price.
  const unitPriceText = discountedPrice === null ? formatUnitPrice(item) : null;

  const offerBadge = offer && <Badge label={formatDiscount(offer)} tone="primary" icon="ticket-percent" />;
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
      badge={item.isAvailable ? offerBadge : <Badge label={t('items.unavailable')} icon="cancel" />}
      facts={
        <>
          <MetaRow>
            {item.ratingCount > 0 && <RatingLabel listing={item} />}
            {unitPriceText ?? item.description}
          </MetaRow>
          {isPriceBelow && <View style={styles.priceLine}>{prices}</View>}
        </>
      }
      trailing={
        <>
          {item.thumbnailUrl !== null && (
            <Photo url={item.thumbnailUrl} placeholderIcon="shopping-outline" style={styles.photo} />
          )}
          {!isPriceBelow && <View style={styles.priceColumn}>{prices}</View>}
        </>
      }
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    />
  );
});

const styles = StyleSheet.create({
  photo: { width: 44, height: 44, borderRadius: radii.control },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  priceColumn: { alignItems: 'flex-end', minWidth: 60, maxWidth: '36%' },
  regularPrice: { textDecorationLine: 'line-through' },
});
