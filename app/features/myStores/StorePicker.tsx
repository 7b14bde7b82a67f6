import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../services/api/queries';
import { ListingPicker, type ListingPickerProps } from './ListingPicker';

const MAX_STORES_PER_OWNER = 50;

/** Selects one of the owner's published stores. */
export function StorePicker(props: Pick<ListingPickerProps, 'selectedId' | 'onChange' | 'children'>): ReactElement {
  const { t } = useTranslation();
  const { data: page } = useApiQuery('/me/stores', { query: { limit: MAX_STORES_PER_OWNER } });
  const publishedStores = page?.data.filter(store => store.status === 'published') ?? [];

  return <ListingPicker title={t('myStores.chooseStore')} listings={publishedStores} {...props} />;
}
