import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePagedApiQuery } from '../../../services/api/queries';
import { NextSectionStatus } from '../../../ui/states/NextPageStatus';
import { ShowMoreButton } from '../../../ui/states/ShowMoreButton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { SourceCredit } from '../../marketplace/stores/SourceCredit';
import { SearchResultCard } from './SearchResultCard';

export function UnknownHalalHeading(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {t('search.unknownHalalTitle')}
      </Text>
      <Text color="textSecondary">{t('search.unknownHalalMessage')}</Text>
    </View>
  );
}

/** The stores that match the rest of a search for halal, and say neither yes nor no. */
export function UnknownHalalSection({ searchQuery }: { searchQuery: StoreSearchQuery }): ReactElement {
  const storesQuery = usePagedApiQuery('/stores', { query: { ...searchQuery, halalUnknown: true } });
  const stores = storesQuery.data?.filter(store => !store.hasIgnoredWords) ?? [];

  if (stores.length === 0) {
    return <NextSectionStatus query={storesQuery} />;
  }
  return (
    <>
      <UnknownHalalHeading />
      <SourceCredit stores={stores} />
      <View style={styles.stores}>
        {stores.map(store => (
          <SearchResultCard key={store.id} store={store} searchText={searchQuery.q ?? ''} />
        ))}
        <ShowMoreButton query={storesQuery} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  stores: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
