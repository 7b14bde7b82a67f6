import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
import { showToast } from '../../../ui/toast';
import { type FormPhoto, toFormPhotos, toPhotoUrls } from '../../common/photoUpload/formPhotos';
import { PhotoField } from '../../common/photoUpload/PhotoField';
import { AmountFields } from './AmountFields';
import { getCountryCurrency } from './currencyLookup';

const limits = fieldLimits.createItem;

interface ItemFormValues {
  photos: FormPhoto[];
  title: string;
  /** As typed; the server parses it. */
  price: string;
  currency: string;
  description: string;
}

interface ItemFormProps {
  title: string;
  store: Schemas['Store'];
  /** Absent for a new item. */
  item?: Schemas['Item'];
}

export function ItemForm({ title, store, item }: ItemFormProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const header = useIdempotencyHeader();
  const invalidateQueries = useInvalidateQueries('item');
  const form = useForm<ItemFormValues>({
    defaultValues: {
      photos: toFormPhotos(item),
      title: item?.title ?? '',
      price: String(item?.price ?? ''),
      currency: item?.currency ?? getCountryCurrency(store.countryCode),
      description: item?.description ?? '',
    },
  });
  const { control } = form;

  const submitForm = useFormSubmit(form, async values => {
    const body = { ...values, photos: toPhotoUrls(values.photos) };
    if (item) {
      await api.patch('/items/{id}', { path: { id: item.id }, body });
    } else {
      await api.post('/stores/{id}/items', { path: { id: store.id }, header, body });
    }
    invalidateQueries();
    showToast(t('itemManagement.saved'));
  });

  return (
    <FormScreen
      title={title}
      footer={<SubmitButton control={control} label={t('itemManagement.save')} onPress={submitForm} />}
    >
      <PhotoField control={control} name="photos" maxCount={limits.photos.maxItems} />
      <FormTextField
        control={control}
        name="title"
        label={t('itemManagement.name')}
        placeholder={t('itemManagement.namePlaceholder')}
        isRequired
        limits={limits.title}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('price')}
      />
      <AmountFields
        control={control}
        amountName="price"
        currencyName="currency"
        label={t('itemManagement.price')}
        countryCode={store.countryCode}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('itemManagement.description')}
        placeholder={t('itemManagement.descriptionPlaceholder')}
        limits={limits.description}
        multiline
      />
      <FormExitGuard control={control} />
    </FormScreen>
  );
}
