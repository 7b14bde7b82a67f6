import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { useCardWidth } from '../../../ui/HorizontalRow';
import { Photo } from '../../../ui/Photo';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { PromotedBadge } from '../stores/PromotedBadge';
import { ItemPrice } from './ItemPrice';

const BASE_CARD_WIDTH = 124;

/** An item in a HorizontalRow. */
export function ItemCard({ item }: { item: Schemas['Item'] }): ReactElement {
  const navigation = useNavigation();
  const width = useCardWidth(BASE_CARD_WIDTH);

  return (
    <PressableScale
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={[styles.card, { width }]}
    >
      <Photo url={item.thumbnailUrl} placeholderIcon="shopping-outline" style={styles.photo}>
        {item.isPromoted && <PromotedBadge style={styles.promotedBadge} />}
      </Photo>
      <View style={styles.caption}>
        <Text variant="caption" weight="medium" numberOfLines={1}>
          {item.title}
        </Text>
        <ItemPrice item={item} variant="caption" />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  photo: { height: 76, borderRadius: radii.control },
  promotedBadge: { position: 'absolute', start: spacing.xs, top: spacing.xs },
  caption: { paddingHorizontal: 2 },
});
