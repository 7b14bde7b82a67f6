import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApiQuery } from '../../../services/api/queries';
import { FormLoader } from '../../../ui/forms/FormLoader';
import { StoreForm } from './StoreForm';

export function StoreFormScreen({ route }: StackScreenProps<'StoreForm'>): ReactElement {
  const { t } = useTranslation();
  const storeId = route.params?.storeId;
  const storeQuery = useApiQuery('/stores/{id}', storeId ? { path: { id: storeId } } : null);

  if (!storeId) {
    return <StoreForm />;
  }
  return (
    <FormLoader title={t('storeForm.title')} query={storeQuery}>
      {store => <StoreForm store={store} startsAtHours={route.params?.startsAtHours} />}
    </FormLoader>
  );
}
