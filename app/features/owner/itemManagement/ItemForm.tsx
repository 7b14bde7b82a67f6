import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../services/api/apiClient';
import type { RequestBody, Schemas } from '../../../services/api/apiTypes';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { useChangeTracker } from '../../../services/api/useChangeTracker';
import { useIdempotencyHeader } from '../../../services/api/useIdempotencyHeader';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { showToast } from '../../../ui/toast';
import { type FormPhoto, toFormPhotos, toPhotoUrls } from '../../common/photoUpload/formPhotos';
import { retryFailedUploads } from '../../common/photoUpload/pendingUploads';
import { PhotoField } from '../../common/photoUpload/PhotoField';
import { useFormDraft } from '../../common/session/useFormDraft';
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

function toRequestBody(values: ItemFormValues): RequestBody<'createItem'> {
  return { ...values, photos: toPhotoUrls(values.photos) };
}

export function ItemForm({ title, store, item }: ItemFormProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const header = useIdempotencyHeader();
  const invalidateQueries = useInvalidateQueries('item');
  const defaultValues: ItemFormValues = {
    photos: toFormPhotos(item),
    title: item?.title ?? '',
    price: String(item?.price ?? ''),
    currency: item?.currency ?? getCountryCurrency(store.countryCode),
    description: item?.description ?? '',
  };
  const form = useForm({ defaultValues });
  const { control } = form;
  const saveChanges = useChangeTracker(toRequestBody(defaultValues), ['price', 'currency']);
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

  function saveItem(): Promise<void> {
    retryFailedUploads(form, 'photos');
    return submitForm();
  }

  return (
    <FormScreen
      title={title}
      footer={<SubmitButton control={control} label={t('itemManagement.save')} onPress={saveItem} />}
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
