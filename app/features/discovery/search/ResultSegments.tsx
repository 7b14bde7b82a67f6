import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import { type PagedQuery, usePagedApiQuery } from '../../../services/api/queries';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import type { SelectOption } from '../../../ui/selection';
import { spacing } from '../../../ui/theme';
import { useStoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { type ProductSort, useProductSearch } from './useProductSearch';

export type ResultSegment = 'stores' | 'products';

interface ResultSegmentsProps {
  searchText: string;
  productSort: ProductSort;
  value: ResultSegment;
  onChange: (segment: ResultSegment) => void;
}

/** Its counts come from the same cached queries as the two lists. */
export function ResultSegments({ searchText, productSort, value, onChange }: ResultSegmentsProps): ReactElement {
  const { t } = useTranslation();
  const query = useStoreSearchQuery(searchText);
  const storesQuery = usePagedApiQuery('/stores', query && { query }, { keepsPreviousData: true });
  const productsQuery = useProductSearch(searchText, productSort).itemsQuery;

  function createOption(
    segment: ResultSegment,
    { data, hasNextPage }: PagedQuery<unknown>,
  ): SelectOption<ResultSegment> {
    const name = t(`productSearch.segments.${segment}`);
    const count = data && isolateLtr(`${data.length}${hasNextPage ? '+' : ''}`);
    return { value: segment, label: count ? `${name} ${count}` : name };
  }

  return (
    <View style={styles.container}>
      <SegmentedControl
        options={[createOption('stores', storesQuery), createOption('products', productsQuery)]}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
