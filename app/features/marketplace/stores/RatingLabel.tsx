import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';

/** The average and the number of a store's or an item's ratings. */
export function RatingLabel({ listing }: { listing: { ratingAvg: number; ratingCount: number } }): ReactElement {
  const { t } = useTranslation();
  const { ratingCount } = listing;
  const average = listing.ratingAvg.toFixed(1);

  if (ratingCount === 0) {
    return (
      <Text variant="caption" weight="semiBold" color="primary">
        {t('stores.unrated')}
      </Text>
    );
  }
  return (
    <View accessible aria-label={t('stores.ratingLabel', { average, ratingCount })} style={styles.row}>
      <Icon name="star" size={15} color="rating" />
      <Text variant="caption" weight="bold">
        {average}
      </Text>
      <Text variant="caption" color="textSecondary">
        ({ratingCount})
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
