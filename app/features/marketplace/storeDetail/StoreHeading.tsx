import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Notice } from '../../../ui/Notice';
import { spacing } from '../../../ui/theme';
import { HiddenStoreNotice } from '../stores/HiddenStoreNotice';
import { ListingTitle } from '../stores/ListingTitle';
import { OpenStatusLabel } from '../stores/OpenStatusLabel';
import { StoreFacts } from '../stores/StoreFacts';
import { useMeasureDistance } from '../stores/useMeasureDistance';

export function StoreHeading({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const measureDistance = useMeasureDistance();

  return (
    <>
      <ListingTitle title={store.name} isPromoted={store.isPromoted} isHeading />
      <View style={styles.facts}>
        <StoreFacts store={store} distanceKm={measureDistance(store)} />
        <OpenStatusLabel openStatus={store.openStatus} />
      </View>
      {store.status === 'draft' && (
        <Notice icon="eye-off-outline" message={t('storeDetail.draftNotice')} style={styles.notice} />
      )}
      {store.status === 'hidden' && <HiddenStoreNotice reason={store.hiddenReason} />}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  notice: { marginTop: spacing.xs },
});
