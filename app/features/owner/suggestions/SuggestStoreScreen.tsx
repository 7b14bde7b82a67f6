import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import { DuplicateStoreError } from '../../../services/api/apiError';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { TextLink } from '../../../ui/TextLink';
import { useFormDraft } from '../../common/session/useFormDraft';
import { PhoneField } from '../storeForm/PhoneField';
import { AddressField } from '../storeForm/position/AddressField';
import { PositionField } from '../storeForm/position/PositionField';
import { HoursSection } from '../storeForm/sections/HoursSection';
import { IdentityFields } from '../storeForm/sections/IdentityFields';
import { type StoreFormValues, toStoreFormValues } from '../storeForm/storeFormValues';
import { listMissingFields, toNewStoreBody } from './suggestionBodies';
import { SuggestionForm } from './SuggestionForm';

export function SuggestStoreScreen({ navigation }: StackScreenProps<'SuggestStore'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const form = useForm({ defaultValues: toStoreFormValues(), shouldFocusError: false });
  const [listedStoreId, setListedStoreId] = useState<string>();
  const { control } = form;
  useFormDraft(form, 'suggestion.newStore');

  async function sendValues(values: StoreFormValues): Promise<void> {
    try {
      await api.post('/suggestions', { body: toNewStoreBody(values) });
    } catch (error) {
      setListedStoreId(error instanceof DuplicateStoreError ? error.duplicateStoreId : undefined);
      throw error;
    }
  }

  function markMissingFields(): void {
    for (const name of listMissingFields(form.getValues())) {
      form.setError(name, { message: t('fieldErrors.required') });
    }
  }

  const listedStoreButton = listedStoreId !== undefined && (
    <Button
      label={t('suggestions.openListed')}
      variant="tonal"
      onPress={() => navigation.navigate('StoreDetail', { storeId: listedStoreId })}
    />
  );

  return (
    <SuggestionForm
      title={t('suggestions.addStore')}
      form={form}
      sendValues={sendValues}
      onInvalid={markMissingFields}
      secondaryButton={listedStoreButton}
    >
      {getFieldRef => (
        <>
          <Text color="textSecondary">{t('suggestions.addStoreIntro')}</Text>
          <IdentityFields form={form} getFieldRef={getFieldRef} />
          <View ref={getFieldRef('address')}>
            <AddressField control={control} />
          </View>
          <View ref={getFieldRef('position')}>
            <PositionField control={control} isApproximate={false} />
          </View>
          <View ref={getFieldRef('phone')}>
            <PhoneField
              control={control}
              name="phone"
              label={t('storeForm.phone')}
              hint={t('common.optional')}
              icon="phone-outline"
            />
          </View>
          <HoursSection title={t('suggestions.hoursTitle')} form={form} getFieldRef={getFieldRef} />
          <Notice
            tone="neutral"
            icon="storefront-outline"
            message={t('suggestions.ownStoreQuestion')}
            action={<TextLink label={t('suggestions.listOwnStore')} onPress={() => navigation.navigate('MyStores')} />}
          />
        </>
      )}
    </SuggestionForm>
  );
}
