import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { HorizontalRow } from '../../../ui/HorizontalRow';
import { spacing } from '../../../ui/theme';
import { SourceCredit } from './SourceCredit';
import { StoreCard } from './StoreCard';
import { StoreRowCard } from './StoreRowCard';

/** A single store gets a full-width row, because a StoreCard would leave half of the row empty. */
export function StoreCardRow({ stores }: { stores: Schemas['NearbyStore'][] }): ReactElement {
  const singleStore = stores.length === 1 ? stores[0] : undefined;

  return (
    <View>
      {singleStore ? (
        <View style={styles.singleStore}>
          <StoreRowCard store={singleStore} />
        </View>
      ) : (
        <HorizontalRow>
          {stores.map(store => (
            <StoreCard key={store.id} store={store} />
          ))}
        </HorizontalRow>
      )}
      <SourceCredit stores={stores} />
    </View>
  );
}

const styles = StyleSheet.create({
  singleStore: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
