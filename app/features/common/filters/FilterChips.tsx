import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Chip } from '../../../ui/Chip';
import { LimitedFontScale } from '../../../ui/fontScale';
import { HorizontalRow } from '../../../ui/HorizontalRow';
import { spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { CategoryChip } from '../categories/CategoryChip';
import { RadiusChip } from '../location/RadiusChip';
import { ActiveFilterChips } from './ActiveFilterChips';
import { OpenTimeChip } from './OpenTimeChip';
import { updateSearchFilters } from './searchFiltersSlice';
import { useFilterToggles } from './useFilterToggles';

/** The toggles whose text filter has another name. */
const TEXT_FILTER_NAME_BY_TOGGLE_NAME: Partial<Record<string, string>> = { hasOffer: 'offers' };

interface FilterChipsProps {
  /** The filters that the search text sets. They have chips of their own, so the row does not offer them. */
  textFilterNames: string[];
}

/** Only the start of the scrolling row is in view, so any later filter moves below the row while it is active. */
export function FilterChips({ textFilterNames }: FilterChipsProps): ReactElement {
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowLayout();
  const filters = useAppSelector(state => state.searchFilters);
  const { flags, attributes } = useFilterToggles();
  const [firstToggle, ...laterToggles] = [...flags, ...attributes].filter(
    ({ name, isSelected }) => isSelected || !textFilterNames.includes(TEXT_FILTER_NAME_BY_TOGGLE_NAME[name] ?? name),
  );
  const hasOpenTimeChip = filters.openNow || filters.openAt !== null || !textFilterNames.includes('open');
  // A chosen time makes the first chip longer.
  const isFirstToggleInView = !isNarrow && filters.openAt === null;

  return (
    <LimitedFontScale>
      <HorizontalRow gap={spacing.sm}>
        {hasOpenTimeChip && <OpenTimeChip />}
        {firstToggle && (isFirstToggleInView || !firstToggle.isSelected) && (
          <Chip {...firstToggle} icon={firstToggle.isSelected ? 'check' : undefined} />
        )}
        <RadiusChip
          radiusKm={filters.radiusKm}
          isCompact
          onChange={radiusKm => dispatch(updateSearchFilters({ radiusKm }))}
        />
        {filters.category === null && (
          <CategoryChip category={null} isCompact onChange={category => dispatch(updateSearchFilters({ category }))} />
        )}
        {laterToggles
          .filter(toggle => !toggle.isSelected)
          .map(toggle => (
            <Chip key={toggle.name} {...toggle} />
          ))}
      </HorizontalRow>
      <ActiveFilterChips excludedName={isFirstToggleInView ? firstToggle?.name : undefined} />
    </LimitedFontScale>
  );
}
