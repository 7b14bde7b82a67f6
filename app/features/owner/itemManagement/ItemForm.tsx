import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { useChangeTracker } from '../../../services/api/useChangeTracker';
import { useIdempotencyHeader } from '../../../services/api/useIdempotencyHeader';
import { Button } from '../../../ui/Button';
import { FormErrorNotice } from '../../../ui/forms/FormErrorNotice';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { retryFailedUploads } from '../../common/photoUpload/pendingUploads';
import { PhotoField } from '../../common/photoUpload/PhotoField';
import { useFormDraft } from '../../common/session/useFormDraft';
import { getCountryCurrency } from './currencyLookup';
import { createNewItemValues, type RetainedValues, toFormValues, toRequestBody } from './itemFormValues';
import { PriceFields } from './PriceFields';
import { SectionField } from './SectionField';
import { StockFields } from './StockFields';

const limits = fieldLimits.createItem;

interface ItemFormProps {
  title: string;
  store: Schemas['Store'];
  /** Absent for a new item. */
  item?: Schemas['Item'];
  /** Of the item that was added just before this one. */
  retainedValues?: RetainedValues;
  /** Adds "Save and add another", and is called once that has saved. */
  onAddAnother?: (values: RetainedValues) => void;
}

export function ItemForm({ title, store, item, retainedValues, onAddAnother }: ItemFormProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const header = useIdempotencyHeader();
  const invalidateQueries = useInvalidateQueries('item');
  const [shouldAddAnother, setShouldAddAnother] = useState(false);
  const defaultValues = item
    ? toFormValues(item)
    : createNewItemValues(retainedValues ?? { currency: getCountryCurrency(store.countryCode), section: '' });
  const form = useForm({ defaultValues });
  const { control } = form;
  const saveChanges = useChangeTracker(toRequestBody(defaultValues), ['price', 'currency', 'priceKind']);
  useFormDraft(form, `item.${store.id}.${item?.id ?? 'new'}`);

  const submitForm = useFormSubmit(form, async values => {
    const body = toRequestBody(values);
    if (item) {
      await saveChanges(body, changes => api.patch('/items/{id}', { path: { id: item.id }, body: changes }));
    } else {
      await api.post('/stores/{id}/items', { path: { id: store.id }, header, body });
    }
    invalidateQueries();
    showToast(t('itemManagement.saved'));
  });

  function saveItem({ addsAnother }: { addsAnother: boolean }): Promise<void> {
    setShouldAddAnother(addsAnother);
    retryFailedUploads(form, 'photos');
    return submitForm();
  }

  const { isSubmitting } = form.formState;
  const footer = (
    <>
      <FormErrorNotice control={control} />
      <View style={styles.buttons}>
        <Button
          label={t('itemManagement.save')}
          isLoading={isSubmitting && !shouldAddAnother}
          onPress={() => saveItem({ addsAnother: false })}
          style={styles.button}
        />
        {onAddAnother && (
          <Button
            label={t('itemManagement.saveAndAddAnother')}
            variant="tonal"
            isLoading={isSubmitting && shouldAddAnother}
            onPress={() => saveItem({ addsAnother: true })}
            style={styles.button}
          />
        )}
      </View>
    </>
  );

  return (
    <FormScreen title={title} footer={footer}>
      <PhotoField control={control} name="photos" maxCount={limits.photos.maxItems} />
      <FormTextField
        control={control}
        name="title"
        label={t('itemManagement.name')}
        placeholder={t('itemManagement.namePlaceholder')}
        isRequired
        limits={limits.title}
        autoFocus={retainedValues !== undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('price')}
      />
      <PriceFields control={control} countryCode={store.countryCode} />
      <SectionField form={form} storeId={store.id} />
      <FormTextField
        control={control}
        name="description"
        label={t('itemManagement.description')}
        placeholder={t('itemManagement.descriptionPlaceholder')}
        limits={limits.description}
        multiline
      />
      <StockFields control={control} />
      <FormExitGuard
        control={control}
        onSaved={shouldAddAnother ? () => onAddAnother?.(form.getValues()) : undefined}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
