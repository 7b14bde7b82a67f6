import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { useServices } from '../../../services/services';
import { useAppDispatch } from '../../../state/hooks';
import { showToast } from '../../../ui/toast';
import { setIsBannerDismissed } from './locationSlice';
import { useLocateDevice } from './useLocateDevice';

/** Returns the function for a locate button. It resolves to the position, or to `null` after a toast with the cause. */
export function useRequestPosition(): () => Promise<Coordinates | null> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const locateDevice = useLocateDevice();

  return async function requestPosition() {
    const currentStatus = await permissions.checkPermission('location');
    const status = currentStatus === 'requestable' ? await permissions.requestPermission('location') : currentStatus;
    const position = await locateDevice();
    if (!position) {
      // The banner links to the system settings.
      dispatch(setIsBannerDismissed(false));
      showToast(t(status === 'granted' ? 'location.unavailableMessage' : 'location.deniedMessage'), 'error');
    }
    return position;
  };
}
