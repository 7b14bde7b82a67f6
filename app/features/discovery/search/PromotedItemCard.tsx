import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Card, CardSummary } from '../../../ui/Card';
import { useCardWidth } from '../../../ui/HorizontalRow';
import { Photo } from '../../../ui/Photo';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { ItemPrice } from '../../marketplace/items/ItemPrice';
import { PromotedBadge } from '../../marketplace/stores/PromotedBadge';
import { StoreByline } from '../../marketplace/stores/StoreByline';

const BASE_CARD_WIDTH = 272;

export function PromotedItemCard({ item }: { item: Schemas['PromotedItem'] }): ReactElement {
  const navigation = useNavigation();
  const width = useCardWidth(BASE_CARD_WIDTH);

  return (
    <Card onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })} style={[styles.card, { width }]}>
      <Photo url={item.thumbnailUrl} placeholderIcon="shopping-outline" style={styles.photo} />
      <CardSummary style={styles.summary}>
        <Text variant="label" numberOfLines={1}>
          {item.title}
        </Text>
        <StoreByline storeName={item.storeName} distanceKm={item.distanceKm} />
        <View style={styles.footer}>
          <ItemPrice item={item} variant="subtitle" />
          <PromotedBadge />
        </View>
      </CardSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  photo: { width: 80, height: 80, borderRadius: radii.control },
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
