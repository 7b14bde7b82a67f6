import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import { ApiError, ignoreErrorCode } from '../../../services/api/apiError';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { Field } from '../../../ui/forms/Field';
import { FormLoader } from '../../../ui/forms/FormLoader';
import { Notice } from '../../../ui/Notice';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { type StoreFormValues, toStoreFormValues } from '../storeForm/storeFormValues';
import { EditSections } from './EditSections';
import { listChangedEdits } from './suggestionBodies';
import { SuggestionForm } from './SuggestionForm';

function EditForm({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const initialValues = toStoreFormValues(store);
  const form = useForm({ defaultValues: initialValues, shouldFocusError: false });
  const [isClosed, setIsClosed] = useState(false);

  async function sendValues(values: StoreFormValues): Promise<void> {
    const edits = isClosed ? [{ kind: 'closed' } as const] : listChangedEdits(initialValues, values);
    if (edits.length === 0) {
      throw new ApiError('suggestion_unchanged', 'No field differs from its initial value');
    }
    for (const edit of edits) {
      const request = api.post('/stores/{id}/suggestions', { path: { id: store.id }, body: edit });
      // A phone number that was only reformatted must not stop the other edits.
      await (edits.length > 1 ? ignoreErrorCode(request, 'suggestion_unchanged') : request);
    }
  }

  function changeStatus(becomesClosed: boolean): void {
    form.clearErrors();
    setIsClosed(becomesClosed);
  }

  return (
    <SuggestionForm title={t('suggestions.suggestEdit')} form={form} sendValues={sendValues}>
      {getFieldRef => (
        <>
          <View>
            <Text variant="title">{store.name}</Text>
            <Text color="textSecondary">{t('suggestions.editIntro')}</Text>
          </View>
          <Field label={t('suggestions.statusQuestion')}>
            <SegmentedControl
              options={[
                { value: false, label: t('suggestions.inBusiness') },
                { value: true, label: t('suggestions.kinds.closed') },
              ]}
              value={isClosed}
              onChange={changeStatus}
            />
          </Field>
          {isClosed ? (
            <Notice icon="store-off-outline" message={t('suggestions.closedHint')} />
          ) : (
            <EditSections form={form} getFieldRef={getFieldRef} />
          )}
        </>
      )}
    </SuggestionForm>
  );
}

export function SuggestEditScreen({ route }: StackScreenProps<'SuggestEdit'>): ReactElement {
  const { t } = useTranslation();
  const storeQuery = useApiQuery('/stores/{id}', { path: { id: route.params.storeId } });

  return (
    <FormLoader title={t('suggestions.suggestEdit')} query={storeQuery}>
      {store => <EditForm store={store} />}
    </FormLoader>
  );
}
