import type { Category } from '../../marketplace/stores/schemas.ts';
import { renderIcon } from './icons.ts';

interface CategoryPresentation {
  icon: string;
  color: string;
  /** The most specific schema.org type that holds for every store of the category. */
  schemaType: string;
}

function createPresentation(iconName: string, color: string, schemaType: string): CategoryPresentation {
  return { icon: renderIcon(iconName), color, schemaType };
}

/** The icons and colours are those of the app's `CATEGORY_APPEARANCES`. */
export const CATEGORIES: Record<Category, CategoryPresentation> = {
  restaurant: createPresentation('silverware-fork-knife', '#BC3A1B', 'Restaurant'),
  grocery: createPresentation('basket', '#25753A', 'GroceryStore'),
  bakery_sweets: createPresentation('cupcake', '#B82E68', 'Bakery'),
  cafe: createPresentation('coffee', '#85532B', 'CafeOrCoffeeShop'),
  butcher: createPresentation('food-steak', '#B02A30', 'Store'),
  clothing: createPresentation('hanger', '#7341B8', 'ClothingStore'),
  beauty: createPresentation('content-cut', '#9E2F9A', 'HealthAndBeautyBusiness'),
  health: createPresentation('medical-bag', '#08735F', 'MedicalBusiness'),
  legal_translation: createPresentation('scale-balance', '#424FA8', 'LocalBusiness'),
  education: createPresentation('school', '#8A5E00', 'LocalBusiness'),
  travel_shipping: createPresentation('airplane', '#1465B8', 'LocalBusiness'),
  automotive: createPresentation('car', '#4B6072', 'AutomotiveBusiness'),
  electronics: createPresentation('cellphone', '#076C8C', 'ElectronicsStore'),
  home_services: createPresentation('hammer-wrench', '#5E6B12', 'HomeAndConstructionBusiness'),
  community: createPresentation('account-group', '#2F6B5A', 'LocalBusiness'),
  other: createPresentation('storefront-outline', '#616161', 'LocalBusiness'),
};

export function getCategoryPresentation({ category }: { category: Category | null }): CategoryPresentation {
  return CATEGORIES[category ?? 'other'];
}
