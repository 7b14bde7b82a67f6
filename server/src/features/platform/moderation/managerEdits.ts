// A store's content counts as its owner's. These records tell an administrator who else may have written it.
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';

interface ContentEdit {
  userId: string | null;
  storeId: string;
  targetType: 'store' | 'item' | 'offer' | 'reply';
  targetIds: string[];
}

/** Both fields are null once the manager's account is deleted. */
interface EditingManager {
  id: string | null;
  displayName: string | null;
}

/** Records nothing unless `userId` is a manager of `storeId`. Call it in the transaction that saves the targets. */
export async function recordManagerEdit(
  transaction: Database,
  { userId, storeId, targetType, targetIds }: ContentEdit,
  now: Date,
): Promise<void> {
  await sql`
    INSERT INTO manager_edits (target_id, target_type, store_id, user_id, created_at)
    SELECT unnest(${targetIds}::uuid[]), ${targetType}, store_id, user_id, ${now} FROM staff_members
    WHERE user_id = ${userId} AND store_id = ${storeId} AND role = 'manager'
    ON CONFLICT DO NOTHING`.execute(transaction);
}

const IS_EDIT_BEFORE_REPORT = sql`
  edits.target_id = reports.target_id AND edits.target_type = reports.target_type
  AND edits.created_at <= reports.created_at`;

/** For a query on `reports`: the managers who had saved the target when it was reported, earliest first. */
export const EDITING_MANAGERS: RawBuilder<EditingManager[]> = sql`(
  SELECT coalesce(json_agg(json_build_object('id', users.id, 'displayName', display_name) ORDER BY edits.created_at), '[]')
  FROM manager_edits AS edits LEFT JOIN users ON users.id = edits.user_id
  WHERE ${IS_EDIT_BEFORE_REPORT}
)`;

/** For a query on `reports`: whether `userId` is one of its EDITING_MANAGERS. */
export function buildEditingManagerCondition(userId: string): RawBuilder<SqlBool> {
  // Unlike IN, a comparison with an array can use the primary key inside an OR.
  return sql`reports.id = ANY(ARRAY(
    SELECT reports.id FROM manager_edits AS edits JOIN reports USING (store_id)
    WHERE edits.user_id = ${userId} AND ${IS_EDIT_BEFORE_REPORT}
  ))`;
}
