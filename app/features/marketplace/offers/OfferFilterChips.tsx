import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../ui/Chip';
import { HorizontalRow } from '../../../ui/HorizontalRow';
import { spacing } from '../../../ui/theme';
import { CategoryChip } from '../../common/categories/CategoryChip';
import { RadiusChip } from '../../common/location/RadiusChip';
import { OFFER_TYPE_FILTERS, type OfferFiltersProps } from './offerFilters';
import { LimitedFontScale } from '../../../ui/fontScale';

interface OfferFilterChipsProps extends OfferFiltersProps {
  leadingChip: ReactNode;
}

export function OfferFilterChips({ filters, onChange, leadingChip }: OfferFilterChipsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <LimitedFontScale>
      <HorizontalRow gap={spacing.sm}>
        {leadingChip}
        {OFFER_TYPE_FILTERS.map(type => (
          <Chip
            key={type}
            label={t(`offers.filters.${type}`)}
            isSelected={type === filters.type}
            onPress={() => onChange({ ...filters, type })}
          />
        ))}
        <RadiusChip isCompact radiusKm={filters.radiusKm} onChange={radiusKm => onChange({ ...filters, radiusKm })} />
        <CategoryChip isCompact category={filters.category} onChange={category => onChange({ ...filters, category })} />
      </HorizontalRow>
    </LimitedFontScale>
  );
}
