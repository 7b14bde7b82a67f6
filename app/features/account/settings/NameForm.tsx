import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../services/api/apiClient';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useUpdateCurrentUser } from '../../common/session/useUpdateCurrentUser';
import { NameField } from '../auth/NameField';

export function NameForm({ displayName, onSaved }: { displayName: string; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const storeUser = useUpdateCurrentUser();
  const invalidateQueries = useInvalidateQueries('profile');
  const form = useForm({ defaultValues: { displayName } });
  const saveName = useFormSubmit(form, async body => {
    storeUser(await api.patch('/me', { body }));
    invalidateQueries();
    onSaved();
  });

  return (
    <>
      <NameField control={form.control} name="displayName" autoFocus enterKeyHint="done" onSubmitEditing={saveName} />
      <SubmitButton control={form.control} label={t('common.save')} onPress={saveName} />
    </>
  );
}
