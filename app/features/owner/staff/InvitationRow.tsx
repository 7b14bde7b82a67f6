import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateLtr } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/formatters';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { IconTile } from '../../../ui/IconTile';
import type { SheetAction } from '../../../ui/sheets/ActionSheet';
import { showToast } from '../../../ui/toast';
import { StaffRow } from './StaffRow';

export function InvitationRow({ invitation }: { invitation: Schemas['StaffInvitation'] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('staff');
  const { id, role, status, expiresAt } = invitation;
  const email = isolateLtr(invitation.email);

  const resendMutation = useMutation({
    mutationFn: () => api.post('/staff-invitations/{id}/resend', { path: { id } }),
    onSuccess: () => showToast(t('staff.sent')),
    // A refusal can mean that the invitation has been accepted.
    onSettled: () => invalidateQueries(),
  });

  async function revokeInvitation(): Promise<void> {
    await api.delete('/staff-invitations/{id}', { path: { id } });
    invalidateQueries();
    showToast(t('staff.revoked'));
  }

  const actions: SheetAction[] = [
    { icon: 'email-sync-outline', label: t('staff.resend'), onPress: () => resendMutation.mutate() },
    {
      icon: 'trash-can-outline',
      label: t('staff.revoke'),
      confirmation: {
        title: t('staff.revokeTitle'),
        message: t('staff.revokeMessage', { email }),
        confirmLabel: t('staff.revoke'),
        isDestructive: true,
        onConfirm: revokeInvitation,
      },
    },
  ];

  return (
    <StaffRow
      leading={<IconTile icon="email-outline" tone="neutral" isRound />}
      title={email}
      role={role}
      caption={t(`staff.statuses.${status}`, { date: formatDate(expiresAt, 'd MMMM') })}
      isCaptionWarning={status !== 'pending'}
      actions={actions}
    />
  );
}
