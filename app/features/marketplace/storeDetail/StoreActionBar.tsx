import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { RedeemButton } from '../claims/RedeemButton';
import type { RatedListing } from '../ratings/ratedListing';
import { useOpenRatingForm } from '../ratings/useOpenRatingForm';
import { ContactBar } from '../stores/ContactBar';

export function StoreActionBar({ store, listing }: { store: Schemas['Store']; listing: RatedListing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = store.allowedActions.includes('edit');
  const openRatingForm = useOpenRatingForm(listing);

  if (canEdit) {
    return (
      <Button
        label={t('common.edit')}
        icon="pencil-outline"
        onPress={() => navigation.navigate('StoreForm', { storeId: store.id })}
      />
    );
  }
  if (store.allowedActions.includes('redeem')) {
    return <RedeemButton storeId={store.id} />;
  }
  return (
    <ContactBar
      store={store}
      lastAction={{ label: t('ratings.rate'), icon: 'star-outline', onPress: openRatingForm }}
    />
  );
}
