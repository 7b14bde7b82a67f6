import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { IconButton } from '../../../ui/IconButton';
import { ActionSheet, type SheetAction } from '../../../ui/sheets/ActionSheet';
import { showToast } from '../../../ui/toast';
import { useDeletionWarning } from '../../marketplace/claims/useDeletionWarning';

export function ItemMenu({ item }: { item: Schemas['Item'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('item');
  const [isVisible, setIsVisible] = useState(false);
  const { id: itemId, storeId, promotedUntil } = item;
  const warnings = useDeletionWarning(isVisible ? { storeId, itemId, promotedUntil } : null);

  async function deleteItem(): Promise<void> {
    await api.delete('/items/{id}', { path: { id: itemId } });
    invalidateQueries();
    showToast(t('itemManagement.deleted'));
  }

  const promoteAction: SheetAction = {
    icon: 'lightning-bolt-outline',
    label: t('promotions.promoteItem'),
    onPress: () => navigation.navigate('Promote', { storeId, itemId }),
  };
  const actions: SheetAction[] = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('ItemForm', { storeId, itemId }),
    },
    ...(item.store.allowedActions.includes('promote') ? [promoteAction] : []),
    {
      icon: 'eye-outline',
      label: t('itemManagement.view'),
      onPress: () => navigation.navigate('ItemDetail', { itemId }),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      confirmation: {
        title: t('itemManagement.deleteTitle'),
        message: [t('itemManagement.deleteMessage', { title: isolateText(item.title) }), ...warnings].join(' '),
        confirmLabel: t('common.delete'),
        isDestructive: true,
        onConfirm: deleteItem,
      },
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        variant="plain"
        label={t('common.moreActions')}
        size={36}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet isVisible={isVisible} title={item.title} actions={actions} onClose={() => setIsVisible(false)} />
    </>
  );
}
