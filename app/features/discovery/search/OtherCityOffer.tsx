import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useLanguage } from '../../../i18n/language';
import { useAppDispatch } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { setPickedOrigin } from '../../common/location/locationSlice';
import { useOtherCity } from './useOtherCity';

interface OtherCityOfferProps {
  searchText: string;
  /** A nearby store has every word, so that a city's name can be a part of its own: حلويات حلب. */
  hasCompleteMatch: boolean;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless `searchText` names a listed city other than the one that is searched. */
export function OtherCityOffer({
  searchText,
  hasCompleteMatch,
  onChangeText,
  style,
}: OtherCityOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const mention = useOtherCity(searchText);
  if (!mention || (hasCompleteMatch && !mention.hasPreposition)) {
    return null;
  }
  const { city, remainingText } = mention;

  function searchInCity(): void {
    dispatch(setPickedOrigin({ source: 'pickedCity', lat: city.lat, lng: city.lng }));
    onChangeText(remainingText);
  }

  return (
    <Button
      label={t('search.searchInCity', { cityName: city[language] })}
      icon="map-marker-outline"
      variant="tonal"
      onPress={searchInCity}
      style={style}
    />
  );
}
