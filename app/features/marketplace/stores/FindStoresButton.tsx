import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';

export function FindStoresButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('discovery.findStores')}
      icon="magnify"
      onPress={() => navigation.navigate('Search', { startsWith: 'results' })}
    />
  );
}
