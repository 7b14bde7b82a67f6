import { ALCOHOL_TERM, ARABIC_SPOKEN_TERM, FEMALE_STAFF_TERM, HALAL_TERM } from './analyzer/facts.ts';
import { findPlainForm, hasFeminineForm } from './analyzer/gender.ts';
import { listNegatedTerms, toNegatedTerm } from './analyzer/negation.ts';
import { listWords, type QueryAnalysis } from './analyzer/queries.ts';
import { hasConcept, hasSenseIn, isWordIn, type Segment, type Word } from './analyzer/segmentation.ts';
import { excludeTerms, matchAll, matchAny, matchAnyTerm, type Tsquery } from './tsquery.ts';
import { nowWords } from './vocabulary/data/facts.ts';
import { parseWordSet } from './vocabulary/wordLists.ts';

const OPEN_TERM = '+open';
const NOW_WORDS = parseWordSet(nowWords);
/** A store is without these only if none of its items has them, whereas one sugar-free item is enough. */
const STORE_WIDE_TERMS = [ALCOHOL_TERM, '+pork', '+shisha'];
const UNTIMED_FILTER_TERMS = ['+offers', '+cheapest'];

/** What a store must have. An empty requirement holds for every store. */
export interface Requirement {
  tsquery?: Tsquery;
  hasOffer?: boolean;
  openingTime?: { name: string; allowsUnknownHours: boolean };
}

/** Something that a query asks of a store besides what it sells: a fact, an absence or a filter. */
export interface QueryCondition {
  /** The concept's name, which for an absence starts with `no_`. */
  name: string;
  words: Word[];
  requirement?: Requirement;
  /** Applies when no store meets `requirement`, and never holds for a store that states the opposite. */
  fallback?: Requirement;
}

function getConceptName(conceptTerm: string): string {
  return conceptTerm.slice(1);
}

/** A store that has no nuts has no almonds either. */
export function matchAbsence(segment: Segment): Tsquery {
  const broaderGroups = segment.senses.flatMap(({ group }) => group.broaderGroups.slice(1));
  return matchAnyTerm([...listNegatedTerms(segment), ...broaderGroups.map(group => toNegatedTerm(group.conceptTerm))]);
}

function createAbsenceCondition(segment: Segment, query: QueryAnalysis): QueryCondition {
  const namesVenue = query.segments.some(subject => hasConcept(subject, '+restaurant') || hasConcept(subject, '+cafe'));
  const excludedTerms = STORE_WIDE_TERMS.filter(term => namesVenue && hasConcept(segment, term));
  const conceptTerm = segment.senses[0]?.group.conceptTerm ?? '';
  return {
    name: `no_${getConceptName(conceptTerm)}`,
    words: [...(segment.negatedBy?.words ?? []), ...segment.words],
    requirement: { tsquery: matchAll([matchAbsence(segment), ...excludeTerms(excludedTerms)]) },
  };
}

function createFactCondition(conceptTerm: string, words: Word[], query: QueryAnalysis): QueryCondition {
  // Most stores that are halal or speak Arabic do not say so.
  const hasFallback = query.hasFillerWords || conceptTerm === HALAL_TERM || conceptTerm === ARABIC_SPOKEN_TERM;
  return {
    name: getConceptName(conceptTerm),
    words,
    requirement: { tsquery: matchAnyTerm([conceptTerm]) },
    fallback: hasFallback ? { tsquery: matchAll(excludeTerms([toNegatedTerm(conceptTerm)])) } : undefined,
  };
}

export function isHalalCondition({ name }: QueryCondition): boolean {
  return name === 'halal';
}

export function asksForCheapest(conditions: QueryCondition[] = []): boolean {
  return conditions.some(({ name }) => name === 'cheapest');
}

export function toUnknownHalalCondition({ name, words }: QueryCondition): QueryCondition {
  return { name, words, requirement: { tsquery: matchAll(excludeTerms([HALAL_TERM, toNegatedTerm(HALAL_TERM)])) } };
}

