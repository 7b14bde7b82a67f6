/** The boolean search filters, in display order. `name` is the query parameter, and the key of the label. */
export const FLAG_FILTERS = [
  { name: 'openNow', icon: 'clock-outline' },
  { name: 'halal', icon: 'food-halal' },
  { name: 'hasOffer', icon: 'tag-outline' },
] as const;

type FlagName = (typeof FLAG_FILTERS)[number]['name'];

export type Flags = Record<FlagName, boolean>;

export const DEFAULT_FLAGS = Object.fromEntries(FLAG_FILTERS.map(({ name }) => [name, false])) as Flags;

export function listActiveFlags(flags: Flags): FlagName[] {
  return FLAG_FILTERS.map(({ name }) => name).filter(name => flags[name]);
}
