import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/theme';
import { StoreCardRow } from '../../marketplace/stores/StoreCardRow';

const MAX_STORE_COUNT = 10;

/** Promoted stores rank first, so the first page of `nearbyStores` has them. Renders nothing without any. */
export function PromotedStoresSection({
  nearbyStores,
}: {
  nearbyStores: Schemas['NearbyStore'][];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = nearbyStores.filter(store => store.isPromoted).slice(0, MAX_STORE_COUNT);

  if (stores.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t('home.promotedStores')} onSeeAll={() => navigation.navigate('PromotedStores')} />
      <StoreCardRow stores={stores} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
