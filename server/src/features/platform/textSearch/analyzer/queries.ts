import { pieceUnits, units } from '../vocabulary/data/fillerWords.ts';
import { parseWordSet } from '../vocabulary/wordLists.ts';
import { isStreetWord, listAddressSegments, listHouseNumbers } from './addresses.ts';
import { isFemaleQualifier } from './gender.ts';
import { segmentWithNegations, splitList } from './negation.ts';
import { joinPhoneDigits } from './phoneNumbers.ts';
import { hasSenseIn, isContent, isWordIn, namesTrade, type Segment, type Word } from './segmentation.ts';
import { splitQuerySizes } from './sizeSegments.ts';

/** These bound the lookups and the tsquery of a very long text. */
const MAX_SEGMENT_COUNT = 8;
const MAX_UNKNOWN_SEGMENT_COUNT = 5;

const PIECE_UNITS = parseWordSet(pieceUnits);
const UNITS = parseWordSet(`${units}, ${pieceUnits}`);

export interface QueryAnalysis {
  text: string;
  /** What is sought: the segments that are neither filler nor conditions. */
  segments: Segment[];
  /** The words of `segments`. */
  words: Word[];
  /** The negated segments, and those that name a fact or a filter. */
  conditionSegments: Segment[];
  /** Those of `segments` that say where. */
  addressSegments: Segment[];
  /** The words of `addressSegments` that only an address can match. */
  houseNumbers: Word[];
  /** Those of `segments` that are a number of pieces. */
  countSegments: Segment[];
  /** Every segment of the text, with its filler and particles, divided at punctuation and conjunctions. */
  listEntries: Segment[][];
  typedWords: Word[];
  /** The words beyond the limits, which no level searches. */
  excessWords: Word[];
  /** A text with filler is a sentence, in which other words may be irrelevant too. */
  hasFillerWords: boolean;
}

export function listWords(segments: Segment[]): Word[] {
  return segments.flatMap(segment => segment.words);
}

function isCondition(segment: Segment, clause: Segment[]): boolean {
  if (segment.negatedBy || isFemaleQualifier(segment, clause)) {
    return true;
  }
  // Alone, مصلى is a mosque. Beside a restaurant, it is a prayer space.
  const isSubject = namesTrade(segment) && !clause.some(other => other !== segment && namesTrade(other));
  const isFilter = segment.kind === 'vocabulary' && hasSenseIn(segment, 'filters');
  return (hasSenseIn(segment, 'facts') || isFilter) && !isSubject;
}

function listNeighbors(index: number, segments: Segment[]): Segment[] {
  return segments.slice(Math.max(0, index - 1), index + 2);
}

function hasNumber({ words }: Segment): boolean {
  return words.some(word => /^\d+$/.test(word.text));
}

function isUnit(segment: Segment, index: number, segments: Segment[]): boolean {
  return isWordIn(segment, UNITS) && listNeighbors(index, segments).some(hasNumber);
}

function isCount(segment: Segment, index: number, segments: Segment[]): boolean {
  return hasNumber(segment) && listNeighbors(index, segments).some(neighbor => isWordIn(neighbor, PIECE_UNITS));
}

/** A request can end in its subject, so the unknown words are cut first. */
function limitSegments(segments: Segment[]): Segment[] {
  const excessSegments = segments.filter(({ senses }) => senses.length === 0).slice(MAX_UNKNOWN_SEGMENT_COUNT);
  return segments.filter(segment => !excessSegments.includes(segment)).slice(0, MAX_SEGMENT_COUNT);
}

/** Segments a query and drops its filler. A query of nothing else is kept: it can be a name, or the start of a word. */
export function analyzeQuery(text: string): QueryAnalysis {
  const { sizeSegments, remainingText } = splitQuerySizes(joinPhoneDigits(text));
  const clauses = segmentWithNegations(remainingText, 'query');
  clauses.at(-1)?.push(...sizeSegments);
  const allSegments = clauses.flat();
  const conditionSegments = clauses.flatMap(clause => clause.filter(segment => isCondition(segment, clause)));
  const addressSegments = listAddressSegments(allSegments);
  const streetWords = addressSegments.length > 0 ? allSegments.filter(isStreetWord) : [];
  const unitSegments = allSegments.filter(isUnit);
  const contentSegments = allSegments
    .filter(segment => isContent(segment) && !unitSegments.includes(segment))
    .filter(segment => !conditionSegments.includes(segment))
    .filter(segment => !streetWords.includes(segment) || addressSegments.includes(segment));
  const soughtSegments = contentSegments.length + conditionSegments.length > 0 ? contentSegments : allSegments;
  const segments = limitSegments(soughtSegments);
  return {
    text,
    segments,
    words: listWords(segments),
    conditionSegments,
    addressSegments: addressSegments.filter(segment => segments.includes(segment)),
    houseNumbers: listWords(listHouseNumbers(allSegments, addressSegments)),
    countSegments: allSegments.filter(isCount),
    listEntries: clauses.flatMap(splitList),
    typedWords: listWords(allSegments),
    excessWords: listWords(soughtSegments.filter(segment => !segments.includes(segment))),
    hasFillerWords: allSegments.some(segment => segment.kind === 'filler' || hasSenseIn(segment, 'filters')),
  };
}
