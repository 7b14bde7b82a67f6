import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import { useApiQuery } from '../../../services/api/queries';
import { Photo } from '../../../ui/Photo';
import { SkeletonBlock } from '../../../ui/states/Skeleton';
import { Text } from '../../../ui/Text';
import { radii } from '../../../ui/theme';
import { ListingPicker } from '../myStores/ListingPicker';
import { usePublishedStores } from '../myStores/usePublishedStores';
import type { AnalyticsDay } from './statistics';

interface StoreHeadingProps {
  storeId: string;
  /** Absent while the analytics load. */
  days?: AnalyticsDay[];
  onStoreChange: (storeId: string) => void;
}

/** Omits the month and the year that `lastDate` states. */
function getFirstDatePattern(firstDate: Date, lastDate: Date): string {
  if (isSameMonth(firstDate, lastDate)) {
    return 'd';
  }
  return isSameYear(firstDate, lastDate) ? 'd MMMM' : 'd MMMM yyyy';
}

/** Names the store and the dates that the screen reports on. */
export function StoreHeading({ storeId, days = [], onStoreChange }: StoreHeadingProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: store, isLoadingError } = useApiQuery('/stores/{id}', { path: { id: storeId } });
  const stores = usePublishedStores('readAnalytics');
  const firstDay = days.at(0);
  const lastDay = days.at(-1);

  function formatDateRange(firstDate: string, lastDate: string): string {
    return t('analytics.dateRange', {
      firstDate: formatDate(firstDate, getFirstDatePattern(parseISO(firstDate), parseISO(lastDate))),
      lastDate: formatDate(lastDate),
    });
  }

  if (isLoadingError) {
    return null;
  }

  return (
    <ListingPicker title={t('myStores.chooseStore')} listings={stores} selectedId={storeId} onChange={onStoreChange}>
      <Photo url={store?.thumbnailUrl} placeholderIcon="storefront-outline" style={styles.photo} />
      <View style={styles.text}>
        {store ? (
          <Text variant="subtitle" numberOfLines={1}>
            {store.name}
          </Text>
        ) : (
          <SkeletonBlock width="50%" height={16} />
        )}
        {firstDay && lastDay && (
          <Text variant="caption" color="textSecondary">
            {formatDateRange(firstDay.date, lastDay.date)}
          </Text>
        )}
      </View>
    </ListingPicker>
  );
}

const styles = StyleSheet.create({
  photo: { width: 44, height: 44, borderRadius: radii.control },
  text: { flex: 1 },
});
