import type { TFunction } from 'i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import type { MapPin } from '../../../services/device/map/map';

export function createLandmarkPin(
  t: TFunction,
  { id, name, lat, lng }: Schemas['NearbyLandmark'],
  { isSelected, onPress }: { isSelected: boolean; onPress: () => void },
): MapPin {
  const kind = isSelected ? 'landmarkSelected' : 'landmark';
  return { id, lat, lng, kind, label: t('landmarks.pinLabel', { name }), onPress };
}
