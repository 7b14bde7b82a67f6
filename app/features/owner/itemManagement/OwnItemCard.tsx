import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '../../../services/api/apiTypes';
import { Text } from '../../../ui/Text';
import { ItemPrice } from '../../marketplace/items/ItemPrice';
import { ListingTitle } from '../../marketplace/stores/ListingTitle';
import { RatingLabel } from '../../marketplace/stores/RatingLabel';
import { ItemMenu } from './ItemMenu';
import { MenuRowCard } from './MenuRowCard';

export function OwnItemCard({ item }: { item: Schemas['Item'] }): ReactElement {
  const navigation = useNavigation();

  return (
    <MenuRowCard
      photoUrl={item.thumbnailUrl}
      placeholderIcon="shopping-outline"
      menu={<ItemMenu item={item} />}
      footer={<ItemPrice item={item} variant="subtitle" />}
      onPress={() => navigation.navigate('ItemForm', { storeId: item.storeId, itemId: item.id })}
    >
      <ListingTitle title={item.title} isPromoted={item.isPromoted} />
      {item.description !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {item.description}
        </Text>
      )}
      {item.ratingCount > 0 && <RatingLabel listing={item} />}
    </MenuRowCard>
  );
}
