import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../ui/Chip';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';
import { RADIUS_OPTIONS_KM } from './radius';

interface RadiusChipProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
  /** Shows only the distance, without the icon. */
  isCompact?: boolean;
}

export function RadiusChip({ radiusKm, onChange, isCompact }: RadiusChipProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = RADIUS_OPTIONS_KM.map(value => ({ value, label: t('location.withinRadius', { radiusKm: value }) }));

  return (
    <>
      <Chip
        label={isCompact ? t('common.kilometers', { value: radiusKm }) : t('location.withinRadius', { radiusKm })}
        icon={isCompact ? undefined : 'map-marker-radius-outline'}
        hasMenu
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('location.distance')}
        options={options}
        value={radiusKm}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
