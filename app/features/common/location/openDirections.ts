import { Linking, Platform } from 'react-native';

import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { showErrorToast } from '../../../ui/toast';

/** Opens the route to the given destination in the phone's maps app. */
export function openDirections({ lat, lng }: Coordinates): void {
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  Linking.openURL(url).catch(showErrorToast);
}
