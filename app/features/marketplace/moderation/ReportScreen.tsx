import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { useIdempotencyHeader } from '../../../services/api/useIdempotencyHeader';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { Notice } from '../../../ui/Notice';
import { showToast } from '../../../ui/toast';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { NotifierFields } from './NotifierFields';
import { ReportReasonField, type ReportValues } from './ReportReasonField';

export function ReportScreen({ route }: StackScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const user = useCurrentUser();
  const header = useIdempotencyHeader();
  const { targetType, targetId } = route.params;

  const form = useForm<ReportValues>({
    defaultValues: {
      reason: undefined,
      note: '',
      notifierName: user?.displayName ?? '',
      notifierEmail: user?.email ?? '',
      isInGoodFaith: false,
    },
  });
  const isNotice = useWatch({ control: form.control, name: 'reason' }) === 'illegal';
  const submitForm = useFormSubmit(form, async ({ reason, note, ...notifier }) => {
    await api.post('/reports', { header, body: { targetType, targetId, reason, note, ...(isNotice && notifier) } });
    showToast(t(user || isNotice ? 'moderation.reportSentWithFollowUp' : 'moderation.reportSent'));
  });

  const footer = <SubmitButton control={form.control} label={t('moderation.submitReport')} onPress={submitForm} />;

  return (
    <FormScreen title={t(`moderation.reportTitles.${targetType}`)} footer={footer}>
      <Notice tone="landmark" icon="lock-outline" message={t('moderation.confidentiality')} />
      <ReportReasonField control={form.control} targetType={targetType} />
      <FormTextField
        control={form.control}
        name="note"
        label={t(isNotice ? 'moderation.notice.explanation' : 'moderation.noteLabel')}
        placeholder={t('moderation.notePlaceholder')}
        limits={fieldLimits.submitReport.note}
        isRequired={isNotice}
        multiline
      />
      {isNotice && <NotifierFields control={form.control} />}
      <FormExitGuard control={form.control} />
    </FormScreen>
  );
}
