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
  const localDayQuery = useApiQuery('/stores/{id}/local-day', offerId ? null : { path: { id: storeId } });
  const title = t(offerId ? 'offerManagement.editTitle' : 'offerManagement.newTitle');

  return (
    <FormLoader title={title} query={storeQuery}>
      {store =>
        offerId ? (
          <FormLoader title={title} query={offerQuery}>
            {offer => <OfferForm title={title} store={store} localDay={offer.localDay} offer={offer} />}
          </FormLoader>
        ) : (
          <FormLoader title={title} query={localDayQuery}>
            {localDay => <OfferForm title={title} store={store} localDay={localDay} />}
          </FormLoader>
        )
      }
    </FormLoader>
  );
}
