import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../state/hooks';
import { type City, findCityById, listMajorCities, listNearestCities } from './cityLookup';
import { searchCities } from './citySearch';

const NEARBY_CITY_COUNT = 4;

interface CitySection {
  title?: string;
  data: City[];
}

/** The cities that match `searchText`, or suggestions while it is blank. No section is empty. */
export function useCitySections(searchText: string): CitySection[] {
  const { t } = useTranslation();
  const userPosition = useAppSelector(
    state => state.location.device.position ?? findCityById(state.preferences.cityId),
  );

  function listSuggestions(): CitySection[] {
    const nearbyCities = userPosition ? listNearestCities(userPosition, NEARBY_CITY_COUNT) : [];
    return [
      { title: t('location.nearbyCities'), data: nearbyCities },
      { title: t('location.majorCities'), data: listMajorCities().filter(city => !nearbyCities.includes(city)) },
    ];
  }

  const sections = searchText.trim() === '' ? listSuggestions() : [{ data: searchCities(searchText) }];
  return sections.filter(section => section.data.length > 0);
}
