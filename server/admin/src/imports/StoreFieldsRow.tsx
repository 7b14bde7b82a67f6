import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { ListRow } from '../lists/ListRow.tsx';

interface StoreFieldsRowProps extends PropsWithChildren {
  fields: Schemas['ImportedStoreFields'];
  tile: ReactNode;
  actions?: ReactNode;
}

export function StoreFieldsRow({ fields, ...rowProps }: StoreFieldsRowProps): ReactElement {
  const translate = useTranslate();
  const { name, category, specialty, address, phone } = fields;
  return (
    <ListRow
      title={name || translate('store-imports.rows.unnamed')}
      facts={[category && translate(`storeForm.categories.${category}`), specialty, address, phone]}
      {...rowProps}
    />
  );
}
