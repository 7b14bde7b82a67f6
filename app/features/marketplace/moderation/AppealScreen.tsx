import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { usePagedApiQuery } from '../../../services/api/queries';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { AppealCard } from './AppealCard';

export function AppealScreen({ route }: StackScreenProps<'Appeal'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('appeal');
  const { subjectType, subjectId } = route.params;
  const hasOpenAppeal = usePagedApiQuery('/me/appeals', {}).data?.some(
    appeal => appeal.status === 'open' && appeal.subjectType === subjectType && appeal.subjectId === subjectId,
  );

  const form = useForm({ defaultValues: { message: '' } });
  const submitForm = useFormSubmit(form, async ({ message }) => {
    await api.post('/me/appeals', { body: { subjectType, subjectId, message } });
    invalidateQueries();
    showToast(t('appeals.sent'));
  });

  return (
    <FormScreen
      title={t('appeals.formTitle')}
      footer={<SubmitButton control={form.control} label={t('appeals.submit')} onPress={submitForm} />}
    >
      <AppealCard subject={route.params} />
      {hasOpenAppeal && <Notice icon="clock-outline" message={t('appeals.alreadyOpen')} />}
      <FormTextField
        control={form.control}
        name="message"
        label={t('appeals.message')}
        placeholder={t('appeals.messagePlaceholder')}
        limits={fieldLimits.submitAppeal.message}
        isRequired
        multiline
      />
      <Text variant="caption" color="textSecondary">
        {t('appeals.explanation')}
      </Text>
      <FormExitGuard control={form.control} />
    </FormScreen>
  );
}
