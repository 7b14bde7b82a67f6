import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '../../../services/api/apiTypes';
import { RowCard } from '../../../ui/RowCard';
import { Text } from '../../../ui/Text';
import { ListingTitle } from '../stores/ListingTitle';
import { ItemFacts } from './ItemFacts';

export function ItemRowCard({ item }: { item: Schemas['Item'] }): ReactElement {
  const navigation = useNavigation();

  return (
    <RowCard
      photoUrl={item.thumbnailUrl}
      placeholderIcon="shopping-outline"
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    >
      <ListingTitle title={item.title} isPromoted={item.isPromoted} />
      {item.description !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {item.description}
        </Text>
      )}
      <ItemFacts item={item} />
    </RowCard>
  );
}
