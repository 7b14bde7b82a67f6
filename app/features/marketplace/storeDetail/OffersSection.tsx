import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { OfferRowCard } from '../offers/OfferRowCard';
import { useStoreOffers } from '../offers/useStoreOffers';

export function OffersSection({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageOffers = store.allowedActions.includes('manageOffers');
  const offersQuery = useStoreOffers(store.id);

  return (
    <PaginatedList
      query={offersQuery}
      renderItem={offer => <OfferRowCard offer={offer} />}
      isCompact
      emptyState={
        <EmptyState
          illustration="gift"
          title={t('storeDetail.noOffersTitle')}
          message={t(canManageOffers ? 'storeDetail.noOffersOwnerMessage' : 'storeDetail.noOffersMessage')}
          isCompact
        >
          {canManageOffers && (
            <Button
              label={t('offerManagement.add')}
              icon="plus"
              variant="tonal"
              onPress={() => navigation.navigate('OfferForm', { storeId: store.id })}
            />
          )}
        </EmptyState>
      }
    />
  );
}
