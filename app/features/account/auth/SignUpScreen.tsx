import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import { useAppDispatch } from '../../../state/hooks';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { startSession } from '../../common/session/sessionSlices';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { LegalConsent } from './LegalConsent';
import { NameField } from './NameField';
import { PasswordField } from './PasswordField';
import { ProviderButtons } from './ProviderButtons';
import { QuestionLink } from './QuestionLink';
import { useAuthFlowExit } from './useAuthFlowExit';
import { useInitialProfile } from './useInitialProfile';
import { usePasswordWrite } from './usePasswordWrite';

export function SignUpScreen({ navigation }: StackScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const sendPasswordWrite = usePasswordWrite();
  const dispatch = useAppDispatch();
  const initialProfile = useInitialProfile();
  const form = useForm({ defaultValues: { displayName: '', email: '', password: '' } });
  const signUp = useFormSubmit(form, ({ displayName, email, password }) =>
    sendPasswordWrite({
      password,
      sendRequest: async () =>
        dispatch(
          startSession(await api.post('/auth/signup', { body: { displayName, email, password, ...initialProfile } })),
        ),
      refusalCodes: ['email_taken'],
      confirmPassword: async () => dispatch(startSession(await api.post('/auth/login', { body: { email, password } }))),
    }),
  );
  useAuthFlowExit({ opensVerification: true });

  return (
    <AuthLayout title={t('auth.signUpTitle')} message={t('auth.signUpMessage')}>
      <NameField
        control={form.control}
        name="displayName"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        isNew
        enterKeyHint="done"
        onSubmitEditing={signUp}
      />
      <SubmitButton control={form.control} label={t('auth.createAccount')} onPress={signUp} />
      <LegalConsent />
      <ProviderButtons />
      <QuestionLink
        question={t('auth.hasAccount')}
        label={t('session.signIn')}
        onPress={() => navigation.replace('SignIn')}
      />
    </AuthLayout>
  );
}
