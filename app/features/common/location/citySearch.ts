import type { Language } from '../../../i18n/language';
import cities from './cities.json';
import type { City } from './cityLookup';
import countries from './countries.json';

interface IndexedCity {
  city: City;
  names: string[];
  countryNames: string[];
}

/** The letters that people interchange and that NFKD does not decompose. */
const LETTER_FOLDS: Partial<Record<string, string>> = {
  ß: 'ss',
  ø: 'o',
  ı: 'i',
  ł: 'l',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ڤ: 'ف',
  پ: 'ب',
};

/** From the best match to the worst. */
const MATCH_RULES: ((entry: IndexedCity, query: string) => boolean)[] = [
  ({ names }, query) => names.includes(query),
  ({ names }, query) => names.some(name => name.startsWith(query)),
  ({ names }, query) => names.some(name => name.includes(query)),
  ({ countryNames }, query) => countryNames.some(countryName => countryName.startsWith(query)),
  ({ names, countryNames }, query) =>
    names.some(name => countryNames.some(countryName => (name + countryName).startsWith(query))),
];

let cityIndex: IndexedCity[] | undefined;

export function getCountryNames(city: City): Record<Language, string> {
  return countries[city.country as keyof typeof countries];
}

/** NFKD turns accents and hamza into marks, which are removed with tatweel, spaces and punctuation. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\P{Letter}|\u0640/gu, '')
    .replace(/./g, letter => LETTER_FOLDS[letter] ?? letter);
}

function getCityIndex(): IndexedCity[] {
  cityIndex ??= cities.map(city => ({
    city,
    names: [city.en, city.ar, ...city.aliases].map(normalizeName),
    countryNames: Object.values(getCountryNames(city)).map(normalizeName),
  }));
  return cityIndex;
}

/** Cities that match equally well keep the order of cities.json, which is by population. */
export function searchCities(text: string): City[] {
  const query = normalizeName(text);
  if (query === '') {
    return [];
  }
  const matches = MATCH_RULES.flatMap(isMatch => getCityIndex().filter(entry => isMatch(entry, query)));
  return [...new Set(matches)].map(entry => entry.city);
}
