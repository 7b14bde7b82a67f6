import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';

export function BrowseOffersButton({ variant }: { variant?: 'inverse' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('offers.browse')}
      icon="tag-outline"
      variant={variant}
      onPress={() => navigation.navigate('Tabs', { screen: 'Offers' }, { pop: true })}
    />
  );
}
