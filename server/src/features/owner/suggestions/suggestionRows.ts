import {
  type AliasableExpression,
  type Expression,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { DB, Suggestions } from '../../../database/tables.js';
import { formatPhone } from '../../marketplace/stores/phone.ts';
import type { SuggestedFields, Suggestion } from './schemas.ts';
import { pickFields } from './suggestedFields.ts';

const OWNER_RESPONSE_HOURS = 7 * 24;
const HOUR_MS = 60 * 60 * 1000;

export type SuggestionContent = Pick<Selectable<Suggestions>, 'storeId' | 'kind' | 'fields'>;

export interface SuggestionRow extends Selectable<Suggestions> {
  storeName: string;
  storeFields: SuggestedFields;
  ownerDeadline: Date | null;
  memberCount: number;
}

export type SuggestionQuery = SelectQueryBuilder<DB & { entries: SuggestionRow }, 'entries', SuggestionRow>;

function selectEqualOpenEdits(tableName: string): Expression<unknown> {
  return sql`
    SELECT FROM suggestions AS others
    WHERE others.store_id = ${sql.ref(`${tableName}.storeId`)} AND others.status = 'open'
      AND others.kind = ${sql.ref(`${tableName}.kind`)} AND others.fields = ${sql.ref(`${tableName}.fields`)}`;
}

/** Holds for an entry that its store's owner alone may decide at `now`. Only a recent one needs its store's row. */
export function buildAwaitingOwnerCondition(now: Date): Expression<SqlBool> {
  const minCreationTime = new Date(now.getTime() - OWNER_RESPONSE_HOURS * HOUR_MS);
  return sql`(entries.created_at > ${minCreationTime} AND entries.owner_deadline IS NOT NULL)`;
}

export function buildSameContentCondition({ storeId, kind, fields }: SuggestionContent): Expression<SqlBool> {
  const isSameStore = storeId === null ? sql`store_id IS NULL` : sql`store_id = ${storeId}`;
  return sql`${isSameStore} AND kind = ${kind} AND fields = ${JSON.stringify(fields)}::jsonb`;
}

/** Selects the suggestions, each with what its decider needs to know of its store. */
export function selectSuggestions(database: Database): SuggestionQuery {
  const rows: AliasableExpression<SuggestionRow> = database
    .selectFrom('suggestions')
    .leftJoin('stores', 'stores.id', 'suggestions.storeId')
    .selectAll('suggestions')
    .select([
      sql<string>`coalesce(stores.name, suggestions.fields ->> 'name')`.as('storeName'),
      sql<SuggestedFields>`json_build_object(
        'address', stores.address, 'lat', stores.lat, 'lng', stores.lng, 'phone', stores.phone, 'hours', stores.hours
      )`.as('storeFields'),
      sql<Date | null>`CASE
        WHEN suggestions.kind <> 'new_store' AND (SELECT owner_id FROM stores WHERE id = suggestions.store_id) IS NOT NULL
        THEN suggestions.created_at + make_interval(hours => ${OWNER_RESPONSE_HOURS})
      END`.as('ownerDeadline'),
      sql<number>`CASE
        WHEN suggestions.status <> 'open' THEN 1
        ELSE greatest((SELECT count(*) FROM (${selectEqualOpenEdits('suggestions')}) AS edits), 1)
      END`.as('memberCount'),
    ]);
  return database.selectFrom(rows.as('entries')).selectAll('entries');
}

/** The earliest of the open suggestions with the same content represents them all. */
export function selectOpenSuggestions(database: Database): SuggestionQuery {
  return selectSuggestions(database).where('entries.status', '=', 'open').where(sql<SqlBool>`NOT EXISTS (
    ${selectEqualOpenEdits('entries')} AND (others.created_at, others.id) < (entries.created_at, entries.id)
  )`);
}

function formatFields(fields: SuggestedFields): SuggestedFields {
  return { ...fields, phone: fields.phone && formatPhone(fields.phone) };
}

export function toSuggestion(row: SuggestionRow): Suggestion {
  const { id, kind, status, storeId, storeName, memberCount, ownerDeadline, createdAt } = row;
  return {
    id,
    kind,
    status,
    storeId,
    storeName,
    proposedFields: formatFields(row.fields),
    currentFields: kind === 'new_store' ? {} : formatFields(pickFields(row.storeFields, row.fields)),
    memberCount,
    ownerDeadline,
    createdAt,
  };
}
