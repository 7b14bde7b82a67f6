import { leadingStreetWords, streetKinds, trailingStreetWords } from '../vocabulary/data/places.ts';
import { parseWordSet } from '../vocabulary/wordLists.ts';
import { isArabicWord } from './normalization.ts';
import {
  hasSenseIn,
  isContent,
  isWordIn,
  namesTrade,
  segmentClauses,
  type Segment,
  type Word,
} from './segmentation.ts';
import { listSoundKeys } from './soundKeys.ts';
import { listWordForms } from './stemming.ts';

const ADDRESS_MARKER = '@';
/** Marks the name in a street's compound, such as the Kastanien of Kastanienallee, which a product must not find. */
const STREET_NAME_MARKER = `${ADDRESS_MARKER}@`;
const MIN_CONSONANT_COUNT = 3;
const STRICT_MIN_CONSONANT_COUNT = 4;
const MAX_STREET_NAME_LENGTH = 4;

const LEADING_STREET_WORDS = parseWordSet(leadingStreetWords);
const TRAILING_STREET_WORDS = parseWordSet(trailingStreetWords);
const STREET_KINDS = parseWordSet(streetKinds);
const PLACE_PREPOSITIONS = parseWordSet('in, im, à, near, nähe, في');
/** The kind of street that ends a German, Dutch or Swedish compound. */
const STREET_SUFFIX_PATTERN =
  /(?<=...)(?:strasse|str|allee|damm|platz|(?<!ein|mehr)weg|(?<!ka)ufer|chaussee|gasse|straat|laan|plein|gatan|[سش]تراس[هيا]|بلات[زس])$/;
const POSTCODE_PATTERN = /^\d{5}$/;
const HOUSE_NUMBER_PATTERN = /^\d{1,4}(?:[a-z]|eme)?$/;

/** The terms of an address have a marker, so that ordinary words of a query do not match them. */
function toAddressTerm(marker: string, word: string): string {
  return marker + word.replace(/(?<=^|...)str$/, 'strasse').replace(/(?<=[aou])e/g, '');
}

export function isAddressTerm(term: string): boolean {
  return term.startsWith(ADDRESS_MARKER);
}

export function isStreetWord(segment: Segment): boolean {
  return isWordIn(segment, LEADING_STREET_WORDS) || isWordIn(segment, TRAILING_STREET_WORDS);
}

function isAddressContent(segment: Segment): boolean {
  return isContent(segment) && !isStreetWord(segment);
}

function removeStreetSuffix(token: string): string {
  return token.replace(STREET_SUFFIX_PATTERN, '');
}

function listSoundTerms(marker: string, word: string, minConsonantCount = MIN_CONSONANT_COUNT): string[] {
  const germanPronunciation = word
    .replace(/^s(?=[pt])|s(?=trasse)/g, 'sh')
    .replaceAll('w', 'v')
    .replace(/t?z/g, 'ts');
  return [...new Set([...listWordForms(word), germanPronunciation])]
    .flatMap(spelling => listSoundKeys(spelling, minConsonantCount))
    .map(key => `${marker}~${key}`);
}

export function listPlaceTerms({ senses }: Segment | Word): string[] {
  return senses
    .filter(({ group }) => group.section === 'places')
    .map(({ group }) => ADDRESS_MARKER + group.conceptTerm);
}

function listTokenTerms(marker: string, token: string): string[] {
  return [toAddressTerm(marker, token), ...listSoundTerms(marker, token)];
}

function listStreetKindTerms({ token }: Word): string[] {
  const kind = STREET_SUFFIX_PATTERN.exec(token)?.[0] ?? token;
  return STREET_KINDS.has(kind) ? [toAddressTerm(ADDRESS_MARKER, kind)] : [];
}

export function listAddressTerms(address: string): string[] {
  const allSegments = segmentClauses(address).flat();
  const segments = allSegments.filter(isAddressContent);
  const tokens = segments.flatMap(segment => segment.words.map(word => word.token));
  const streetNames = tokens.filter(token => STREET_SUFFIX_PATTERN.test(token)).map(removeStreetSuffix);
  return [
    ...segments.flatMap(listPlaceTerms),
    ...tokens.flatMap(token => listTokenTerms(ADDRESS_MARKER, token)),
    ...streetNames.flatMap(name => listTokenTerms(STREET_NAME_MARKER, name)),
    ...allSegments.flatMap(segment => segment.words).flatMap(listStreetKindTerms),
  ];
}

