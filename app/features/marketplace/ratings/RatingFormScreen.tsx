import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { Button } from '../../../ui/Button';
import { FormErrorNotice } from '../../../ui/forms/FormErrorNotice';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { useFormDraft } from '../../common/session/useFormDraft';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { useRatingSummary } from './ratingQueries';
import { type RatingValues, StarsField } from './StarsField';
import { VisibilityHint } from './VisibilityHint';

export function RatingFormScreen({ route }: StackScreenProps<'RatingForm'>): ReactElement {
  const { targetName, initialStars, ...target } = route.params;
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('rating');
  const summaryQuery = useRatingSummary(target);
  const ownRating = summaryQuery.data?.ownRating;

  // The form opens at once. A previous rating that loads later fills the fields that are still untouched.
  const form = useForm<RatingValues>({
    values: { stars: initialStars ?? ownRating?.stars ?? 0, text: ownRating?.text ?? '' },
    resetOptions: { keepDirtyValues: true, keepIsSubmitSuccessful: true },
  });
  useFormDraft(form, `rating.${target.targetId}`);

  /** An empty field must not erase a previous review that failed to load into it. */
  async function resolveText(typedText: string): Promise<string> {
    if (summaryQuery.data || typedText !== '') {
      return typedText;
    }
    const summary = await api.get('/ratings/summary', { query: target });
    return summary.ownRating?.text ?? '';
  }

  const submitForm = useFormSubmit(form, async ({ stars, text }) => {
    const { status } = await api.post('/ratings', { body: { ...target, stars, text: await resolveText(text) } });
    invalidateQueries();
    showToast(t(status === 'pending' ? 'ratings.savedAsPending' : 'ratings.form.saved'));
  });

  const footer = (
    <>
      <FormErrorNotice control={form.control} />
      <Button
        label={t('ratings.form.submit')}
        isLoading={form.formState.isSubmitting}
        isDisabled={summaryQuery.isLoading}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormScreen title={t(ownRating ? 'ratings.edit' : 'ratings.add')} footer={footer}>
      <View>
        <Text variant="headline" numberOfLines={2} isCentered>
          {targetName}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" isCentered>
          {t('ratings.form.question')}
        </Text>
      </View>
      <StarsField control={form.control} />
      <FormTextField
        control={form.control}
        name="text"
        label={t('ratings.form.textLabel')}
        placeholder={t('ratings.form.textPlaceholder')}
        limits={fieldLimits.submitRating.text}
        multiline
      />
      {ownRating?.status === 'hidden' ? (
        <HiddenNotice subjectType="rating" subject={ownRating} title={ownRating.text || ownRating.authorName} />
      ) : (
        <VisibilityHint message={t('ratings.form.visibility')} />
      )}
      <FormExitGuard control={form.control} />
    </FormScreen>
  );
}
