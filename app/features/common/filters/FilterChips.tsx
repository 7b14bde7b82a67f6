import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Chip } from '../../../ui/Chip';
import { HorizontalRow } from '../../../ui/HorizontalRow';
import { spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { CategoryChip } from '../categories/CategoryChip';
import { RadiusChip } from '../location/RadiusChip';
import { FLAG_FILTERS } from './flagFilters';
import { updateSearchFilters } from './searchFiltersSlice';

export function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowLayout();
  const filters = useAppSelector(state => state.searchFilters);

  return (
    <HorizontalRow gap={spacing.sm}>
      <RadiusChip
        radiusKm={filters.radiusKm}
        isCompact={isNarrow}
        onChange={radiusKm => dispatch(updateSearchFilters({ radiusKm }))}
      />
      <CategoryChip
        category={filters.category}
        isCompact={isNarrow}
        onChange={category => dispatch(updateSearchFilters({ category }))}
      />
      {FLAG_FILTERS.map(({ name, icon }) => (
        <Chip
          key={name}
          label={t(`discovery.${name}`)}
          icon={icon}
          isSelected={filters[name]}
          onPress={() => dispatch(updateSearchFilters({ [name]: !filters[name] }))}
        />
      ))}
    </HorizontalRow>
  );
}
