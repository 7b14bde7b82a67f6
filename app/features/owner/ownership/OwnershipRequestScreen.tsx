import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { useApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { FormErrorNotice } from '../../../ui/forms/FormErrorNotice';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormLoader } from '../../../ui/forms/FormLoader';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { type FormPhoto, toFormPhotos, toPhotoUrls } from '../../common/photoUpload/formPhotos';
import { retryFailedUploads, waitForUploads } from '../../common/photoUpload/pendingUploads';
import { PhotoField } from '../../common/photoUpload/PhotoField';
import { UnverifiedEmailNotice } from '../../common/session/UnverifiedEmailNotice';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { ListedStoreCard } from '../storeForm/ListedStoreCard';
import { PhoneField } from '../storeForm/PhoneField';
import { DraftDeletionSheet } from './DraftDeletionSheet';
import { RequestSteps } from './RequestSteps';

const MAX_PHOTO_COUNT = fieldLimits.requestOwnership.photos.maxItems;

interface RequestValues {
  photos: FormPhoto[];
  phone: string;
  note: string;
}

interface RequestFormProps {
  store: Schemas['Store'];
  /** The member's own copy of `store`, whose photos and phone number fill the form. */
  draft?: Schemas['Store'];
}

function RequestForm({ store, draft }: RequestFormProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('store');
  const isEmailVerified = useCurrentUser()?.emailVerified;
  const [isSending, setIsSending] = useState(false);
  const [isSent, setIsSent] = useState(false);

  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const firstFieldOffsetRef = useRef(0);
  const form = useForm<RequestValues>({
    defaultValues: {
      photos: toFormPhotos(draft).slice(0, MAX_PHOTO_COUNT),
      phone: draft?.formattedPhone ?? '',
      note: '',
    },
  });
  const submitForm = useFormSubmit(form, async values => {
    const body = { ...values, photos: toPhotoUrls(values.photos) };
    await api.post('/stores/{id}/ownership-requests', { path: { id: store.id }, body });
    invalidateQueries();
    showToast(t('ownership.sent'));
  });

  async function sendRequest(): Promise<void> {
    setIsSending(true);
    retryFailedUploads(form, 'photos');
    await waitForUploads(form, 'photos');
    await submitForm();
    setIsSending(false);
    // On a small screen, the store and the steps above the fields would hide their errors.
    if (form.getFieldState('photos').invalid || form.getFieldState('phone').invalid) {
      scrollRef.current?.scrollTo({ y: firstFieldOffsetRef.current });
    }
  }

  const footer = (
    <>
      <UnverifiedEmailNotice message={t('ownership.unverifiedNotice')} />
      <FormErrorNotice control={form.control} />
      <Button label={t('ownership.send')} isLoading={isSending} isDisabled={!isEmailVerified} onPress={sendRequest} />
    </>
  );

  return (
    <FormScreen title={t('ownership.formTitle')} footer={footer} scrollRef={scrollRef}>
      <ListedStoreCard store={store} />
      {store.ownerId !== null && <Notice message={t('ownership.ownedNotice')} />}
      <RequestSteps />
      <View
        onLayout={event => {
          firstFieldOffsetRef.current = event.nativeEvent.layout.y;
        }}
      >
        <PhotoField control={form.control} name="photos" maxCount={MAX_PHOTO_COUNT} />
      </View>
      <View style={styles.phone}>
        <PhoneField control={form.control} name="phone" label={t('ownership.phone')} icon="phone-outline" />
        <Text variant="caption" color="textSecondary">
          {t('ownership.phonePrivacy')}
        </Text>
      </View>
      <FormTextField
        control={form.control}
        name="note"
        label={t('ownership.note')}
        placeholder={t('ownership.notePlaceholder')}
        limits={fieldLimits.requestOwnership.note}
        multiline
      />
      <FormExitGuard control={form.control} onSaved={draft && (() => setIsSent(true))} />
      {draft && isSent && <DraftDeletionSheet draft={draft} />}
    </FormScreen>
  );
}

export function OwnershipRequestScreen({ route }: StackScreenProps<'OwnershipRequest'>): ReactElement {
  const { t } = useTranslation();
  const { storeId, draftStoreId } = route.params;
  const storeQuery = useApiQuery('/stores/{id}', { path: { id: storeId } });
  const draftQuery = useApiQuery('/stores/{id}', draftStoreId ? { path: { id: draftStoreId } } : null);
  const title = t('ownership.formTitle');

  return (
    <FormLoader title={title} query={storeQuery}>
      {store =>
        draftStoreId ? (
          <FormLoader title={title} query={draftQuery}>
            {draft => <RequestForm store={store} draft={draft} />}
          </FormLoader>
        ) : (
          <RequestForm store={store} />
        )
      }
    </FormLoader>
  );
}

const styles = StyleSheet.create({
  phone: { gap: spacing.xs },
});
