import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { useOfflineResults } from '../../../services/api/useOfflineResults';
import { Badge } from '../../../ui/Badge';
import { RowCard } from '../../../ui/RowCard';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { StoreFacts } from '../../marketplace/stores/StoreFacts';

const MAX_STORE_COUNT = 5;

function CachedStoreCard({ store, loadedAt }: { store: Schemas['Store']; loadedAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();

  return (
    <RowCard photoUrl={store.thumbnailUrl} onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}>
      <Text variant="subtitle" numberOfLines={1}>
        {store.name}
      </Text>
      <StoreFacts store={store} />
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {store.address}
      </Text>
      <Badge
        icon="cloud-off-outline"
        label={t('offline.savedCopy', { age: formatRelativeTime(loadedAt) })}
        style={styles.badge}
      />
    </RowCard>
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
      <View style={styles.cards}>
        {cachedStores.map(({ result: store, loadedAt }) => (
          <CachedStoreCard key={store.id} store={store} loadedAt={loadedAt} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
