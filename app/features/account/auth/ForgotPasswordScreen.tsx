import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import { AuthLayout } from './AuthLayout';
import { EmailForm } from './EmailForm';

export function ForgotPasswordScreen({ navigation, route }: StackScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();

  async function requestResetCode(email: string): Promise<void> {
    await api.post('/auth/forgot', { body: { email } });
    if (navigation.isFocused()) {
      navigation.navigate('ResetPassword', { email });
    }
  }

  return (
    <AuthLayout artwork="lock" title={t('auth.forgotPassword')} message={t('auth.forgotMessage')} hasPreviousStep>
      <EmailForm initialEmail={route.params?.email} sendCode={requestResetCode} />
    </AuthLayout>
  );
}
