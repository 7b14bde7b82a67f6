import { isDeepStrictEqual } from 'node:util';

import type { Actor } from '../../../actor.ts';
import type { StoreSource } from '../../../database/tables.js';
import { getStoreRole } from '../../marketplace/stores/storeAccess.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';

type Facts = Partial<Pick<StoreRow, 'halal' | 'attributes'>>;
type FactSourceColumns = Partial<Pick<StoreRow, 'halalSource' | 'attributesSource'>>;

/** Returns the source of a fact that `actor` writes to an existing store. */
export function getActorSource(actor: Actor, store: StoreRow): StoreSource {
  const role = getStoreRole(actor, store);
  if (role === 'import') {
    return store.source === 'openstreetmap' ? 'openstreetmap' : 'operator';
  }
  if (role === 'administrator') {
    return 'operator';
  }
  return role === 'customer' ? 'member' : 'owner';
}

/** A fact takes the source that changed it. Only the owner also confirms a fact by sending it unchanged. */
export function computeFactSources(facts: Facts, source: StoreSource, store?: StoreRow): FactSourceColumns {
  const isStated = (name: keyof Facts): boolean =>
    facts[name] !== undefined && (source === 'owner' || !isDeepStrictEqual(facts[name], store?.[name]));

  return {
    ...(isStated('halal') && { halalSource: facts.halal ? source : null }),
    ...(isStated('attributes') && { attributesSource: facts.attributes?.length ? source : null }),
  };
}
