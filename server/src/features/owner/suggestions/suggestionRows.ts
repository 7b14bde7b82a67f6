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

export type SuggestionContent = Pick<Selectable<Suggestions>, 'storeId' | 'kind' | 'fields'>;

export interface SuggestionRow extends Selectable<Suggestions> {
  storeName: string;
  storeFields: SuggestedFields;
  ownerDeadline: Date | null;
  memberCount: number;
  /** An earlier open suggestion has the same content, and represents this one in a list. */
  isRepetition: SqlBool;
}

export type SuggestionQuery = SelectQueryBuilder<DB & { entries: SuggestionRow }, 'entries', SuggestionRow>;

const EQUAL_OPEN_EDITS = sql`
  suggestions AS others WHERE others.store_id = suggestions.store_id AND others.status = 'open'
    AND suggestions.status = 'open' AND others.kind = suggestions.kind AND others.fields = suggestions.fields`;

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
      sql<Date | null>`CASE WHEN stores.owner_id IS NOT NULL AND suggestions.kind <> 'new_store'
        THEN suggestions.created_at + make_interval(hours => ${OWNER_RESPONSE_HOURS})
      END`.as('ownerDeadline'),
      sql<number>`greatest((SELECT count(*) FROM ${EQUAL_OPEN_EDITS}), 1)`.as('memberCount'),
      sql<SqlBool>`EXISTS (
        SELECT FROM ${EQUAL_OPEN_EDITS} AND (others.created_at, others.id) < (suggestions.created_at, suggestions.id)
      )`.as('isRepetition'),
    ]);
  return database.selectFrom(rows.as('entries')).selectAll('entries');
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