/** The terms for a query's word that says where. Turmstraße, Turmstr. and Turm Straße find each other. */
export function listAddressWordTerms(word: Word): string[] {
  return [
    ...listPlaceTerms(word),
    toAddressTerm(ADDRESS_MARKER, word.token),
    toAddressTerm(ADDRESS_MARKER, removeStreetSuffix(word.token)),
    ...(hasSenseIn(word, 'places') ? [] : [toAddressTerm(STREET_NAME_MARKER, word.token)]),
  ];
}

/** The terms of the addresses that have a query's word, or one that sounds like it. A sole word must sound closer. */
export function listSimilarAddressTerms({ token }: Word, isSoleWord: boolean): string[] {
  const minConsonantCount = isSoleWord ? STRICT_MIN_CONSONANT_COUNT : MIN_CONSONANT_COUNT;
  const streetName = removeStreetSuffix(token);
  return [
    // A short number is a size or a model unless a street's name stands beside it.
    ...(/^\d{1,3}$/.test(token) ? [] : [toAddressTerm(ADDRESS_MARKER, token)]),
    ...listSoundTerms(ADDRESS_MARKER, token, minConsonantCount),
    ...(isArabicWord(token) ? listSoundTerms(STREET_NAME_MARKER, streetName, minConsonantCount) : []),
  ];
}

function hasStreetSuffix({ words }: Segment): boolean {
  return words.some(({ token }) => STREET_SUFFIX_PATTERN.test(token));
}

function isPostcode({ words }: Segment): boolean {
  return words.some(({ token }) => POSTCODE_PATTERN.test(token));
}

function isShortNumber({ words }: Segment): boolean {
  return words.every(word => HOUSE_NUMBER_PATTERN.test(word.text));
}

function namesLocation(segment: Segment, index: number, segments: Segment[]): boolean {
  if (isPostcode(segment) || hasStreetSuffix(segment)) {
    return true;
  }
  if (hasSenseIn(segment, 'places')) {
    // Wedding is a district in "Friseur in Wedding", but not in "wedding cake".
    const hasOtherSense = segment.senses.some(({ group }) => group.section !== 'places');
    const previous = segments[index - 1];
    return !hasOtherSense || (previous !== undefined && introducesPlace(previous));
  }
  // "Boulevard Café" is a name, and no address.
  if (segment.senses.some(({ group }) => namesTrade(segment) && group.broaderGroups.length === 0)) {
    return false;
  }
  const nameStart = segments.slice(Math.max(0, index - MAX_STREET_NAME_LENGTH), index);
  const nameEnd = segments.slice(index + 1, index + MAX_STREET_NAME_LENGTH - 1);
  return (
    nameStart.some(other => isWordIn(other, LEADING_STREET_WORDS)) ||
    nameEnd.some(
      (other, distance) => isWordIn(other, TRAILING_STREET_WORDS) && (distance === 0 || segment.senses.length === 0),
    )
  );
}

function introducesPlace(segment: Segment): boolean {
  return hasSenseIn(segment, 'places') || isWordIn(segment, PLACE_PREPOSITIONS);
}

/** Lists the segments of a query that say where: places, streets and their kind, postcodes, and the numbers beside them. */
export function listAddressSegments(segments: Segment[]): Segment[] {
  const locations = segments.filter(namesLocation).filter(isAddressContent);
  if (locations.length === 0) {
    return [];
  }
  const contentSegments = segments.filter(isAddressContent);
  const numbers = contentSegments.filter(
    (segment, index) =>
      isShortNumber(segment) &&
      contentSegments.slice(Math.max(0, index - 1), index + 2).some(neighbor => locations.includes(neighbor)),
  );
  const kinds = segments.filter(
    (segment, index) => isWordIn(segment, STREET_KINDS) && locations.some(name => name === segments[index - 1]),
  );
  return segments.filter(segment => [locations, numbers, kinds].some(list => list.includes(segment)));
}

/** Lists the numbers after a street, and the first of "60 rue Timbaud". Another one can be a model: "iPhone 15 Sonnenallee". */
export function listHouseNumbers(segments: Segment[], addressSegments: Segment[]): Segment[] {
  const endsStreet = (segment: Segment): boolean =>
    hasStreetSuffix(segment) ||
    isWordIn(segment, TRAILING_STREET_WORDS) ||
    (addressSegments.includes(segment) && !hasSenseIn(segment, 'places') && !isPostcode(segment));
  return addressSegments.filter(isShortNumber).filter(segment => {
    const index = segments.indexOf(segment);
    const [previous, next] = [segments[index - 1], segments[index + 1]];
    return (previous && endsStreet(previous)) || (index === 0 && next && isWordIn(next, LEADING_STREET_WORDS));
  });
}
