import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { computeStoreColumns } from '../storeManagement/storeColumns.ts';
import { type SuggestedFields, suggestedFieldsSchema } from './schemas.ts';

const FIELD_NAMES = suggestedFieldsSchema.keyof().options;

/** Returns the values that `store` has for the keys of `fields`. */
export function pickFields(store: SuggestedFields, fields: SuggestedFields): SuggestedFields {
  return Object.fromEntries(FIELD_NAMES.filter(name => name in fields).map(name => [name, store[name]]));
}

/** Validates `fields` as a store write does, and returns them as it would store them. */
export function normalizeFields(fields: SuggestedFields, store?: StoreRow): SuggestedFields {
  return pickFields(computeStoreColumns(fields, store), fields);
}
