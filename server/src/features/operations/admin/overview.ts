import { type Expression, type RawBuilder, sql } from 'kysely';

import type { RequestContext } from '../../../http/context.ts';
import { MS_PER_DAY } from '../../../localTime.ts';
import { HAS_PENDING_TEXT } from './moderation/approvals.ts';
import type { Overview } from './schemas.ts';
import { selectSuggestionQueue } from './suggestions/suggestionQueue.ts';

const WEEK_MS = 7 * MS_PER_DAY;

/** Bounds the work of each count, which a bulk import or a flood of reports would otherwise make a full scan. */
const COUNT_LIMIT = 10_000;

function buildRowCount(rows: Expression<unknown>): RawBuilder<number> {
  return sql`(SELECT count(*) FROM (${rows} LIMIT ${COUNT_LIMIT}) AS counted_rows)`;
}

export async function getOverview({ database, now }: RequestContext): Promise<Overview> {
  const weekStart = new Date(now.getTime() - WEEK_MS);
  const openReports = database.selectFrom('reports').select('id').where('resolvedAt', 'is', null);
  const openAppeals = database.selectFrom('appeals').select('id').where('status', '=', 'open');
  const openRequests = database.selectFrom('storeRequests').select('id').where('status', '=', 'open');
  const unplacedStores = database.selectFrom('unplacedStores').select('id').where('isDismissed', '=', false);
  const newStores = database.selectFrom('stores').select('createdAt').where('createdAt', '>', weekStart);
  const newMembers = database.selectFrom('users').select('createdAt').where('createdAt', '>', weekStart);

  const counts = await database
    .selectNoFrom([
      buildRowCount(openReports).as('openReportCount'),
      buildRowCount(database.selectFrom('ratings').select('id').where(HAS_PENDING_TEXT)).as('pendingRatingCount'),
      buildRowCount(openAppeals).as('openAppealCount'),
      buildRowCount(openRequests.where('kind', '=', 'ownership')).as('openOwnershipRequestCount'),
      buildRowCount(openRequests.where('kind', '=', 'duplicate_review')).as('openDuplicateReviewCount'),
      buildRowCount(newStores).as('newStoreCount'),
      buildRowCount(newMembers).as('newMemberCount'),
      buildRowCount(unplacedStores).as('unplacedStoreCount'),
      buildRowCount(selectSuggestionQueue(database, 'administrator', now)).as('openSuggestionCount'),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, countLimit: COUNT_LIMIT };
}
