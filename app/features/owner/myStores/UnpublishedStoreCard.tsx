import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { Card } from '../../../ui/Card';
import { useIsTextLarge } from '../../../ui/fontScale';
import { MetaRow } from '../../../ui/MetaRow';
import { Photo } from '../../../ui/Photo';
import { PressableScale } from '../../../ui/PressableScale';
import { useRowThumbnailSize } from '../../../ui/RowCard';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { StoreStatusBadge } from '../storeForm/StoreStatusBadge';
import { StoreMenu } from './StoreMenu';

interface UnpublishedStoreCardProps {
  store: Schemas['Store'];
  /** Shown beside the photo, below the store's facts. */
  progress?: ReactNode;
  children?: ReactNode;
}

export function UnpublishedStoreCard({ store, progress, children }: UnpublishedStoreCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const photoSize = useRowThumbnailSize();

  return (
    <Card style={styles.card}>
      <PressableScale onPress={() => navigation.navigate('StoreForm', { storeId: store.id })} style={styles.summary}>
        {!isTextLarge && (
          <Photo
            url={store.thumbnailUrl}
            placeholderIcon="image-plus"
            style={{ width: photoSize, height: photoSize, borderRadius: radii.control }}
          />
        )}
        <View style={styles.details}>
          <Text variant="subtitle" numberOfLines={2} style={styles.name}>
            {store.name}
          </Text>
          <MetaRow>
            <StoreStatusBadge status={store.status} />
            {store.category && t(`categories.${store.category}`)}
          </MetaRow>
          <MetaRow>{store.address && isolateText(store.address)}</MetaRow>
          {progress}
        </View>
      </PressableScale>
      <View style={styles.menu}>
        <StoreMenu store={store} variant="plain" />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: 2 },
  name: { marginEnd: spacing.xxxl },
  menu: { position: 'absolute', top: 2, end: 0 },
});
