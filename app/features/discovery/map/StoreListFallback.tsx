import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePagedApiQuery } from '../../../services/api/queries';
import { LimitedFontScale } from '../../../ui/fontScale';
import { Notice } from '../../../ui/Notice';
import { spacing } from '../../../ui/theme';
import { NoStoresState } from '../../common/filters/NoStoresState';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { StoreList } from '../../marketplace/stores/StoreList';
import { ResultsHeading } from './ResultsHeading';

/** Replaces the map in a build that has no MapView. */
export function StoreListFallback({ searchQuery }: { searchQuery: StoreSearchQuery }): ReactElement {
  const { t } = useTranslation();
  const storesQuery = usePagedApiQuery('/stores', { query: searchQuery });

  return (
    <StoreList
      query={storesQuery}
      header={
        <View style={styles.header}>
          <LimitedFontScale>
            <Notice tone="neutral" message={t('map.unavailable')} />
            <ResultsHeading query={storesQuery} />
          </LimitedFontScale>
        </View>
      }
      searchQuery={searchQuery}
      emptyState={<NoStoresState searchQuery={searchQuery} isCompact />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
