import type { Language } from '../../../i18n/language';
import cities from './cities.json';
import type { City } from './cityLookup';
import countries from './countries.json';

interface IndexedCity {
  city: City;
  names: string[];
  countryNames: string[];
}

export interface CityMention {
  city: City;
  hasPreposition: boolean;
  /** The text without the city and its preposition. */
  remainingText: string;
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
  ۆ: 'و',
  ێ: 'ي',
  ڕ: 'ر',
  ڵ: 'ل',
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

const MIN_TYPO_QUERY_LENGTH = 4;
const MAX_NAME_WORD_COUNT = 3;
const PREPOSITIONS = ['in', 'near', 'bei', 'a', 'في', 'ف', 'ب', 'بمدينه', 'فمدينه'];
/** Before a shorter name, the letter belongs to another word: باب is not ب and إب. */
const ATTACHED_PREPOSITION_PATTERN = /^[بف](?=.{3})/;
/** In a search, these are ordinary words unless a preposition precedes them. */
const AMBIGUOUS_NAMES =
  'essen nice salt van sale tours tyre reading halle cork batman bath mobile حمص صور سلا العين الخبر المدينه'.split(
    ' ',
  );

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

/** Whether one wrong, missing, extra or swapped letter is all that separates `query` from `name`. */
function isOneEditApart(name: string, query: string): boolean {
  let index = 0;
  while (index < query.length && name[index] === query[index]) {
    index += 1;
  }
  const [nameRest, queryRest] = [name.slice(index), query.slice(index)];
  const swappedRest = queryRest.charAt(1) + queryRest.charAt(0) + queryRest.slice(2);
  return (
    [queryRest, queryRest.slice(1)].includes(nameRest.slice(1)) || [queryRest.slice(1), swappedRest].includes(nameRest)
  );
}

function findMisspelledCities(query: string): IndexedCity[] {
  const isMisspelled = (name: string): boolean => query.length >= MIN_TYPO_QUERY_LENGTH && isOneEditApart(name, query);
  return getCityIndex().filter(({ names, countryNames }) => [...names, ...countryNames].some(isMisspelled));
}

/** Cities that match equally well keep the order of cities.json, which is by population. */
export function searchCities(text: string): City[] {
  const query = normalizeName(text);
  if (query === '') {
    return [];
  }
  const matches = MATCH_RULES.flatMap(isMatch => getCityIndex().filter(entry => isMatch(entry, query)));
  return [...new Set(matches.length > 0 ? matches : findMisspelledCities(query))].map(entry => entry.city);
}

function findCityAt(words: string[], startIndex: number, endIndex: number): CityMention | undefined {
  const typedName = normalizeName(words.slice(startIndex, endIndex).join(''));
  const findByName = (name: string): City | undefined => getCityIndex().find(({ names }) => names.includes(name))?.city;
  const namedCity = findByName(typedName);
  const bareName = typedName.replace(ATTACHED_PREPOSITION_PATTERN, '');
  const city = namedCity ?? findByName(bareName);
  const followsPreposition = PREPOSITIONS.includes(normalizeName(words[startIndex - 1] ?? ''));
  if (!city || (AMBIGUOUS_NAMES.includes(bareName) && !followsPreposition)) {
    return undefined;
  }
  const remainingWords = [
    ...words.slice(0, followsPreposition ? startIndex - 1 : startIndex),
    ...words.slice(endIndex),
  ];
  return { city, hasPreposition: followsPreposition || !namedCity, remainingText: remainingWords.join(' ') };
}

/** Finds the last listed city that a search text names in full: حلاق في هامبورغ, "Zahnarzt Köln". */
export function findCityInText(text: string): CityMention | undefined {
  const words = text.trim().split(/\s+/);
  for (let endIndex = words.length; endIndex > 0; endIndex -= 1) {
    for (let startIndex = endIndex - 1; startIndex >= Math.max(0, endIndex - MAX_NAME_WORD_COUNT); startIndex -= 1) {
      const mention = findCityAt(words, startIndex, endIndex);
      if (mention) {
        return mention;
      }
    }
  }
  return undefined;
}
