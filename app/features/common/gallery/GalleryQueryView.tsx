import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getVisibleData } from '../../../services/api/visibleData';
import { BackButton } from '../../../ui/BackButton';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { ErrorState } from '../../../ui/states/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { useStatusBarOverride } from '../../../ui/statusBar';
import { radii, spacing } from '../../../ui/theme';
import { GALLERY_OVERLAP, useGallerySize } from './PhotoGallery';

interface GalleryQueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** Returns a GalleryScreen. */
  children: (data: Data) => ReactNode;
}

function GalleryScreenSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={useGallerySize().height - GALLERY_OVERLAP} borderRadius={0} />
      <View style={styles.skeletonBody}>
        <SkeletonBlock width="60%" height={24} />
        <SkeletonBlock width="45%" height={12} />
        <SkeletonBlock height={12} />
        <SkeletonBlock height={12} />
        <SkeletonBlock width="75%" height={12} />
        <SkeletonBlock height={200} borderRadius={radii.card} />
      </View>
    </Skeleton>
  );
}

function GalleryPlaceholder({ query }: { query: UseQueryResult<unknown> }): ReactElement {
  // This can replace a GalleryScreen whose subject was deleted, and must not retain its light status bar.
  useStatusBarOverride(undefined);

  return (
    <Screen>
      <ScreenHeader style={styles.header}>
        <BackButton variant={query.error ? 'neutral' : 'floating'} />
      </ScreenHeader>
      <ScrollView contentContainerStyle={styles.content}>
        {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <GalleryScreenSkeleton />}
      </ScrollView>
    </Screen>
  );
}

/** A QueryView for a whole screen: its loading and error states have a back button. */
export function GalleryQueryView<Data>({ query, children: renderData }: GalleryQueryViewProps<Data>): ReactNode {
  const data = getVisibleData(query);

  return data === undefined ? <GalleryPlaceholder query={query} /> : renderData(data);
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, start: 0, zIndex: 1 },
  content: { flexGrow: 1 },
  skeletonBody: { gap: spacing.lg, padding: spacing.lg },
});
