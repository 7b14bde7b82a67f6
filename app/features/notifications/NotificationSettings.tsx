import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../session/useCurrentUser';
import { NotificationToggles } from './NotificationToggles';

/** The group of the Account tab. A visitor has none. */
export function NotificationSettings(): ReactElement | null {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return user && <NotificationToggles title={t('notifications.title')} />;
}
