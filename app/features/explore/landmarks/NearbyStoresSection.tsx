import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApiQuery } from '../../../services/api/queries';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/theme';
import { DEFAULT_RADIUS_KM } from '../../common/location/radius';
import { StoreCardRow } from '../../marketplace/stores/StoreCardRow';

const MAX_STORE_COUNT = 10;

/** The stores around `landmark`, with their distances from it. Renders nothing unless there is one. */
export function NearbyStoresSection({ landmark: { lat, lng } }: { landmark: Coordinates }): ReactElement | null {
  const { t } = useTranslation();
  const query = { lat, lng, radius: DEFAULT_RADIUS_KM, limit: MAX_STORE_COUNT };
  const stores = useApiQuery('/stores', { query }).data?.data ?? [];

  if (stores.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('landmarks.nearbyStores')} style={styles.header} />
      <StoreCardRow stores={stores} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs },
});
