import type { TFunction } from 'i18next';

/** What a screen reader announces for a store's pin or blip. */
export function getStoreLabel(t: TFunction, { name, isPromoted }: { name: string; isPromoted: boolean }): string {
  return isPromoted ? t('map.promotedStore', { name }) : name;
}
