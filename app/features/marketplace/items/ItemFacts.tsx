import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { spacing } from '../../../ui/theme';
import { RatingLabel } from '../stores/RatingLabel';
import { ItemPrice } from './ItemPrice';

/** The line under an item's title: price and rating. */
export function ItemFacts({ item, isLarge }: { item: Schemas['Item']; isLarge?: boolean }): ReactElement {
  return (
    <View style={styles.row}>
      <ItemPrice item={item} variant={isLarge ? 'headline' : 'subtitle'} />
      {item.ratingCount > 0 && <RatingLabel listing={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingEnd: spacing.xs,
  },
});
