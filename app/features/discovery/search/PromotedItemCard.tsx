import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Card, CardSummary } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { ListingPhoto } from '../../common/categories/ListingPhoto';
import { ItemPrice } from '../../marketplace/items/ItemPrice';
import { PromotedBadge } from '../../marketplace/stores/PromotedBadge';
import { StoreByline } from '../../marketplace/stores/StoreByline';
import { useIsTextLarge } from '../../../ui/fontScale';
import { hasLongAmount } from '../../marketplace/items/usePriceText';

export function PromotedItemCard({ item, width }: { item: Schemas['PromotedItem']; width?: number }): ReactElement {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const isPriceLong = hasLongAmount(item);
  const needsFullWidth = isTextLarge && isPriceLong;

  return (
    <Card onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })} style={[styles.card, { width }]}>
      {!needsFullWidth && <ListingPhoto url={item.thumbnailUrl} category={item.storeCategory} size={80} />}
      <CardSummary style={styles.summary}>
        <Text variant="label" numberOfLines={isTextLarge ? 2 : 1}>
          {item.title}
        </Text>
        <StoreByline
          storeName={item.storeName}
          distanceKm={item.distanceKm}
          serviceRadiusKm={item.storeServiceRadiusKm}
        />
        <View style={styles.footer}>
          <ItemPrice item={item} variant={isPriceLong ? 'body' : 'subtitle'} />
          <PromotedBadge />
        </View>
      </CardSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  summary: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginTop: spacing.sm,
  },
});
