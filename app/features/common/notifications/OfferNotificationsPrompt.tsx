import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../services/api/queries';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { showToast } from '../../../ui/toast';
import { usePushPermission } from './usePushPermission';
import { useSaveToggle } from './useSaveToggle';

/** Offers to switch the offers toggle on, unless it is on already or the phone has refused the permission. */
export function OfferNotificationsPrompt({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isRefused, requestPermission } = usePushPermission();
  const { data: settings } = useApiQuery('/me/notification-settings', {});
  const { mutateAsync: saveToggle, isIdle } = useSaveToggle();

  async function enableOffers(): Promise<void> {
    if (await requestPermission()) {
      await saveToggle({ name: 'offers', isOn: true });
      showToast(t('notifications.offersPrompt.enabled'));
    } else {
      showToast(t('notifications.permissionRefused'), 'error');
    }
  }

  return (
    <ConfirmSheet
      // A save changes the cached setting at once, and the sheet has to stay open for its result.
      isVisible={!isIdle || (settings?.offers === false && !isRefused)}
      title={t('notifications.offersPrompt.title')}
      message={t('notifications.offersPrompt.message')}
      confirmLabel={t('notifications.offersPrompt.accept')}
      cancelLabel={t('notifications.offersPrompt.decline')}
      onConfirm={enableOffers}
      onClose={onClose}
    />
  );
}
