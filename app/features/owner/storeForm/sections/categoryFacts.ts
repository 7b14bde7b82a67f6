import type { Category } from '../../../common/categories/categories';
import type { StoreAttribute } from '../../../common/categories/storeAttributes';

const FOOD_CATEGORIES: Category[] = ['restaurant', 'cafe', 'bakery_sweets', 'grocery', 'butcher'];

const DINING_ATTRIBUTES: StoreAttribute[] = ['no_alcohol', 'delivery', 'takeaway', 'family_seating', 'prayer_space'];
const COMMON_ATTRIBUTES: StoreAttribute[] = ['arabic_spoken', 'wheelchair_access', 'card_payment'];

const ATTRIBUTES_BY_CATEGORY: Record<Category, StoreAttribute[]> = {
  restaurant: DINING_ATTRIBUTES,
  cafe: DINING_ATTRIBUTES,
  bakery_sweets: ['no_alcohol', 'delivery', 'takeaway', 'family_seating'],
  grocery: ['no_alcohol', 'delivery'],
  butcher: ['delivery'],
  clothing: ['female_staff', 'delivery'],
  beauty: ['female_staff'],
  health: ['female_staff', 'delivery'],
  legal_translation: ['female_staff'],
  education: ['female_staff', 'prayer_space'],
  travel_shipping: ['delivery'],
  automotive: ['female_staff'],
  electronics: ['delivery'],
  home_services: ['female_staff'],
  community: ['prayer_space', 'female_staff'],
  other: ['female_staff', 'delivery', 'prayer_space'],
};

export function isFoodCategory(category: Category | null): boolean {
  return category !== null && FOOD_CATEGORIES.includes(category);
}

/** `currentAttributes` are included whatever the category, so that the owner can remove them. */
export function listOfferedAttributes(
  category: Category | null,
  currentAttributes: StoreAttribute[],
): StoreAttribute[] {
  return [...new Set([...ATTRIBUTES_BY_CATEGORY[category ?? 'other'], ...COMMON_ATTRIBUTES, ...currentAttributes])];
}
