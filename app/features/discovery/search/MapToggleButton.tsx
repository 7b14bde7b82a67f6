import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../../ui/Button';

interface MapToggleButtonProps {
  isMapVisible: boolean;
  onChange: (isMapVisible: boolean) => void;
}

export function MapToggleButton({ isMapVisible, onChange }: MapToggleButtonProps): ReactElement {
  const { t } = useTranslation();

  function toggleMap(): void {
    Keyboard.dismiss();
    onChange(!isMapVisible);
  }

  return (
    <Button
      label={t(isMapVisible ? 'map.modes.list' : 'map.modes.map')}
      icon={isMapVisible ? 'view-agenda-outline' : 'map-outline'}
      variant="tonal"
      size="small"
      onPress={toggleMap}
    />
  );
}
