import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { showErrorToast, showToast } from '../../../ui/toast';
import { openDirections } from '../../common/location/openDirections';
import { useRecordVisit } from './useRecordVisit';

export type ContactableStore = Pick<
  Schemas['Store'],
  'id' | 'name' | 'lat' | 'lng' | 'serviceRadiusKm' | 'phone' | 'formattedPhone' | 'whatsapp'
>;

/** Each entry is `null` for a store that lacks the field. A service-area store has no `location`. */
interface StoreContact {
  location: { position: Coordinates; showDirections: () => void } | null;
  phone: { label: string; startCall: () => void } | null;
  whatsapp: { startChat: () => void } | null;
}

/** The WhatsApp message names `itemTitle`, if there is one, and the store. */
export function useStoreContact(store: ContactableStore, itemTitle?: string): StoreContact {
  const { t } = useTranslation();
  const recordVisit = useRecordVisit();
  const { id, name: storeName, lat, lng, serviceRadiusKm, phone, formattedPhone, whatsapp } = store;
  const position = lat !== null && lng !== null && serviceRadiusKm === null ? { lat, lng } : null;
  const phoneLabel = formattedPhone && isolateLtr(formattedPhone);

  function showDirections(destination: Coordinates): void {
    recordVisit(id, 'directions');
    openDirections(destination);
  }

  function startCall(): void {
    recordVisit(id, 'call');
    Linking.openURL(`tel:${phone}`).catch(() => showToast(t('storeDetail.callFailed', { phone: phoneLabel }), 'error'));
  }

  function startChat(e164Phone: string): void {
    const message = itemTitle
      ? t('storeDetail.whatsappItemMessage', { storeName, itemTitle })
      : t('storeDetail.whatsappMessage', { storeName });
    recordVisit(id, 'whatsapp');
    Linking.openURL(`https://wa.me/${e164Phone.slice(1)}?text=${encodeURIComponent(message)}`).catch(showErrorToast);
  }

  return {
    location: position && { position, showDirections: () => showDirections(position) },
    phone: phoneLabel ? { label: phoneLabel, startCall } : null,
    whatsapp: whatsapp ? { startChat: () => startChat(whatsapp) } : null,
  };
}
