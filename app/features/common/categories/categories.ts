import type { Schemas } from '../../../services/api/apiTypes';
import type { IconName } from '../../../ui/Icon';
import { type ColorScheme, useTheme } from '../../../ui/theme';

export type Category = Schemas['Category'];

/** In display order. */
export const CATEGORY_APPEARANCES: Record<Category, { icon: IconName } & Record<ColorScheme, string>> = {
  restaurant: { icon: 'silverware-fork-knife', light: '#BC3A1B', dark: '#FF9B78' },
  grocery: { icon: 'basket', light: '#25753A', dark: '#7FD695' },
  bakery_sweets: { icon: 'cupcake', light: '#B82E68', dark: '#FF94BF' },
  cafe: { icon: 'coffee', light: '#85532B', dark: '#DDB088' },
  butcher: { icon: 'food-steak', light: '#B02A30', dark: '#FF9598' },
  clothing: { icon: 'hanger', light: '#7341B8', dark: '#C4A3F5' },
  beauty: { icon: 'content-cut', light: '#9E2F9A', dark: '#EC9DE8' },
  health: { icon: 'medical-bag', light: '#08735F', dark: '#66D6BE' },
  legal_translation: { icon: 'scale-balance', light: '#424FA8', dark: '#A7B1F7' },
  education: { icon: 'school', light: '#8A5E00', dark: '#EFC362' },
  travel_shipping: { icon: 'airplane', light: '#1465B8', dark: '#86BFFA' },
  automotive: { icon: 'car', light: '#4B6072', dark: '#ABBFD0' },
  electronics: { icon: 'cellphone', light: '#076C8C', dark: '#70CDEB' },
  home_services: { icon: 'hammer-wrench', light: '#5E6B12', dark: '#BFCE68' },
  community: { icon: 'account-group', light: '#2F6B5A', dark: '#93D1BE' },
  other: { icon: 'dots-horizontal', light: '#616161', dark: '#BDBDBD' },
};

export const CATEGORIES = Object.keys(CATEGORY_APPEARANCES) as Category[];

export function useCategoryAppearance(category: Category): { icon: IconName; color: string } {
  const appearance = CATEGORY_APPEARANCES[category];
  return { icon: appearance.icon, color: appearance[useTheme().colorScheme] };
}
