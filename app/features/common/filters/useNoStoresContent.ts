import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import type { IconName } from '../../../ui/Icon';
import { findWiderRadius } from '../location/radius';
import { useRequireMember } from '../session/useRequireMember';
import { clearSearchFilters, countActiveFilters, updateSearchFilters } from './searchFiltersSlice';

interface RecoveryAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface NoStoresContent {
  title: string;
  message: string;
  mainAction: RecoveryAction;
  secondaryAction?: RecoveryAction;
}

/** The text and the actions for a search without results. */
export function useNoStoresContent({ ignoresFilters = false } = {}): NoStoresContent {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireMember = useRequireMember();
  const filters = useAppSelector(state => state.searchFilters);
  const { radiusKm } = filters;
  const widerRadiusKm = findWiderRadius(radiusKm);

  const title = t('discovery.emptyTitle');
  const changeCityAction: RecoveryAction = {
    label: t('discovery.changeCity'),
    icon: 'city-variant-outline',
    onPress: () => navigation.navigate('CityPicker', { purpose: 'browse' }),
  };
  const clearFiltersAction: RecoveryAction = {
    label: t('discovery.clearFilters'),
    icon: 'filter-remove-outline',
    onPress: () => dispatch(clearSearchFilters()),
  };
  const listStoreAction: RecoveryAction = {
    label: t('discovery.listStore'),
    icon: 'storefront-outline',
    onPress: () => requireMember(t('account.listStoreReason'), () => navigation.navigate('MyStores')),
  };
  const widenRadiusAction: RecoveryAction | undefined = widerRadiusKm
    ? {
        label: t('discovery.widenRadius', { radiusKm: widerRadiusKm }),
        icon: 'map-marker-radius-outline',
        onPress: () => dispatch(updateSearchFilters({ radiusKm: widerRadiusKm })),
      }
    : undefined;

  if (!ignoresFilters && countActiveFilters(filters) > 0) {
    const message = t('discovery.emptyFilteredMessage', { radiusKm });
    return { title, message, mainAction: clearFiltersAction, secondaryAction: widenRadiusAction ?? changeCityAction };
  }
  if (widenRadiusAction) {
    return {
      title,
      message: t('discovery.emptyMessage'),
      mainAction: widenRadiusAction,
      secondaryAction: changeCityAction,
    };
  }
  const message = t('discovery.emptyWidestMessage', { radiusKm });
  return { title, message, mainAction: changeCityAction, secondaryAction: listStoreAction };
}
