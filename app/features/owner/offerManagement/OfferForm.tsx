import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { useIdempotencyHeader } from '../../../services/api/useIdempotencyHeader';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { retryFailedUploads } from '../../common/photoUpload/pendingUploads';
import { PhotoField } from '../../common/photoUpload/PhotoField';
import { useFormDraft } from '../../common/session/useFormDraft';
import { DiscountFields } from './DiscountFields';
import { LockedDiscount } from './LockedDiscount';
import { createOfferFormValues, toOfferChanges, toOfferInput } from './offerFormValues';
import { OfferItemField } from './OfferItemField';
import { PeriodFields } from './PeriodFields';

interface OfferFormProps {
  title: string;
  store: Schemas['Store'];
  localDay: Schemas['LocalDay'];
  /** Absent for a new offer. */
  offer?: Schemas['Offer'];
}

export function OfferForm({ title, store, localDay, offer }: OfferFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const api = useApi();
  const header = useIdempotencyHeader();
  const invalidateQueries = useInvalidateQueries('offer');
  const form = useForm({ defaultValues: createOfferFormValues(store, localDay, offer) });
  const { control } = form;
  useFormDraft(form, `offer.${store.id}.${offer?.id ?? 'new'}`);

  const submitForm = useFormSubmit(
    form,
    async values => {
      const { state, startDate } = offer
        ? await api.patch('/offers/{id}', { path: { id: offer.id }, body: toOfferChanges(values, offer) })
        : await api.post('/stores/{id}/offers', { path: { id: store.id }, header, body: toOfferInput(values) });
      invalidateQueries();
      showToast(
        state === 'scheduled'
          ? t('offerManagement.scheduled', { date: formatDate(startDate) })
          : t('offerManagement.saved'),
      );
    },
    { fieldAliases: { photoUrl: 'photos' } },
  );

  function saveOffer(): Promise<void> {
    retryFailedUploads(form, 'photos');
    return submitForm();
  }

  return (
    <FormScreen
      title={title}
      footer={<SubmitButton control={control} label={t('offerManagement.save')} onPress={saveOffer} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('offerManagement.name')}
        placeholder={t('offerManagement.namePlaceholder')}
        isRequired
        limits={fieldLimits.createOffer.title}
        returnKeyType="done"
      />
      {offer && offer.claimCount > 0 ? (
        <LockedDiscount offer={offer} />
      ) : (
        <>
          <DiscountFields form={form} countryCode={store.countryCode} />
          <OfferItemField control={control} storeId={store.id} savedItem={offer?.item ?? null} />
        </>
      )}
      <PeriodFields form={form} />
      <FormTextField
        control={control}
        name="maxClaims"
        label={t('offerManagement.maxClaims')}
        hint={
          offer?.claimCount ? t('offerManagement.claimCount', { claimCount: offer.claimCount }) : t('common.optional')
        }
        placeholder={t('offerManagement.noLimit')}
        inputMode="numeric"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="conditions"
        label={t('offerManagement.conditions')}
        placeholder={t('offerManagement.conditionsPlaceholder')}
        limits={fieldLimits.createOffer.conditions}
        multiline
      />
      <View style={styles.photo}>
        <PhotoField control={control} name="photos" label={t('offerManagement.photo')} maxCount={1} />
        <Text variant="caption" color="textSecondary">
          {t('offerManagement.photoHint')}
        </Text>
      </View>
      <FormExitGuard control={control} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photo: { gap: spacing.sm },
});
