import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { showToast } from '../../../ui/toast';
import { openDirections } from '../../common/location/openDirections';
import { useRecordVisit } from '../stores/useRecordVisit';

/** Each entry is `null` for a store that lacks the field. */
interface StoreContact {
  location: { position: Coordinates; showDirections: () => void } | null;
  phone: { label: string; startCall: () => void } | null;
}

export function useStoreContact({ id, lat, lng, phone, formattedPhone }: Schemas['Store']): StoreContact {
  const { t } = useTranslation();
  const recordVisit = useRecordVisit();
  const position = lat !== null && lng !== null ? { lat, lng } : null;
  const phoneLabel = formattedPhone && isolateLtr(formattedPhone);

  function showDirections(destination: Coordinates): void {
    recordVisit(id, 'directions');
    openDirections(destination);
  }

  function startCall(): void {
    recordVisit(id, 'call');
    Linking.openURL(`tel:${phone}`).catch(() => showToast(t('storeDetail.callFailed', { phone: phoneLabel }), 'error'));
  }

  return {
    location: position && { position, showDirections: () => showDirections(position) },
    phone: phoneLabel ? { label: phoneLabel, startCall } : null,
  };
}
