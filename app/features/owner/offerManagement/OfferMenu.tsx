import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { IconButton } from '../../../ui/IconButton';
import { ActionSheet, type SheetAction } from '../../../ui/sheets/ActionSheet';
import { useHasElapsed } from '../../../ui/useHasElapsed';
import { useOpenClaimCount } from '../../marketplace/claims/useOpenClaimCount';
import { useOfferConfirmations } from './useOfferConfirmations';

export function OfferMenu({ offer }: { offer: Schemas['Offer'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const { id: offerId, storeId } = offer;
  const hasExpired = useHasElapsed(offer.endsAt);
  const openClaimCount = useOpenClaimCount(isVisible ? { storeId, offerId } : null);
  const { endConfirmation, deleteConfirmation } = useOfferConfirmations(offer, openClaimCount);

  const endAction: SheetAction = {
    icon: 'stop-circle-outline',
    label: t('offerManagement.end'),
    confirmation: endConfirmation,
  };
  const actions: SheetAction[] = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('OfferForm', { storeId, offerId }),
    },
    {
      icon: 'eye-outline',
      label: t('itemManagement.view'),
      onPress: () => navigation.navigate('OfferDetail', { offerId }),
    },
    ...(offer.state === 'scheduled' || hasExpired ? [] : [endAction]),
    { icon: 'trash-can-outline', label: t('common.delete'), confirmation: deleteConfirmation },
  ];

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common.moreActions')} size={36} onPress={() => setIsVisible(true)} />
      <ActionSheet isVisible={isVisible} title={offer.title} actions={actions} onClose={() => setIsVisible(false)} />
    </>
  );
}
