import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateLtr, isolateText } from '../../../i18n/bidi';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { Avatar } from '../../../ui/Avatar';
import type { SheetAction } from '../../../ui/sheets/ActionSheet';
import { showToast } from '../../../ui/toast';
import { ROLE_APPEARANCES } from './RoleBadge';
import { StaffRow } from './StaffRow';

export function MemberRow({ member }: { member: Schemas['StaffMember'] }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('staff');
  const { id, displayName, email, role } = member;
  const otherRole = role === 'manager' ? 'cashier' : 'manager';

  async function changeRole(): Promise<void> {
    await api.patch('/staff-members/{id}', { path: { id }, body: { role: otherRole } });
    invalidateQueries();
    showToast(t('staff.roleChanged'));
  }

  async function removeMember(): Promise<void> {
    await api.delete('/staff-members/{id}', { path: { id } });
    invalidateQueries();
    showToast(t('staff.removed'));
  }

  const actions: SheetAction[] = [
    {
      icon: ROLE_APPEARANCES[otherRole].icon,
      label: t(`staff.makeRole.${otherRole}`),
      confirmation: {
        title: t(`staff.makeRoleTitles.${otherRole}`, { name: isolateText(displayName) }),
        message: t(`staff.roleDescriptions.${otherRole}`),
        confirmLabel: t(`staff.makeRole.${otherRole}`),
        onConfirm: changeRole,
      },
    },
    {
      icon: 'account-remove-outline',
      label: t('staff.remove'),
      confirmation: {
        title: t('staff.removeTitle'),
        message: t('staff.removeMessage', { name: isolateText(displayName) }),
        confirmLabel: t('staff.remove'),
        isDestructive: true,
        onConfirm: removeMember,
      },
    },
  ];

  return (
    <StaffRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      role={role}
      caption={isolateLtr(email)}
      actions={actions}
    />
  );
}
