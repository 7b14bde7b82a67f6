import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { ListingPhoto } from '../../common/categories/ListingPhoto';
import { SourceCredit } from '../../marketplace/stores/SourceCredit';

/** Identifies the listed store that a request is about. */
export function ListedStoreCard({ store }: { store: Schemas['Store'] }): ReactElement {
  return (
    <Card style={styles.card}>
      <ListingPhoto url={store.thumbnailUrl} category={store.category} size={56} />
      <View accessible style={styles.summary}>
        <Text variant="subtitle">{store.name}</Text>
        {store.address !== '' && (
          <Text variant="caption" color="textSecondary">
            {isolateText(store.address)}
          </Text>
        )}
        <SourceCredit stores={[store]} hasGutter={false} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  summary: { flex: 1 },
});
