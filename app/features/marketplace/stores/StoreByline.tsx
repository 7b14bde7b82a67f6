import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useFormatStoreDistance } from './useFormatStoreDistance';

interface StoreBylineProps {
  storeName: string;
  distanceKm: number;
  serviceRadiusKm?: number | null;
}

/** The line under the title of an item or an offer. `storeName` is truncated, so that the distance stays on the line. */
export function StoreByline({ storeName, distanceKm, serviceRadiusKm }: StoreBylineProps): ReactElement {
  const formatStoreDistance = useFormatStoreDistance();

  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.storeName}>
        {storeName}
      </Text>
      <Icon name="circle-small" size={16} color="outline" />
      <Text variant="caption" color="textSecondary" style={styles.distance}>
        {formatStoreDistance(distanceKm, serviceRadiusKm)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  storeName: { flexShrink: 1 },
  distance: { flexShrink: 0 },
});
