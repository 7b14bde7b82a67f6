import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { useApiQuery } from '../../../services/api/queries';
import { Card } from '../../../ui/Card';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { QueryView } from '../../../ui/states/QueryView';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { useFormDraft } from '../../common/session/useFormDraft';
import { Review } from './Review';
import { ReviewsSkeleton } from './ReviewsSkeleton';
import { VisibilityHint } from './VisibilityHint';

export function ReplyFormScreen({ route }: StackScreenProps<'ReplyForm'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('rating');
  const path = { id: route.params.ratingId };
  const ratingQuery = useApiQuery('/ratings/{id}', { path });

  const form = useForm({
    values: { text: ratingQuery.data?.reply?.text ?? '' },
    resetOptions: { keepDirtyValues: true, keepIsSubmitSuccessful: true },
  });
  useFormDraft(form, `reply.${path.id}`);
  const submitForm = useFormSubmit(form, async body => {
    const { reply } = await api.put('/ratings/{id}/reply', { path, body });
    invalidateQueries();
    showToast(t(reply?.status === 'pending' ? 'ratings.savedAsPending' : 'ratings.reply.saved'));
  });

  const footer = <SubmitButton control={form.control} label={t('ratings.reply.submit')} onPress={submitForm} />;

  return (
    <FormScreen title={t('ratings.reply.formTitle')} footer={ratingQuery.data && footer}>
      <QueryView query={ratingQuery} skeleton={<ReviewsSkeleton rowCount={1} />}>
        {rating => (
          <>
            <Card style={styles.reviewCard}>
              <Review rating={rating} />
            </Card>
            <FormTextField
              control={form.control}
              name="text"
              label={t('ratings.reply.textLabel')}
              placeholder={t('ratings.reply.textPlaceholder')}
              limits={fieldLimits.saveReply.text}
              isRequired
              multiline
              autoFocus
            />
            <VisibilityHint message={t('ratings.reply.visibility')} />
          </>
        )}
      </QueryView>
      <FormExitGuard control={form.control} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  reviewCard: { padding: spacing.md },
});
