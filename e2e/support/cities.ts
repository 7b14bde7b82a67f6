import cities from '../../app/features/location/cities.json';

export function findCity(englishName) {
  return cities.find(city => city.en === englishName);
}
