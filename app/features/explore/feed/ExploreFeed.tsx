import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { useRefreshScreen } from '../../../services/api/invalidation';
import { usePagedApiQuery } from '../../../services/api/queries';
import { SectionHeader } from '../../../ui/SectionHeader';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { spacing } from '../../../ui/theme';
import { useApproximateOrigin } from '../../common/location/useApproximateOrigin';
import { NewsRowCard } from '../../discovery/news/NewsRowCard';
import { NearestLandmarksSection } from '../landmarks/NearestLandmarksSection';
import { SavedGuidesSection } from '../landmarks/SavedGuidesSection';
import { useNearestLandmarks } from '../landmarks/useNearestLandmarks';
import { useOfflineLandmarks } from '../landmarks/useOfflineLandmarks';
import { FindStoresButton } from '../../marketplace/stores/FindStoresButton';

/** The nearest landmarks, or the saved guides while offline, above every article and video. */
export function ExploreFeed(): ReactElement {
  const { t } = useTranslation();
  const landmarksQuery = useNearestLandmarks();
  const offlineLandmarks = useOfflineLandmarks();
  const origin = useApproximateOrigin();
  const postsQuery = usePagedApiQuery('/news', { query: origin }, { keepsPreviousData: true });
  const refreshScreen = useRefreshScreen();
  const listRef = useRef<FlatList<Schemas['NewsPostSummary']>>(null);
  useScrollToTop(listRef);

  const hasSavedGuides = offlineLandmarks.length > 0;
  // One error state serves both queries: its retry mounts the header again, which refetches the landmarks.
  const haveBothFailed = landmarksQuery.isLoadingError && postsQuery.isLoadingError;
  const header = (
    <View style={styles.header}>
      {hasSavedGuides ? <SavedGuidesSection landmarks={offlineLandmarks} /> : <NearestLandmarksSection />}
      {postsQuery.data?.length !== 0 && <SectionHeader title={t('news.feedTitle')} />}
    </View>
  );

  return (
    <PaginatedList
      ref={listRef}
      query={postsQuery}
      header={haveBothFailed && !hasSavedGuides ? undefined : header}
      renderItem={post => <NewsRowCard post={post} />}
      emptyState={
        landmarksQuery.data?.length === 0 && (
          <EmptyState illustration="compass" title={t('explore.emptyTitle')} message={t('explore.emptyMessage')}>
            <FindStoresButton />
          </EmptyState>
        )
      }
      onRefresh={refreshScreen}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
});
