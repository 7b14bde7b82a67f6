import { i18n } from '../../../i18n/i18n';
import type { Language } from '../../../i18n/language';
import { markTextDirection } from '../../../i18n/textDirection';
import type { Schemas } from '../../../services/api/apiTypes';
import { replaceUnknownValues } from '../../../services/api/unknownValues';
import type { SystemNotification } from '../../../services/device/systemNotifications/systemNotifications';

type Notification = Schemas['Notification'];

/** The most notifications that one check reads. */
export const CHECK_PAGE_SIZE = 50;

const MAX_SEPARATE_COUNT = 3;
const SUMMARY_PAYLOAD = 'summary';

function composeSingle(notification: Notification): SystemNotification {
  const { id, title, body, stars } = notification;

  return {
    id,
    title: markTextDirection(title),
    body: markTextDirection(`${'★'.repeat(stars ?? 0)} ${body}`.trim()),
    payload: JSON.stringify(notification),
  };
}

function composeSummary(notifications: Notification[], language: Language): SystemNotification {
  const t = i18n.getFixedT(language);
  const count = notifications.length;
  const newestTitles = notifications.slice(0, MAX_SEPARATE_COUNT).map(({ title }) => title);

  return {
    id: `summary-${notifications[0]?.id}`,
    title: t(count < CHECK_PAGE_SIZE ? 'notifications.system.summary' : 'notifications.system.fullSummary', { count }),
    body: markTextDirection(newestTitles.join('\n')),
    payload: SUMMARY_PAYLOAD,
  };
}

/** `notifications` is newest first. The result is in posting order, which puts the newest on top. */
export function composeSystemNotifications(notifications: Notification[], language: Language): SystemNotification[] {
  return notifications.length > MAX_SEPARATE_COUNT
    ? [composeSummary(notifications, language)]
    : notifications.map(composeSingle).reverse();
}

/** Returns `null` for a summary. */
export function parseTapPayload(payload: string): Notification | null {
  return payload === SUMMARY_PAYLOAD ? null : replaceUnknownValues<Notification>('Notification', JSON.parse(payload));
}
