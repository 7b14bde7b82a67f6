import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { findWiderRadius } from '../location/radius';
import { clearSearchFilters, countActiveFilters } from './searchFiltersSlice';
import { TextFilterActionContext } from './TextFilterActionProvider';
import { type RecoveryAction, useAreaAction } from './useAreaAction';
import type { StoreSearchQuery } from './useStoreSearchQuery';

interface NoStoresContent {
  title: string;
  message: string;
  /** Explains why the main action does not widen the radius, when `message` is about the filters. */
  note?: string;
  mainAction: RecoveryAction;
  secondaryAction?: RecoveryAction;
}

/** The text and the actions for a search without results. */
export function useNoStoresContent(searchQuery: StoreSearchQuery, { ignoresFilters = false } = {}): NoStoresContent {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(state => state.searchFilters);
  const { action: areaAction, note } = useAreaAction(searchQuery);
  const textFilterAction = useContext(TextFilterActionContext);
  const { radiusKm } = filters;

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

  const isFiltered = !ignoresFilters && countActiveFilters(filters) > 0;
  const otherAction = isFiltered ? clearFiltersAction : (textFilterAction ?? changeCityAction);
  const unfilteredMessage = findWiderRadius(radiusKm)
    ? t('discovery.emptyMessage')
    : t('discovery.emptyWidestMessage', { radiusKm });

  return {
    title: t('discovery.emptyTitle'),
    message: isFiltered ? t('discovery.emptyFilteredMessage', { radiusKm }) : (note ?? unfilteredMessage),
    note: isFiltered ? note : undefined,
    mainAction: areaAction ?? otherAction,
    secondaryAction: areaAction && otherAction,
  };
}
