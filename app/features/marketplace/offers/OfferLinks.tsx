import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { LinkCard } from '../../../ui/LinkCard';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useHasElapsed } from '../../../ui/useHasElapsed';
import { ItemPrice } from '../items/ItemPrice';

/** The links from an offer to its item, with the price before and after the discount, and to its store. */
export function OfferLinks({ offer: { item, store, endsAt } }: { offer: Schemas['Offer'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const hasEnded = useHasElapsed(endsAt);
  const discountedPrice = item && !hasEnded ? item.discountedPrice : null;

  return (
    <>
      {item && (
        <LinkCard
          photoUrl={item.thumbnailUrl}
          placeholderIcon="shopping-outline"
          onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        >
          <Text variant="label" numberOfLines={2}>
            {item.title}
          </Text>
          <View style={styles.prices}>
            <ItemPrice item={{ ...item, price: discountedPrice ?? item.price }} variant="subtitle" />
            {discountedPrice !== null && (
              <Text variant="caption" color="textSecondary">
                {t('offers.insteadOf', { price: formatPrice(item.price, item.currency) })}
              </Text>
            )}
          </View>
        </LinkCard>
      )}
      <LinkCard
        photoUrl={store.thumbnailUrl}
        placeholderIcon="storefront-outline"
        onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
      >
        <Text variant="label" numberOfLines={2}>
          {store.name}
        </Text>
        {store.address !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {isolateText(store.address)}
          </Text>
        )}
      </LinkCard>
    </>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
