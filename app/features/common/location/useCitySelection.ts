import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { StackRoutes } from '../../../navigation/routes';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { showToast } from '../../../ui/toast';
import { updatePreferences } from '../session/preferencesSlice';
import { type City, findNearestCity } from './cityLookup';
import { setPickedOrigin } from './locationSlice';
import { useRequestPosition } from './useRequestPosition';
import { useSearchOrigin } from './useSearchOrigin';

interface CitySelection {
  selectedCityId: string | null | undefined;
  isDeviceSelected: boolean;
  isLocating: boolean;
  hasLocatingFailed: boolean;
  selectCity: (city: City) => void;
  selectDevice: () => void;
}

/** The city picker's current choice, and the functions that change it and close the picker. */
export function useCitySelection(purpose: StackRoutes['CityPicker']['purpose']): CitySelection {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const origin = useSearchOrigin();
  const profileCityId = useAppSelector(state => state.preferences.cityId);
  const isLocationOff = useAppSelector(state => ['denied', 'unavailable'].includes(state.location.device.status));
  const positionMutation = useMutation({ mutationFn: useRequestPosition() });
  const isBrowsing = purpose === 'browse';
  const isOriginCity = origin?.source === 'pickedCity' || origin?.source === 'profileCity';
  const originCityId = isOriginCity ? origin.city?.id : null;

  function selectCity({ id, lat, lng }: City): void {
    const isTemporary = isBrowsing && !isLocationOff;
    if (!isTemporary || profileCityId === null) {
      dispatch(updatePreferences({ cityId: id }));
    }
    // A picked origin has priority over the profile city, so it would hide a change of that city.
    dispatch(setPickedOrigin(isTemporary ? { source: 'pickedCity', lat, lng } : null));
    navigation.goBack();
  }

  function selectPosition(position: Coordinates): void {
    const nearestCity = findNearestCity(position);
    if (isBrowsing) {
      dispatch(setPickedOrigin(null));
      navigation.goBack();
    } else if (nearestCity) {
      selectCity(nearestCity);
    } else {
      showToast(t('location.noCityNearby'), 'error');
    }
  }

  return {
    selectedCityId: isBrowsing ? originCityId : profileCityId,
    isDeviceSelected: isBrowsing && origin?.source === 'device',
    isLocating: positionMutation.isPending,
    hasLocatingFailed: positionMutation.data === null,
    selectCity,
    // The callback of mutate() is skipped if the picker closes before the position arrives.
    selectDevice: () =>
      positionMutation.mutate(undefined, { onSuccess: position => position && selectPosition(position) }),
  };
}
