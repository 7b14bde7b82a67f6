import { useLanguage } from '../../../i18n/language';
import type { Schemas } from '../../../services/api/apiTypes';
import { type PagedQuery, usePagedApiQuery } from '../../../services/api/queries';
import { useCurrentUser } from '../session/useCurrentUser';

/** The member's notifications, in the language of this device. The query is idle for a visitor. */
export function useInbox(): PagedQuery<Schemas['Notification']> {
  const user = useCurrentUser();
  const language = useLanguage();

  return usePagedApiQuery('/me/notifications', user && { query: { language } });
}
