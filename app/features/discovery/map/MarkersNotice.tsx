import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../services/api/connectivity';
import { Notice } from '../../../ui/Notice';
import { TextLink } from '../../../ui/TextLink';
import { shadows } from '../../../ui/theme';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { NoStoresCard } from './NoStoresCard';
import type { MapMarkers } from './useMapMarkers';

interface MarkersNoticeProps {
  markers: MapMarkers;
  searchQuery: StoreSearchQuery;
}

/** The map's offline, error or empty state. Renders nothing otherwise. */
export function MarkersNotice({ markers, searchQuery }: MarkersNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    const message = t(markers.stores.length > 0 ? 'map.offlineWithStores' : 'map.offlineWithoutStores');
    return <Notice tone="surface" icon="cloud-off-outline" message={message} style={styles.notice} />;
  }
  if (markers.error) {
    return (
      <Notice
        tone="error"
        message={t('map.loadFailed')}
        action={<TextLink label={t('common.retry')} color="text" onPress={markers.refetch} />}
        style={styles.notice}
      />
    );
  }
  return markers.hasNoResults ? <NoStoresCard searchQuery={searchQuery} /> : null;
}

const styles = StyleSheet.create({
  notice: { boxShadow: shadows.floating },
});
