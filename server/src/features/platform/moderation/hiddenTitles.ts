import type { Database } from '../../../database/connection.ts';
import { normalizeText } from '../textSearch/analyzer/normalization.ts';

export interface HiddenTitle {
  targetId: string;
  normalizedTitle: string;
  reason: string;
}

/** Lists what administrators hid of `authorId` and have not restored. The audit log also has what was deleted since. */
export async function listHiddenTitles(
  database: Database,
  targetType: 'item' | 'offer',
  authorId: string | null,
): Promise<HiddenTitle[]> {
  if (authorId === null) {
    return [];
  }
  const latestDecisions = await database
    .selectFrom('adminActions')
    .distinctOn('targetId')
    .select(['targetId', 'action', 'targetTitle', 'reason'])
    .where(eb => eb.and({ authorId, targetType }))
    .where('action', 'in', ['hide', 'restore'])
    .orderBy('targetId')
    .orderBy('createdAt', 'desc')
    .execute();

  return latestDecisions.flatMap(({ targetId, action, targetTitle, reason }) =>
    action === 'hide' && targetTitle && reason ? { targetId, normalizedTitle: normalizeText(targetTitle), reason } : [],
  );
}

/** Finds another listing that was hidden under the title of `listing`. */
export function findHiddenOriginal(
  hiddenTitles: HiddenTitle[],
  listing: { id: string; title: string },
): HiddenTitle | undefined {
  const title = normalizeText(listing.title);
  return hiddenTitles.find(({ targetId, normalizedTitle }) => targetId !== listing.id && normalizedTitle === title);
}
