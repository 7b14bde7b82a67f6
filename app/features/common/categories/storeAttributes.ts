import type { Schemas } from '../../../services/api/apiTypes';
import type { IconName } from '../../../ui/Icon';

export type StoreAttribute = Schemas['StoreAttribute'];

export const ATTRIBUTE_ICONS: Record<StoreAttribute, IconName> = {
  no_alcohol: 'glass-cocktail-off',
  arabic_spoken: 'abjad-arabic',
  female_staff: 'face-woman-outline',
  delivery: 'truck-outline',
  takeaway: 'shopping-outline',
  prayer_space: 'mosque-outline',
  family_seating: 'account-group-outline',
  wheelchair_access: 'wheelchair-accessibility',
  card_payment: 'credit-card-outline',
};
