import { useNavigation } from '@react-navigation/native';
import { type QueryState, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters';
import type { Schemas } from '../../services/api/apiTypes';
import { useIsOnline } from '../../services/api/connectivity';
import { Badge } from '../../ui/Badge';
import { RowCard } from '../../ui/RowCard';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { StoreFacts } from '../stores/StoreFacts';

const MAX_STORE_COUNT = 5;

interface CachedStore {
  store: Schemas['Store'];
  loadedAt: string;
}

/** Most recently loaded first. */
function useCachedStores(): CachedStore[] {
  const storeQueries = useQueryClient()
    .getQueryCache()
    .findAll({ queryKey: ['/stores/{id}'] });

  return storeQueries
    .map(query => query.state as QueryState<Schemas['Store']>)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
    .flatMap(({ data, dataUpdatedAt }) =>
      data ? [{ store: data, loadedAt: new Date(dataUpdatedAt).toISOString() }] : [],
    )
    .slice(0, MAX_STORE_COUNT);
}

function CachedStoreCard({ store, loadedAt }: CachedStore): ReactElement {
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
  const isOnline = useIsOnline();
  const cachedStores = useCachedStores();
  if (isOnline || cachedStores.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={t('offline.recentlyViewed')} />
      <View style={styles.cards}>
        {cachedStores.map(cachedStore => (
          <CachedStoreCard key={cachedStore.store.id} {...cachedStore} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
