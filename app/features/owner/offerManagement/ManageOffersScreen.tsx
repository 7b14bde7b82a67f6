import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery, usePagedApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { spacing } from '../../../ui/theme';
import { OwnOfferCard } from './OwnOfferCard';

const STATES: Schemas['OfferState'][] = ['active', 'scheduled', 'ended'];

export function ManageOffersScreen({ route, navigation }: StackScreenProps<'ManageOffers'>): ReactElement {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const [state, setState] = useState<Schemas['OfferState']>('active');
  const { data: store } = useApiQuery('/stores/{id}', { path: { id: storeId } });
  const offersQuery = usePagedApiQuery('/stores/{id}/offers', { path: { id: storeId }, query: { state } });
  const isUnpublished = store !== undefined && store.status !== 'published';
  const stateOptions = STATES.map(value => ({ value, label: t(`offerManagement.states.${value}`) }));

  return (
    <Screen
      title={t('offerManagement.title')}
      subtitle={store?.name}
      headerActions={
        <Chip
          label={t('offerManagement.openRedeem')}
          icon="ticket-confirmation-outline"
          onPress={() => navigation.navigate('Redeem', { storeId })}
        />
      }
      footer={
        <Button
          label={t('offerManagement.add')}
          icon="plus"
          onPress={() => navigation.navigate('OfferForm', { storeId })}
        />
      }
    >
      <View style={styles.header}>
        <SegmentedControl options={stateOptions} value={state} onChange={setState} />
      </View>
      <PaginatedList
        key={state}
        query={offersQuery}
        header={
          isUnpublished ? <Notice message={t('offerManagement.unpublishedNotice')} style={styles.notice} /> : undefined
        }
        renderItem={offer => <OwnOfferCard offer={offer} />}
        emptyState={
          <EmptyState
            illustration="gift"
            title={t(`offerManagement.emptyTitles.${state}`)}
            message={t(`offerManagement.emptyMessages.${state}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
