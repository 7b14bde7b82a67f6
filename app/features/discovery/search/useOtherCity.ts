import { type CityMention, findCityInText } from '../../common/location/citySearch';
import { useSearchOrigin } from '../../common/location/useSearchOrigin';

/** The listed city that `searchText` names, unless it is the one that is searched. */
export function useOtherCity(searchText: string): CityMention | undefined {
  const origin = useSearchOrigin();
  const mention = findCityInText(searchText);

  return mention?.city === origin?.city ? undefined : mention;
}
