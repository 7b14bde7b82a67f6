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

export function MembershipMenu({
  membership: { id, store },
}: {
  membership: Schemas['StaffMembership'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('staff');
  const [isVisible, setIsVisible] = useState(false);

  async function leaveStaff(): Promise<void> {
    await api.delete('/me/staff-memberships/{id}', { path: { id } });
    invalidateQueries();
    showToast(t('staff.left'));
  }

  const viewAction: SheetAction = {
    icon: 'eye-outline',
    label: t('myStores.view'),
    onPress: () => navigation.navigate('StoreDetail', { storeId: store.id }),
  };
  const leaveAction: SheetAction = {
    icon: 'logout',
    label: t('staff.leave'),
    confirmation: {
      title: t('staff.leaveTitle'),
      message: t('staff.leaveMessage', { name: isolateText(store.name) }),
      confirmLabel: t('staff.leave'),
      isDestructive: true,
      onConfirm: leaveStaff,
    },
  };
  const actions = store.allowedActions.length > 0 ? [viewAction, leaveAction] : [leaveAction];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        variant="plain"
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet isVisible={isVisible} title={store.name} actions={actions} onClose={() => setIsVisible(false)} />
    </>
  );
}
