import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '../../services/api/apiTypes';
import { Text } from '../../ui/Text';
import { ItemFacts } from '../items/ItemFacts';
import { ListingTitle } from '../stores/ListingTitle';
import { ItemMenu } from './ItemMenu';
import { MenuRowCard } from './MenuRowCard';

export function OwnItemCard({ item }: { item: Schemas['Item'] }): ReactElement {
  const navigation = useNavigation();

  return (
    <MenuRowCard
      photoUrl={item.thumbnailUrl}
      menu={<ItemMenu item={item} />}
      footer={<ItemFacts item={item} />}
      onPress={() => navigation.navigate('ItemForm', { storeId: item.storeId, itemId: item.id })}
    >
      <ListingTitle title={item.title} isPromoted={item.isPromoted} />
      {item.description !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {item.description}
        </Text>
      )}
    </MenuRowCard>
  );
}
