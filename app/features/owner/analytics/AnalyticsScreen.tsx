import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import { useRefreshScreen } from '../../../services/api/invalidation';
import { useApiQuery } from '../../../services/api/queries';
import { Icon } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { QueryView } from '../../../ui/states/QueryView';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { useRefreshControl } from '../../../ui/states/useRefreshControl';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { DailyViewsCard } from './DailyViewsCard';
import { PromotionInsight } from './PromotionInsight';
import { StoreHeading } from './StoreHeading';
import { Totals } from './Totals';

const DAY_COUNTS = [7, 30] as const;

export function AnalyticsScreen({ route, navigation }: StackScreenProps<'Analytics'>): ReactElement {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const [dayCount, setDayCount] = useState<(typeof DAY_COUNTS)[number]>(7);
  const { data, error } = useApiQuery('/stores/{id}/analytics', { path: { id: storeId }, query: { days: dayCount } });
  const refreshScreen = useRefreshScreen();
  const refreshControl = useRefreshControl(refreshScreen);

  return (
    <Screen title={t('analytics.title')}>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <StoreHeading
          storeId={storeId}
          days={data?.days}
          onStoreChange={selectedStoreId => navigation.setParams({ storeId: selectedStoreId })}
        />
        <SegmentedControl
          options={DAY_COUNTS.map(value => ({ value, label: t(`analytics.periods.days${value}`) }))}
          value={dayCount}
          onChange={setDayCount}
        />
        {/* A retry also reloads the store of the heading. */}
        <QueryView query={{ data, error, refetch: refreshScreen }} skeleton={<AnalyticsSkeleton />}>
          {analytics => (
            <>
              <DailyViewsCard key={storeId} analytics={analytics} />
              <PromotionInsight storeId={storeId} days={analytics.days} />
              <Totals analytics={analytics} />
              <View style={styles.footnote}>
                <Icon name="information-outline" size={18} color="textSecondary" />
                <Text variant="caption" color="textSecondary" style={styles.footnoteText}>
                  {t('analytics.countingRule')}
                </Text>
              </View>
            </>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

function AnalyticsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={316} borderRadius={radii.card} />
      <SkeletonBlock width="48%" height={104} borderRadius={radii.card} />
      <SkeletonBlock width="48%" height={104} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footnote: { flexDirection: 'row', gap: 6 },
  footnoteText: { flex: 1 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
});
