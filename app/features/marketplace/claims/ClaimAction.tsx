import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { openDirections } from '../../common/location/openDirections';
import { BrowseOffersButton } from '../offers/BrowseOffersButton';
import { useRecordVisit } from '../stores/useRecordVisit';
import { useClaimStatus } from './useClaimStatus';

/** The next step for the holder of a claim: go to the store, rate it, or find another offer. */
export function ClaimAction({ claim }: { claim: Schemas['Claim'] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordVisit = useRecordVisit();
  const status = useClaimStatus(claim);
  const { id: storeId, lat, lng, serviceRadiusKm } = claim.offer.store;

  if (status === 'expired' || status === 'cancelled' || !claim.isStoreAvailable) {
    return <BrowseOffersButton variant="inverse" />;
  }
  if (status === 'redeemed') {
    return (
      <Button
        label={t('claims.rateStore')}
        icon="star-outline"
        variant="inverse"
        onPress={() => navigation.navigate('StoreDetail', { storeId, tab: 'reviews' })}
      />
    );
  }
  if (serviceRadiusKm !== null) {
    return (
      <Button
        label={t('stores.contactStore')}
        icon="message-text-outline"
        variant="inverse"
        onPress={() => navigation.navigate('StoreDetail', { storeId })}
      />
    );
  }
  if (lat === null || lng === null) {
    return null;
  }
  return (
    <Button
      label={t('claims.directions')}
      icon="directions"
      variant="inverse"
      onPress={() => {
        recordVisit(storeId, 'directions');
        openDirections({ lat, lng });
      }}
    />
  );
}
