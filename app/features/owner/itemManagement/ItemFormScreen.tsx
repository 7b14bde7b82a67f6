import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApiQuery } from '../../../services/api/queries';
import { FormLoader } from '../../../ui/forms/FormLoader';
import { ItemForm } from './ItemForm';

export function ItemFormScreen({ route }: StackScreenProps<'ItemForm'>): ReactElement {
  const { t } = useTranslation();
  const { storeId, itemId } = route.params;
  const storeQuery = useApiQuery('/stores/{id}', { path: { id: storeId } });
  const itemQuery = useApiQuery('/items/{id}', itemId ? { path: { id: itemId } } : null);
  const title = t(itemId ? 'itemManagement.editTitle' : 'itemManagement.newTitle');

  return (
    <FormLoader title={title} query={storeQuery}>
      {store =>
        itemId ? (
          <FormLoader title={title} query={itemQuery}>
            {item => <ItemForm title={title} store={store} item={item} />}
          </FormLoader>
        ) : (
          <ItemForm title={title} store={store} />
        )
      }
    </FormLoader>
  );
}
