import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../../i18n/language';
import { useApiQuery } from '../../../services/api/queries';
import { useAppDispatch } from '../../../state/hooks';
import type { IconName } from '../../../ui/Icon';
import { setPickedOrigin } from '../location/locationSlice';
import { findWiderRadius } from '../location/radius';
import { computeNearestArea, type NearestArea } from './nearestArea';
import { updateSearchFilters } from './searchFiltersSlice';
import type { StoreSearchQuery } from './useStoreSearchQuery';

export interface RecoveryAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface AreaAction {
  /** Absent when no area has a match. */
  action?: RecoveryAction;
  /** Explains why no wider radius is offered. */
  note?: string;
}

/** The one step from an empty search to the radius or the city that has a match. */
export function useAreaAction({ radius, ...query }: StoreSearchQuery): AreaAction {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { data: match } = useApiQuery('/nearest-store', { query });

  function showArea({ radiusKm, origin, city }: NearestArea): void {
    dispatch(updateSearchFilters({ radiusKm }));
    if (origin) {
      dispatch(setPickedOrigin({ source: city ? 'pickedCity' : 'mapArea', ...origin }));
    }
  }

  function createWidenAction(radiusKm: number): RecoveryAction {
    const label = t('discovery.widenRadius', { radiusKm });
    return { label, icon: 'map-marker-radius-outline', onPress: () => showArea({ radiusKm }) };
  }

  // The next radius is the best guess until the server answers, and where a matching store lacks the searched product.
  if (!match || (match.store && match.store.distanceKm <= radius)) {
    const nextRadiusKm = findWiderRadius(radius);
    return nextRadiusKm ? { action: createWidenAction(nextRadiusKm) } : {};
  }
  if (!match.store) {
    return { note: t('discovery.noFartherMatch') };
  }

  const area = computeNearestArea(match.store, radius);
  if (!area.origin) {
    return { action: createWidenAction(area.radiusKm) };
  }
  return {
    action: {
      label: area.city ? t('discovery.showCity', { cityName: area.city[language] }) : t('discovery.showNearest'),
      icon: 'city-variant-outline',
      onPress: () => showArea(area),
    },
    note: t('discovery.nearestDistance', { distanceKm: Math.round(match.store.distanceKm) }),
  };
}
