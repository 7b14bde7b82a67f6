import type { RequestBody } from '../../../services/api/apiTypes';
import { useAppSelector } from '../../../state/hooks';
import { findProfileCity } from '../../common/location/profileCity';

/** The visitor's language and city. The server stores them only if the request creates an account. */
export function useInitialProfile(): Pick<RequestBody<'signUp'>, 'language' | 'profileCity'> {
  const { language, cityId } = useAppSelector(state => state.preferences);

  return { language, profileCity: findProfileCity(cityId) };
}
