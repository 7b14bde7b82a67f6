import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import { hasErrorCode } from '../../../services/api/apiError';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { Button } from '../../../ui/Button';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { useUpdateCurrentUser } from '../../common/session/useUpdateCurrentUser';
import { AuthLayout } from './AuthLayout';
import { EmailCorrection } from './EmailCorrection';
import { MailedCodeField } from './MailedCodeField';
import { ResendCode } from './ResendCode';

const DIGIT_COUNT = fieldLimits.verifyEmail.code.maxLength;

export function VerifyEmailScreen({ navigation }: StackScreenProps<'VerifyEmail'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { email = '', emailVerified } = useCurrentUser() ?? {};
  const storeUser = useUpdateCurrentUser();
  const form = useForm({ defaultValues: { code: '' } });
  const verifyEmail = useFormSubmit(form, async body => {
    try {
      storeUser(await api.post('/auth/verify', { body }));
    } catch (error) {
      // If a request whose response was lost has verified the address, the reloaded user closes the screen.
      queryClient.invalidateQueries({ queryKey: ['/me'] });
      if (hasErrorCode(error, 'code_invalid') || hasErrorCode(error, 'code_exhausted')) {
        form.setValue('code', '');
      }
      throw error;
    }
  });

  // The screen can open days after the sign-up, whose code has expired by then.
  const { mutate: replaceExpiredCode } = useMutation({
    mutationFn: () => api.post('/auth/verify/resend', { body: { onlyIfExpired: true } }),
  });
  useEffect(() => replaceExpiredCode(), [replaceExpiredCode]);

  useEffect(() => {
    if (emailVerified) {
      showToast(t('auth.verified'));
      navigation.goBack();
    }
  }, [emailVerified, navigation, t]);

  return (
    <AuthLayout
      artwork="envelope"
      title={t('auth.verifyTitle')}
      message={t('auth.codeSentTo', { digitCount: DIGIT_COUNT, email: isolateLtr(email) })}
    >
      <MailedCodeField
        control={form.control}
        name="code"
        label={t('auth.verificationCode')}
        digitCount={DIGIT_COUNT}
        onComplete={verifyEmail}
      />
      <SubmitButton control={form.control} label={t('auth.verify')} onPress={verifyEmail} />
      <ResendCode key={email} sendCode={() => api.post('/auth/verify/resend', { body: {} })} />
      <View style={styles.footer}>
        <EmailCorrection currentEmail={email} onCorrected={() => form.reset()} />
        <Button label={t('auth.verifyLater')} variant="neutral" onPress={navigation.goBack} />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, marginTop: 'auto' },
});
