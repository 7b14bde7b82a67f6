import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApiQuery } from '../../../services/api/queries';
import { FormLoader } from '../../../ui/forms/FormLoader';
import { OfferForm } from './OfferForm';

export function OfferFormScreen({ route }: StackScreenProps<'OfferForm'>): ReactElement {
  const { t } = useTranslation();
  const { storeId, offerId } = route.params;
  const storeQuery = useApiQuery('/stores/{id}', { path: { id: storeId } });
  const offerQuery = useApiQuery('/offers/{id}', offerId ? { path: { id: offerId } } : null);
  const title = t(offerId ? 'offerManagement.editTitle' : 'offerManagement.newTitle');

  return (
    <FormLoader title={title} query={storeQuery}>
      {store =>
        offerId ? (
          <FormLoader title={title} query={offerQuery}>
            {offer => <OfferForm title={title} store={store} offer={offer} />}
          </FormLoader>
        ) : (
          <OfferForm title={title} store={store} />
        )
      }
    </FormLoader>
  );
}
