import * as mdi from '@mdi/js';

import type { Category } from '../../marketplace/stores/schemas.ts';
import { renderIcon } from './icons.ts';

interface CategoryPresentation {
  icon: string;
  color: string;
  /** The most specific schema.org type that holds for every store of the category. */
  schemaType: string;
}

function createPresentation(iconPath: string, color: string, schemaType: string): CategoryPresentation {
  return { icon: renderIcon(iconPath), color, schemaType };
}

/** The icons and colours are those of the app's `CATEGORY_APPEARANCES`. */
export const CATEGORIES: Record<Category, CategoryPresentation> = {
  restaurant: createPresentation(mdi.mdiSilverwareForkKnife, '#BC3A1B', 'Restaurant'),
  grocery: createPresentation(mdi.mdiBasket, '#25753A', 'GroceryStore'),
  bakery_sweets: createPresentation(mdi.mdiCupcake, '#B82E68', 'Bakery'),
  cafe: createPresentation(mdi.mdiCoffee, '#85532B', 'CafeOrCoffeeShop'),
  butcher: createPresentation(mdi.mdiFoodSteak, '#B02A30', 'Store'),
  clothing: createPresentation(mdi.mdiHanger, '#7341B8', 'ClothingStore'),
  beauty: createPresentation(mdi.mdiContentCut, '#9E2F9A', 'HealthAndBeautyBusiness'),
  health: createPresentation(mdi.mdiMedicalBag, '#08735F', 'MedicalBusiness'),
  legal_translation: createPresentation(mdi.mdiScaleBalance, '#424FA8', 'LocalBusiness'),
  education: createPresentation(mdi.mdiSchool, '#8A5E00', 'LocalBusiness'),
  travel_shipping: createPresentation(mdi.mdiAirplane, '#1465B8', 'LocalBusiness'),
  automotive: createPresentation(mdi.mdiCar, '#4B6072', 'AutomotiveBusiness'),
  electronics: createPresentation(mdi.mdiCellphone, '#076C8C', 'ElectronicsStore'),
  home_services: createPresentation(mdi.mdiHammerWrench, '#5E6B12', 'HomeAndConstructionBusiness'),
  community: createPresentation(mdi.mdiAccountGroup, '#2F6B5A', 'LocalBusiness'),
  other: createPresentation(mdi.mdiStorefrontOutline, '#616161', 'LocalBusiness'),
};

export function getCategoryPresentation({ category }: { category: Category | null }): CategoryPresentation {
  return CATEGORIES[category ?? 'other'];
}
