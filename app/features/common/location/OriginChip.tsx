import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip } from '../../../ui/Chip';
import { useOriginName } from './useOriginName';

export function OriginChip(): ReactElement {
  const navigation = useNavigation();
  const originName = useOriginName();

  return (
    <Chip
      label={originName}
      icon="map-marker"
      iconColor="primary"
      hasMenu
      onPress={() => navigation.navigate('CityPicker', { purpose: 'browse' })}
    />
  );
}
