import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../../../services/device/geolocation/geolocation';
import { Sheet } from '../../../../ui/sheets/Sheet';
import { Text } from '../../../../ui/Text';
import { formatCoordinates } from '../../../common/location/formatCoordinates';
import { LocateButton } from './LocateButton';
import { MapLinkField } from './MapLinkField';

interface CoordinatesSheetProps {
  initialPosition: Coordinates | null;
  onConfirm: (position: Coordinates) => void;
  onClose: () => void;
}

/** Sets the store's position in a build that has no map. */
export function CoordinatesSheet({ initialPosition, onConfirm, onClose }: CoordinatesSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet isVisible title={t('storeForm.position.label')} onClose={onClose}>
      {/* The field comes first, so that it stays visible above the keyboard in a short window. */}
      <MapLinkField
        initialText={initialPosition ? formatCoordinates(initialPosition) : ''}
        submitLabel={t('storeForm.position.confirm')}
        onParsed={onConfirm}
      />
      <Text color="textSecondary">{t('storeForm.position.instructionsWithoutMap')}</Text>
      <LocateButton onLocated={onConfirm} />
    </Sheet>
  );
}
