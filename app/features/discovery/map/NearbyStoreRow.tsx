import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { Photo } from '../../../ui/Photo';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { OpenStatusLabel } from '../../marketplace/stores/OpenStatusLabel';
import { PromotedBadge } from '../../marketplace/stores/PromotedBadge';
import { StoreFacts } from '../../marketplace/stores/StoreFacts';
import { DirectionLabel } from './DirectionLabel';

interface NearbyStoreRowProps {
  store: Schemas['NearbyStore'];
  origin: Coordinates;
  /** Called in addition to opening the store. */
  onOpen?: () => void;
}

export function NearbyStoreRow({ store, origin, onOpen }: NearbyStoreRowProps): ReactElement {
  const navigation = useNavigation();

  function openStore(): void {
    onOpen?.();
    navigation.navigate('StoreDetail', { storeId: store.id });
  }

  return (
    <PressableScale onPress={openStore} style={styles.row}>
      <Photo url={store.thumbnailUrl} style={styles.photo} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {store.name}
          </Text>
          {store.isPromoted && <PromotedBadge />}
        </View>
        <View style={styles.line}>
          <StoreFacts store={store} />
          <OpenStatusLabel openStatus={store.openStatus} isCompact />
        </View>
      </View>
      <DirectionLabel origin={origin} destination={store} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  photo: { width: 50, height: 50, marginEnd: spacing.xs, borderRadius: radii.control },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
