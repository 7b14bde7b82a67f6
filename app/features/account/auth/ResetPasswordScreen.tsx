import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isolateLtr } from '../../../i18n/bidi';
import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { useAppDispatch } from '../../../state/hooks';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { showToast } from '../../../ui/toast';
import { startSession } from '../../common/session/sessionSlices';
import { AuthLayout } from './AuthLayout';
import { MailedCodeField } from './MailedCodeField';
import { PasswordField } from './PasswordField';
import { ResendCode } from './ResendCode';
import { useAuthFlowExit } from './useAuthFlowExit';
import { usePasswordWrite } from './usePasswordWrite';

export function ResetPasswordScreen({ navigation, route }: StackScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const api = useApi();
  const sendPasswordWrite = usePasswordWrite();
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  useAuthFlowExit();

  const resetPassword = useFormSubmit(form, async ({ code, password }) => {
    async function signIn(): Promise<void> {
      dispatch(startSession(await api.post('/auth/login', { body: { email, password } })));
    }

    await sendPasswordWrite({
      password,
      async sendRequest() {
        await api.post('/auth/reset', { body: { email, code, password } });
        // The code is used up, so this form cannot be submitted again.
        await signIn().catch(() => navigation.popTo('SignIn'));
      },
      refusalCodes: ['code_invalid', 'code_exhausted'],
      confirmPassword: signIn,
    });
    showToast(t('auth.passwordChanged'));
  });

  return (
    <AuthLayout
      artwork="envelope"
      title={t('auth.resetTitle')}
      message={t('auth.resetMessage', { email: isolateLtr(email) })}
      hasPreviousStep
    >
      <MailedCodeField
        control={form.control}
        name="code"
        label={t('auth.resetCode')}
        digitCount={fieldLimits.resetPassword.code.maxLength}
        onComplete={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        isNew
        enterKeyHint="done"
        onSubmitEditing={resetPassword}
      />
      <SubmitButton control={form.control} label={t('auth.resetSubmit')} onPress={resetPassword} />
      <ResendCode sendCode={() => api.post('/auth/forgot', { body: { email } })} />
    </AuthLayout>
  );
}
