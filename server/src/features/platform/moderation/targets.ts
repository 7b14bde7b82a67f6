import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { ReportTargetType } from '../../../database/tables.js';
import { createNotFoundError } from '../../../http/apiError.ts';

/** The `targetId` of a reply is the id of its rating. */
export interface ModerationTarget {
  targetType: ReportTargetType;
  targetId: string;
}

export interface TargetContent {
  authorId: string | null;
  storeId: string | null;
  /** For a rating, its author's name. For a reply, its store's name. */
  title: string | null;
  text: string | null;
  stars: number | null;
  /** The target's cover, or else its store's. */
  imageId: string | null;
  /** The target's own photos. */
  photoIds: string[];
  /** Null unless an administrator has hidden the target itself or, for a member, suspended them. */
  hiddenReason: string | null;
}

const RATED_STORE = sql`
  LEFT JOIN items ON items.id = ratings.item_id JOIN stores ON stores.id = coalesce(ratings.store_id, items.store_id)`;

const TARGET_CONTENTS = sql`(
  SELECT 'store'::text, id, owner_id, id, name, description, NULL::smallint, photo_ids[1], photo_ids, hidden_reason
  FROM stores
  UNION ALL
  SELECT 'item', items.id, owner_id, stores.id, title, items.description, NULL::smallint,
    coalesce(items.photo_ids[1], stores.photo_ids[1]), items.photo_ids, items.hidden_reason
  FROM items JOIN stores ON stores.id = items.store_id
  UNION ALL
  SELECT 'offer', offers.id, owner_id, stores.id, title, nullif(conditions, ''), NULL::smallint,
    coalesce(image_id, photo_ids[1]), array_remove(ARRAY[image_id], NULL), offers.hidden_reason
  FROM offers JOIN stores ON stores.id = offers.store_id
  UNION ALL
  SELECT 'rating', ratings.id, user_id, stores.id, display_name, ratings.text, stars,
    coalesce(items.photo_ids[1], stores.photo_ids[1]), '{}'::uuid[], ratings.hidden_reason
  FROM ratings JOIN users ON users.id = ratings.user_id ${RATED_STORE}
  UNION ALL
  SELECT 'reply', ratings.id, owner_id, stores.id, name, reply_text, NULL::smallint, stores.photo_ids[1],
    '{}'::uuid[], reply_hidden_reason
  FROM ratings ${RATED_STORE} WHERE reply_text IS NOT NULL
  UNION ALL
  SELECT 'member', id, id, NULL::uuid, display_name, NULL::text, NULL::smallint, NULL::uuid, '{}'::uuid[],
    suspension_reason
  FROM users
  UNION ALL
  SELECT 'banner', id, NULL::uuid, NULL::uuid, title, target_url, NULL::smallint, image_id, ARRAY[image_id], NULL::text
  FROM banners
) AS contents (target_type, id, author_id, store_id, title, text, stars, image_id, photo_ids, hidden_reason)`;

/** Selects the present content of a target, or no row if it is deleted. */
export function selectTargetContent(
  targetType: Expression<ReportTargetType> | ReportTargetType,
  targetId: Expression<string> | string,
): RawBuilder<TargetContent> {
  // Without LIMIT, the planner flattens a lateral join with this into a hash join over all targets.
  return sql`(
    SELECT author_id, store_id, title, text, stars, image_id, photo_ids, hidden_reason FROM ${TARGET_CONTENTS}
    WHERE contents.target_type = ${targetType}::text AND contents.id = ${targetId}
    LIMIT 1
  )`;
}

export async function findTargetContent(
  database: Database,
  { targetType, targetId }: ModerationTarget,
): Promise<TargetContent | undefined> {
  const { rows } = await selectTargetContent(targetType, targetId).execute(database);
  return rows[0];
}

export async function getTargetContent(database: Database, target: ModerationTarget): Promise<TargetContent> {
  const content = await findTargetContent(database, target);
  if (!content) {
    throw createNotFoundError(`The ${target.targetType}`, target.targetId);
  }
  return content;
}