function createFilterCondition(conceptTerm: string, words: Word[]): QueryCondition {
  const name = getConceptName(conceptTerm);
  switch (name) {
    case 'offers':
      return { name, words, requirement: { hasOffer: true }, fallback: {} };
    case 'cheapest':
      return { name, words, requirement: {} };
    case 'tomorrow':
      return { name, words };
    default:
      return {
        name,
        words,
        requirement: { openingTime: { name, allowsUnknownHours: false } },
        fallback: { openingTime: { name, allowsUnknownHours: true } },
      };
  }
}

/** Returns the words of `segments` that name each concept of `section`. */
function groupWordsByConcept(segments: Segment[], section: 'facts' | 'filters'): Map<string, Word[]> {
  const wordsByConcept = new Map<string, Word[]>();
  for (const { senses, words } of segments) {
    const conceptTerm = senses.find(({ group }) => group.section === section)?.group.conceptTerm;
    if (conceptTerm) {
      wordsByConcept.set(conceptTerm, [...(wordsByConcept.get(conceptTerm) ?? []), ...words]);
    }
  }
  return wordsByConcept;
}

/** "Open" means now, unless the query names another time. */
function listFilterConditions(segments: Segment[], query: QueryAnalysis): QueryCondition[] {
  const wordsByConcept = groupWordsByConcept(segments, 'filters');
  const openWords = wordsByConcept.get(OPEN_TERM);
  if (openWords) {
    wordsByConcept.delete(OPEN_TERM);
    const timeTerm = [...wordsByConcept.keys()].find(term => !UNTIMED_FILTER_TERMS.includes(term)) ?? OPEN_TERM;
    const nowSegments = query.listEntries.flat().filter(segment => isWordIn(segment, NOW_WORDS));
    wordsByConcept.set(timeTerm, [...openWords, ...(wordsByConcept.get(timeTerm) ?? listWords(nowSegments))]);
  }
  return [...wordsByConcept].map(([conceptTerm, words]) => createFilterCondition(conceptTerm, words));
}

function listGenderConditions(qualifiers: Segment[], query: QueryAnalysis): QueryCondition[] {
  const feminineSegments = query.listEntries.flat().filter(hasFeminineForm);
  const words = [...listWords(qualifiers), ...listWords(feminineSegments).filter(word => findPlainForm(word.token))];
  if (words.length === 0) {
    return [];
  }
  // كوافيرة is also the usual word for a women's salon, and few of those name their staff.
  const tsquery = feminineSegments.some(
    segment => hasConcept(segment, '+hairdresser') || hasConcept(segment, '+beauty'),
  )
    ? matchAny([matchAnyTerm([FEMALE_STAFF_TERM, '+women']), matchAll(excludeTerms(['+men', '+barber']))])
    : matchAnyTerm([FEMALE_STAFF_TERM]);
  return [{ name: getConceptName(FEMALE_STAFF_TERM), words, requirement: { tsquery } }];
}

/** The conditions that only a store can meet, whereas an absence can be an item's too. */
export function listStoreConditions(query: QueryAnalysis): QueryCondition[] {
  const segments = query.conditionSegments.filter(segment => !segment.negatedBy);
  const qualifiers = segments.filter(segment => !hasSenseIn(segment, 'facts') && !hasSenseIn(segment, 'filters'));
  return [
    ...[...groupWordsByConcept(segments, 'facts')].map(([term, words]) => createFactCondition(term, words, query)),
    ...listGenderConditions(qualifiers, query),
    ...listFilterConditions(segments, query),
  ];
}

export function listAbsenceConditions(query: QueryAnalysis): QueryCondition[] {
  return query.conditionSegments
    .filter(segment => segment.negatedBy)
    .map(segment => createAbsenceCondition(segment, query));
}

export function listQueryConditions(query: QueryAnalysis): QueryCondition[] {
  return [...listAbsenceConditions(query), ...listStoreConditions(query)];
}
