import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters';
import type { Schemas } from '../../services/api/apiTypes';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

/** The line under an offer's title. A long store name is truncated, so that the distance stays on the line. */
export function OfferLocation({ offer }: { offer: Schemas['NearbyOffer'] }): ReactElement {
  const { formatDistance } = useFormatters();

  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.storeName}>
        {offer.store.name}
      </Text>
      <Icon name="circle-small" size={16} color="outline" />
      <Text variant="caption" color="textSecondary" style={styles.distance}>
        {formatDistance(offer.distanceKm)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  storeName: { flexShrink: 1 },
  distance: { flexShrink: 0 },
});
