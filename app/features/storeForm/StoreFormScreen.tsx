import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../services/api/apiTypes';
import { useApiQuery } from '../../services/api/queries';
import { Screen } from '../../ui/Screen';
import { ErrorState } from '../../ui/states/ErrorState';
import { Skeleton, SkeletonBlock } from '../../ui/states/Skeleton';
import { spacing } from '../../ui/theme';
import { StoreForm } from './StoreForm';

const SKELETON_FIELD_HEIGHTS = [84, 48, 48, 96, 48, 128];

export function StoreFormScreen({ route }: StackScreenProps<'StoreForm'>): ReactElement {
  const { t } = useTranslation();
  const storeId = route.params?.storeId;
  const { data, error, isFetching, refetch } = useApiQuery('/stores/{id}', storeId ? { path: { id: storeId } } : null);

  // A save sends every field, so a form that started from a stale cache entry would undo an earlier edit.
  const [loadedStore, setLoadedStore] = useState<Schemas['Store']>();
  if (!loadedStore && data && !isFetching && !error) {
    setLoadedStore(data);
  }

  if (loadedStore || !storeId) {
    return <StoreForm store={loadedStore} />;
  }
  return (
    <Screen title={t('storeForm.title')}>
      {error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <StoreFormSkeleton />}
    </Screen>
  );
}

function StoreFormSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {SKELETON_FIELD_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.skeletonField}>
          <SkeletonBlock width="30%" height={16} />
          <SkeletonBlock height={height} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.xl, overflow: 'hidden', padding: spacing.lg },
  skeletonField: { gap: spacing.sm },
});
