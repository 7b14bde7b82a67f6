import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { useOfflineResults } from '../../../services/api/useOfflineResults';
import { Badge } from '../../../ui/Badge';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/theme';
import { SourceCredit } from '../../marketplace/stores/SourceCredit';
import { StoreRowCard } from '../../marketplace/stores/StoreRowCard';
import { useMeasureDistance } from '../../marketplace/stores/useMeasureDistance';

const MAX_STORE_COUNT = 5;

function CachedStoreCard({
  store,
  loadedAt,
}: {
  store: Schemas['StoreDetail'];
  loadedAt: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const measureDistance = useMeasureDistance();
  const { category, lat, lng } = store;
  // Only an owner's own draft lacks these.
  if (category === null || lat === null || lng === null) {
    return null;
  }

  return (
    <StoreRowCard
      store={{ ...store, category, lat, lng, hasOffer: false, distanceKm: measureDistance(store) }}
      footer={
        <Badge
          icon="cloud-off-outline"
          label={t('offline.savedCopy', { age: formatRelativeTime(loadedAt) })}
          style={styles.badge}
        />
      }
    />
  );
}

/** While offline, lists the stores whose pages open from the cache. */
export function RecentlyViewedSection(): ReactElement | null {
  const { t } = useTranslation();
  const cachedStores = useOfflineResults('/stores/{id}').slice(0, MAX_STORE_COUNT);
  if (cachedStores.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={t('offline.recentlyViewed')} />
      <SourceCredit stores={cachedStores.map(({ result }) => result)} />
      <View style={styles.cards}>
        {cachedStores.map(({ result: store, loadedAt }) => (
          <CachedStoreCard key={store.id} store={store} loadedAt={loadedAt} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: spacing.lg },
  badge: { alignSelf: 'flex-start' },
});
