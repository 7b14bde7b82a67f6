import { type Insertable, sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { Reports } from '../../../database/tables.js';
import { getTargetContent, type ModerationTarget } from './targets.ts';

const ERASED_EVIDENCE = {
  targetTitle: null,
  targetText: null,
  targetStars: null,
  // An automatic report's note quotes the target.
  note: sql<string>`CASE WHEN is_automatic THEN '' ELSE note END`,
};

/** The columns of a new report that name `target` and copy its present content. */
export async function readEvidence(
  database: Database,
  { targetType, targetId }: ModerationTarget,
): Promise<Omit<Insertable<Reports>, 'reason'>> {
  const { authorId, storeId, title, text, stars } = await getTargetContent(database, { targetType, targetId });
  return { targetType, targetId, authorId, storeId, targetTitle: title, targetText: text, targetStars: stars };
}

/** For an account deletion. An open report keeps the author's text until eraseDecidedEvidence runs for it. */
export async function eraseAuthorEvidence(transaction: Database, authorId: string): Promise<void> {
  const reports = transaction.updateTable('reports').where('authorId', '=', authorId);
  await reports.set({ isAuthorDeleted: true }).execute();
  await reports.set(ERASED_EVIDENCE).where('resolvedAt', 'is not', null).execute();
  await transaction
    .updateTable('adminActions')
    .set({ targetTitle: null, targetDescription: null })
    .where('authorId', '=', authorId)
    .execute();
  await transaction.updateTable('hiddenListings').set({ name: null }).where('ownerId', '=', authorId).execute();
}

/** Call it when `reportIds` are decided. */
export async function eraseDecidedEvidence(transaction: Database, reportIds: string[]): Promise<void> {
  await transaction
    .updateTable('reports')
    .set(ERASED_EVIDENCE)
    .where(eb => eb('id', '=', eb.fn.any(eb.val(reportIds))))
    .where('isAuthorDeleted', '=', true)
    .execute();
}
