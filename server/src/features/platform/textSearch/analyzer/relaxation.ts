import { requestWords } from '../vocabulary/data/fillerWords.ts';
import { parseWordSet } from '../vocabulary/wordLists.ts';
import type { QueryAnalysis } from './queries.ts';
import { hasConcept, hasSenseIn, namesTrade, type Segment } from './segmentation.ts';
import { listWordForms } from './stemming.ts';

const REQUEST_WORDS = parseWordSet(requestWords);

export function isAttribute({ senses }: Segment): boolean {
  return (
    senses.length > 0 &&
    senses.every(({ group }) => group.section === 'attributes' || group.section === 'impliedAttributes')
  );
}

/** In بدي آكل كنافة للأولاد, "I want to eat knafeh, for the children", only knafeh is a subject. */
export function isSubject(segment: Segment): boolean {
  return !isAttribute(segment) && segment.senses.some(sense => !sense.isCategoryBound);
}

/** Keeps nothing unless a trade or a product remains. */
function dropSegments(segments: Segment[], isDropped: (segment: Segment) => boolean): Segment[] {
  const remainingSegments = segments.filter(segment => !isDropped(segment));
  return remainingSegments.some(namesTrade) ? remainingSegments : [];
}

/** Drops the words that most stores omit, such as fresh or Syrian. A restaurant's origin stays: it is the cuisine. */
function dropImpliedSegments(segments: Segment[]): Segment[] {
  const namesRestaurant = segments.some(segment => hasConcept(segment, '+restaurant'));
  return dropSegments(
    segments,
    segment => hasSenseIn(segment, 'impliedAttributes') || (hasSenseIn(segment, 'arabOrigins') && !namesRestaurant),
  );
}

/** In "my sister has a party and I need a barber near the train", the request is for a barber. */
function listRequestedSubjects({ listEntries }: QueryAnalysis, subjects: Segment[]): Segment[] {
  const sentence = listEntries.flat().filter(segment => segment.kind !== 'particle');
  const requestIndex = sentence.findIndex(({ words }) =>
    words.some(word => listWordForms(word.text).some(form => REQUEST_WORDS.has(form))),
  );
  const startIndex = sentence.findIndex((segment, index) => index > requestIndex && subjects.includes(segment));
  if (requestIndex === -1 || startIndex === -1) {
    return [];
  }
  const endIndex = sentence.findIndex((segment, index) => index > startIndex && !subjects.includes(segment));
  return sentence.slice(startIndex, endIndex === -1 ? undefined : endIndex);
}

/** The shorter queries to try, by name and in order, when no store matches all of `query`. An empty one matches nothing. */
export function buildRelaxedQueries(query: QueryAnalysis): Record<string, Segment[]> {
  const { segments, addressSegments, countSegments, hasFillerWords } = query;
  const isLocation = (segment: Segment): boolean => addressSegments.includes(segment);
  const withoutLocation = segments.filter(segment => !isLocation(segment));
  if (!hasFillerWords) {
    return {
      // Most titles omit the number of pieces.
      withoutCount: countSegments.length > 0 ? dropSegments(segments, segment => countSegments.includes(segment)) : [],
      withoutImplied: dropImpliedSegments(segments),
      withoutLocation,
      withoutLocationAndImplied: dropImpliedSegments(withoutLocation),
    };
  }
  const knownSegments = withoutLocation.filter(segment => segment.senses.length > 0);
  const subjectSegments = knownSegments.filter(isSubject);
  return {
    subjectsAtLocation: addressSegments.length > 0 ? dropImpliedSegments([...subjectSegments, ...addressSegments]) : [],
    withoutLocation,
    knownWords: knownSegments.every(isAttribute) ? [] : knownSegments,
    knownWordsWithoutImplied: dropImpliedSegments(knownSegments),
    subjects: subjectSegments,
    subjectsWithoutImplied: dropImpliedSegments(subjectSegments),
    requestedSubjects: dropImpliedSegments(listRequestedSubjects(query, subjectSegments)),
  };
}
