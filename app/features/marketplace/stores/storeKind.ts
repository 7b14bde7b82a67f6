import type { TFunction } from 'i18next';

import type { Schemas } from '../../../services/api/apiTypes';

/** The specialty, or else the category. A draft can have neither. */
export function describeStoreKind(
  t: TFunction,
  { specialty, category }: Pick<Schemas['Store'], 'category'> & { specialty?: string },
): string | null {
  return specialty || (category && t(`categories.${category}`));
}
