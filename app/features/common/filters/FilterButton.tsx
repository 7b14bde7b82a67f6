import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../state/hooks';
import { Badge } from '../../../ui/Badge';
import { createFloatingSurface } from '../../../ui/floatingSurface';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { createThemedStyles, radii } from '../../../ui/theme';
import { FilterSheet } from './FilterSheet';
import { countActiveFilters } from './searchFiltersSlice';

/** Opens the filter sheet, and shows the number of active filters. */
export function FilterButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const activeCount = useAppSelector(state => countActiveFilters(state.searchFilters));
  const isActive = activeCount > 0;

  return (
    <>
      <PressableScale
        aria-label={isActive ? t('discovery.activeFilters', { activeCount }) : t('discovery.filters')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="tune-variant" size={24} color={isActive ? 'primary' : 'text'} />
        {isActive && <Badge label={String(activeCount)} tone="primaryFilled" style={styles.badge} />}
      </PressableScale>
      <FilterSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: radii.control,
    ...createFloatingSurface(colors),
  },
  badge: { position: 'absolute', top: -6, end: -6, borderRadius: radii.pill },
}));
