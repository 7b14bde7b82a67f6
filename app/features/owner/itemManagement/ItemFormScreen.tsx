import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApiQuery } from '../../../services/api/queries';
import { FormLoader } from '../../../ui/forms/FormLoader';
import { ItemForm } from './ItemForm';
import type { RetainedValues } from './itemFormValues';

export function ItemFormScreen({ route }: StackScreenProps<'ItemForm'>): ReactElement {
  const { t } = useTranslation();
  const { storeId, itemId } = route.params;
  const storeQuery = useApiQuery('/stores/{id}', { path: { id: storeId } });
  const itemQuery = useApiQuery('/items/{id}', itemId ? { path: { id: itemId } } : null);
  const title = t(itemId ? 'itemManagement.editTitle' : 'itemManagement.newTitle');
  const [addedCount, setAddedCount] = useState(0);
  const [retainedValues, setRetainedValues] = useState<RetainedValues>();

  function startNextItem(values: RetainedValues): void {
    setRetainedValues(values);
    setAddedCount(addedCount + 1);
  }

  return (
    <FormLoader title={title} query={storeQuery}>
      {store =>
        itemId ? (
          <FormLoader title={title} query={itemQuery}>
            {item => <ItemForm title={title} store={store} item={item} />}
          </FormLoader>
        ) : (
          // Each item gets a new form, and with it a new idempotency key.
          <ItemForm
            key={addedCount}
            title={title}
            store={store}
            retainedValues={retainedValues}
            onAddAnother={startNextItem}
          />
        )
      }
    </FormLoader>
  );
}
