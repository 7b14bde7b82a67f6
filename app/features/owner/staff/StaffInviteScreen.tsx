import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { useIsTextLarge } from '../../../ui/fontScale';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { IconTile } from '../../../ui/IconTile';
import { ListGroup } from '../../../ui/ListGroup';
import { RadioGroup } from '../../../ui/RadioGroup';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { ROLE_APPEARANCES } from './RoleBadge';

const ROLES: Schemas['StaffRole'][] = ['cashier', 'manager'];

export function StaffInviteScreen({ route }: StackScreenProps<'StaffInvite'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('staff');
  const isTextLarge = useIsTextLarge();
  const form = useForm<{ email: string; role: Schemas['StaffRole'] }>({
    defaultValues: { email: '', role: 'cashier' },
  });
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const sendInvitation = useFormSubmit(form, async body => {
    await api.post('/stores/{id}/staff-invitations', { path: { id: route.params.storeId }, body });
    invalidateQueries();
    showToast(t('staff.sent'));
  });

  const roleOptions = ROLES.map(role => ({
    value: role,
    label: t(`staff.roles.${role}`),
    description: t(`staff.roleDescriptions.${role}`),
    leading: !isTextLarge && <IconTile {...ROLE_APPEARANCES[role]} />,
  }));

  return (
    <FormScreen
      title={t('staff.invite')}
      footer={<SubmitButton control={form.control} label={t('staff.send')} onPress={sendInvitation} />}
    >
      <Text color="textSecondary">{t('staff.inviteHint')}</Text>
      <FormTextField
        control={form.control}
        name="email"
        label={t('staff.email')}
        icon="email-outline"
        isRequired
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <ListGroup title={t('staff.role')}>
        <RadioGroup options={roleOptions} value={roleField.value} onChange={roleField.onChange} />
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('staff.ownerOnly')}
      </Text>
      <FormExitGuard control={form.control} />
    </FormScreen>
  );
}
