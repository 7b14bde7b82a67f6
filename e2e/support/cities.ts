import cities from '../../app/features/common/location/cities.json';

export function findCity(englishName) {
  return cities.find(city => city.en === englishName);
}
