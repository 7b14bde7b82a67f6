import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../services/api/apiClient';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { PasswordField } from './PasswordField';
import { usePasswordWrite } from './usePasswordWrite';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const sendPasswordWrite = usePasswordWrite();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const changePassword = useFormSubmit(form, async ({ currentPassword, newPassword }) => {
    await sendPasswordWrite({
      password: newPassword,
      sendRequest: () => api.put('/me/password', { body: { currentPassword, newPassword } }),
      refusalCodes: ['validation_failed'],
      confirmPassword: () => api.put('/me/password', { body: { currentPassword: newPassword, newPassword } }),
    });
    showToast(t('auth.passwordChanged'));
  });

  return (
    <FormScreen
      title={t('auth.changePassword')}
      footer={<SubmitButton control={form.control} label={t('common.save')} onPress={changePassword} />}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.currentPassword')}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        isNew
        enterKeyHint="done"
        onSubmitEditing={changePassword}
      />
      <Text color="textSecondary">{t('auth.changePasswordNotice')}</Text>
      <FormExitGuard control={form.control} />
    </FormScreen>
  );
}
