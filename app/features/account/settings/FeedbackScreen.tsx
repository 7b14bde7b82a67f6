import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import { useApi } from '../../../services/api/apiClient';
import type { RequestBody } from '../../../services/api/apiTypes';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { useIdempotencyHeader } from '../../../services/api/useIdempotencyHeader';
import { useIsTextLarge } from '../../../ui/fontScale';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Illustration } from '../../../ui/states/Illustration';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { useCurrentUser } from '../../common/session/useCurrentUser';

type FeedbackValues = Required<RequestBody<'sendFeedback'>>;

const TOPICS: FeedbackValues['topic'][] = ['suggestion', 'problem', 'other'];

function FeedbackIntroduction(): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.introduction}>
      {!isTextLarge && <Illustration name="envelope" size={88} />}
      <View style={styles.introductionText}>
        <Text variant="title">{t('feedback.heading')}</Text>
        <Text color="textSecondary">{t('feedback.introduction')}</Text>
      </View>
    </View>
  );
}

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const header = useIdempotencyHeader();
  const user = useCurrentUser();

  const form = useForm<FeedbackValues>({ defaultValues: { topic: 'suggestion', message: '', contactEmail: '' } });
  const { field: topicField } = useController({ control: form.control, name: 'topic' });
  const submitForm = useFormSubmit(form, async values => {
    await api.post('/feedback', { header, body: { ...values, contactEmail: values.contactEmail.trim() || undefined } });
    showToast(t('feedback.sent'));
  });

  return (
    <FormScreen
      title={t('feedback.title')}
      footer={<SubmitButton control={form.control} label={t('feedback.submit')} onPress={submitForm} />}
    >
      <FeedbackIntroduction />
      <SegmentedControl
        options={TOPICS.map(topic => ({ value: topic, label: t(`feedback.topics.${topic}`) }))}
        value={topicField.value}
        onChange={topicField.onChange}
      />
      <FormTextField
        control={form.control}
        name="message"
        label={t('feedback.messageLabel')}
        placeholder={t(`feedback.placeholders.${topicField.value}`)}
        limits={fieldLimits.sendFeedback.message}
        isRequired
        multiline
      />
      {user ? (
        <Text variant="caption" color="textSecondary">
          {t('feedback.memberContact', { email: isolateLtr(user.email) })}
        </Text>
      ) : (
        <FormTextField
          control={form.control}
          name="contactEmail"
          label={t('feedback.contactLabel')}
          hint={t('common.optional')}
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
      )}
      <FormExitGuard control={form.control} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introductionText: { flex: 1 },
});
