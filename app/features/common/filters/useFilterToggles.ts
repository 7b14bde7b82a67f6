import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import type { IconName } from '../../../ui/Icon';
import { CATEGORIES, CATEGORY_APPEARANCES } from '../categories/categories';
import { ATTRIBUTE_ICONS, type StoreAttribute } from '../categories/storeAttributes';
import { FLAG_FILTERS } from './flagFilters';
import { updateSearchFilters } from './searchFiltersSlice';

const ATTRIBUTES = Object.keys(ATTRIBUTE_ICONS) as StoreAttribute[];

/** The props of the `Chip` that switches one filter. */
export interface FilterToggle {
  name: string;
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** Every filter except the radius and the opening time, which have controls of their own. */
export function useFilterToggles(): Record<'flags' | 'attributes' | 'categories', FilterToggle[]> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(state => state.searchFilters);

  function toggleAttribute(name: StoreAttribute): void {
    const otherAttributes = filters.attributes.filter(attribute => attribute !== name);
    dispatch(
      updateSearchFilters({
        attributes: filters.attributes.includes(name) ? otherAttributes : [...otherAttributes, name],
      }),
    );
  }

  return {
    flags: FLAG_FILTERS.filter(({ name }) => name !== 'openNow').map(({ name, icon }) => ({
      name,
      label: t(`discovery.${name}`),
      icon,
      isSelected: filters[name],
      onPress: () => dispatch(updateSearchFilters({ [name]: !filters[name] })),
    })),
    attributes: ATTRIBUTES.map(name => ({
      name,
      label: t(`stores.attributes.${name}`),
      icon: ATTRIBUTE_ICONS[name],
      isSelected: filters.attributes.includes(name),
      onPress: () => toggleAttribute(name),
    })),
    categories: CATEGORIES.map(name => ({
      name,
      label: t(`categories.${name}`),
      icon: CATEGORY_APPEARANCES[name].icon,
      isSelected: filters.category === name,
      onPress: () => dispatch(updateSearchFilters({ category: filters.category === name ? null : name })),
    })),
  };
}
