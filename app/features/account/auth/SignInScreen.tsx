import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import { useAppDispatch } from '../../../state/hooks';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { TextLink } from '../../../ui/TextLink';
import { startSession } from '../../common/session/sessionSlices';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { LegalConsent } from './LegalConsent';
import { PasswordField } from './PasswordField';
import { ProviderButtons } from './ProviderButtons';
import { QuestionLink } from './QuestionLink';
import { useAuthFlowExit } from './useAuthFlowExit';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const signIn = useFormSubmit(form, async body => dispatch(startSession(await api.post('/auth/login', { body }))));
  useAuthFlowExit();

  return (
    <AuthLayout title={t('auth.signInTitle')} message={t('auth.signInMessage')}>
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
        enterKeyHint="done"
        onSubmitEditing={signIn}
      />
      <TextLink
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        style={styles.forgotLink}
      />
      <SubmitButton control={form.control} label={t('session.signIn')} onPress={signIn} />
      <ProviderButtons />
      <View style={styles.footer}>
        <QuestionLink
          question={t('auth.noAccount')}
          label={t('session.signUp')}
          onPress={() => navigation.replace('SignUp')}
        />
        <LegalConsent />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
  forgotLink: { alignSelf: 'flex-end' },
});
