import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../Screen';
import { ErrorState } from '../states/ErrorState';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';
import { spacing } from '../theme';

const SKELETON_FIELD_HEIGHTS = [84, 48, 48, 96, 48, 128];

interface FormLoaderProps<Data> {
  title: string;
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactElement;
}

/** Loads what a form edits. A form that started from a stale cache entry would undo an earlier edit when saved. */
export function FormLoader<Data>({ title, query, children: renderForm }: FormLoaderProps<Data>): ReactElement {
  const { data, error, isFetching, refetch } = query;
  const [loadedData, setLoadedData] = useState<Data>();
  if (loadedData === undefined && data !== undefined && !isFetching && !error) {
    setLoadedData(data);
  }

  if (loadedData !== undefined) {
    return renderForm(loadedData);
  }
  return (
    <Screen title={title}>
      {error && !isFetching ? (
        <ScrollView contentContainerStyle={styles.error}>
          <ErrorState error={error} onRetry={refetch} />
        </ScrollView>
      ) : (
        <FormSkeleton />
      )}
    </Screen>
  );
}

function FormSkeleton(): ReactElement {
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
  error: { flexGrow: 1 },
  skeleton: { flex: 1, gap: spacing.xl, overflow: 'hidden', padding: spacing.lg },
  skeletonField: { gap: spacing.sm },
});
