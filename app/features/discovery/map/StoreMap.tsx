import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/services';
import { LimitedFontScale } from '../../../ui/fontScale';
import { spacing } from '../../../ui/theme';
import { useStoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { StoreListFallback } from './StoreListFallback';
import { type StoreListing, StoreMapContent } from './StoreMapContent';
import { NoOriginView } from '../../common/location/NoOriginView';

interface StoreMapProps {
  searchText?: string;
  /** Replaces the matching stores on the map. */
  listing?: StoreListing;
  /** Floats above the top of the map. */
  header?: ReactNode;
  /** Floats above the bottom of the map, until a preview card replaces it. */
  banner?: ReactNode;
}

/** The stores that match the current origin and filters: on a map, or in a list where there is no map. */
export function StoreMap({ searchText, listing, header, banner }: StoreMapProps): ReactElement {
  const { MapView } = useServices();
  const searchQuery = useStoreSearchQuery(searchText);

  if (searchQuery && MapView) {
    return (
      <StoreMapContent MapView={MapView} searchQuery={searchQuery} listing={listing} header={header} banner={banner} />
    );
  }
  return (
    <>
      {header}
      <View style={styles.banner}>
        <LimitedFontScale>{banner}</LimitedFontScale>
      </View>
      {searchQuery ? <StoreListFallback searchQuery={searchQuery} /> : <NoOriginView />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg },
});
