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
import { ProductResultRow } from './ProductResultRow';
import type { ProductSort } from './useProductSearch';

interface RelatedProductsSectionProps {
  searchQuery: StoreSearchQuery;
  searchText: string;
  sort: ProductSort;
}

/** The items that seem to have the searched product only as an ingredient. A title can mislead, so they stay in reach. */
export function RelatedProductsSection({ searchQuery, searchText, sort }: RelatedProductsSectionProps): ReactElement {
  const { t } = useTranslation();
  const itemsQuery = usePagedApiQuery('/related-items', { query: { ...searchQuery, q: searchText, sort } });
  const items = itemsQuery.data ?? [];

  if (items.length === 0) {
    return <NextSectionStatus query={itemsQuery} />;
  }
  return (
    <>
      <Text role="heading" variant="title" style={styles.heading}>
        {t('productSearch.relatedTitle')}
      </Text>
      <SourceCredit stores={items.map(item => item.store)} />
      <View style={styles.items}>
        {items.map(item => (
          <ProductResultRow key={item.id} item={item} sort={sort} isCheapest={false} searchText={searchText} />
        ))}
      </View>
      <View style={styles.footer}>
        <ShowMoreButton query={itemsQuery} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  items: { paddingHorizontal: spacing.lg },
  footer: { padding: spacing.lg },
});
