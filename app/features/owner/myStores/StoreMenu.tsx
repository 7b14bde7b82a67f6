import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import { useApi } from '../../../services/api/apiClient';
import { ignoreErrorCode } from '../../../services/api/apiError';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { IconButton, type IconButtonVariant } from '../../../ui/IconButton';
import { ActionSheet, type SheetAction } from '../../../ui/sheets/ActionSheet';
import { showToast } from '../../../ui/toast';
import { listOpenClaimWarnings } from '../../marketplace/claims/openClaimWarnings';
import { useDeletionWarning } from '../../marketplace/claims/useDeletionWarning';
import { useOpenClaimCount } from '../../marketplace/claims/useOpenClaimCount';
import { useLastPromotionEnd } from './useLastPromotionEnd';
import { useStoreShortcuts } from './useStoreShortcuts';

interface StoreMenuProps {
  store: Schemas['Store'];
  variant: IconButtonVariant;
}

export function StoreMenu({ store, variant }: StoreMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('store');
  const [isVisible, setIsVisible] = useState(false);
  const shortcuts = useStoreShortcuts(store.id);
  const promotedUntil = useLastPromotionEnd(isVisible ? store : null);
  const deletionWarnings = useDeletionWarning(isVisible ? { storeId: store.id, promotedUntil } : null);
  const openClaimCount = useOpenClaimCount(isVisible ? { storeId: store.id } : null);
  const unpublishWarnings = [
    ...listOpenClaimWarnings(t, 'unavailability', openClaimCount),
    ...(promotedUntil ? [t('myStores.unpublishPromotionWarning')] : []),
  ];
  const name = isolateText(store.name);

  async function unpublishStore(): Promise<void> {
    await api.post('/stores/{id}/unpublish', { path: { id: store.id } });
    await invalidateQueries();
    showToast(t('myStores.unpublished'));
  }

  async function deleteStore(): Promise<void> {
    const request = api.delete('/stores/{id}', { path: { id: store.id } });
    // After a lost response, the retry finds the unclaimed listing, which is no longer the member's.
    await (store.wasUnclaimed ? ignoreErrorCode(request, 'forbidden') : request);
    await invalidateQueries();
    showToast(t(store.wasUnclaimed ? 'ownership.deleted' : 'myStores.deleted'));
  }

  const viewAction: SheetAction = {
    icon: 'eye-outline',
    label: t('myStores.view'),
    onPress: () => navigation.navigate('StoreDetail', { storeId: store.id }),
  };
  const staffAction: SheetAction = {
    icon: 'account-multiple-outline',
    label: t('staff.title'),
    onPress: () => navigation.navigate('Staff', { storeId: store.id }),
  };
  const unpublishAction: SheetAction = {
    icon: 'eye-off-outline',
    label: t('myStores.unpublish'),
    confirmation: {
      title: t('myStores.unpublishTitle'),
      message: [t('myStores.unpublishMessage', { name }), ...unpublishWarnings].join(' '),
      confirmLabel: t('myStores.unpublish'),
      onConfirm: unpublishStore,
    },
  };
  const deleteAction: SheetAction = {
    icon: 'trash-can-outline',
    label: t('myStores.delete'),
    confirmation: {
      title: t('myStores.deleteTitle'),
      message: [
        t(store.wasUnclaimed ? 'ownership.deleteMessage' : 'myStores.deleteMessage', { name }),
        ...deletionWarnings,
      ].join(' '),
      confirmLabel: t('myStores.delete'),
      isDestructive: true,
      onConfirm: deleteStore,
    },
  };
  // The card of a published store shows the shortcuts as tiles.
  const actions = [
    viewAction,
    staffAction,
    ...(store.status === 'published' ? [unpublishAction] : shortcuts),
    deleteAction,
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        variant={variant}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet isVisible={isVisible} title={store.name} actions={actions} onClose={() => setIsVisible(false)} />
    </>
  );
}
