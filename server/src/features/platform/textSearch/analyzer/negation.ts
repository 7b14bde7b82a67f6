import {
  absenceSuffixes,
  avoidedConcepts,
  closingWords,
  conjunctions,
  deniableConcepts,
  disjunctions,
  drawbacks,
  negationBoundaries,
  objectPrepositions,
  offeringWords,
} from '../vocabulary/data/negations.ts';
import { parseConceptSet, parseWordSet } from '../vocabulary/wordLists.ts';
import { hasConcept, hasSenseIn, isContent, isWordIn, segmentClauses, type Segment } from './segmentation.ts';
import { listWordForms, stemWord } from './stemming.ts';

const NEGATION_MARKER = '!';
/** The number of segments after a negator among which the negated one is sought. */
const MAX_SCOPE_LENGTH = 5;

const ABSENCE_SUFFIXES = parseWordSet(absenceSuffixes);
const BOUNDARIES = parseWordSet(negationBoundaries);
const CLOSING_WORDS = parseWordSet(closingWords);
const CONJUNCTIONS = parseWordSet(conjunctions);
const DISJUNCTIONS = parseWordSet(disjunctions);
const DRAWBACKS = parseWordSet(drawbacks);
const OBJECT_PREPOSITIONS = parseWordSet(objectPrepositions);
const OFFERING_WORDS = parseWordSet(offeringWords);
const AVOIDED_CONCEPTS = parseConceptSet(avoidedConcepts);
const DENIABLE_CONCEPTS = parseConceptSet(deniableConcepts);

/**
 * The negators that can negate any word, by kind of text. The others negate only the listed concepts: "No 1 Barber" is
 * a barber, and مفيش صيدلية هنا؟ asks for a pharmacy.
 */
const UNRESTRICTED_NEGATORS = { description: ['exclusion', 'denial'], query: ['exclusion'], name: [] as string[] };

type TextKind = keyof typeof UNRESTRICTED_NEGATORS;

/** Marks a term as something that the store says it does not have. */
export function toNegatedTerm(term: string): string {
  return NEGATION_MARKER + term;
}

/** The terms of a negated segment. A phrase has only its own: "no pork meat" does not say "no meat". */
export function listNegatedTerms({ words, senses }: Segment): string[] {
  const stems = words.length === 1 ? words.flatMap(word => listWordForms(word.text)).map(stemWord) : [];
  return [...stems, ...senses.map(({ group }) => group.conceptTerm)].map(toNegatedTerm);
}

function isAvoided({ senses }: Segment): boolean {
  return senses.some(({ group }) => AVOIDED_CONCEPTS.has(group.conceptTerm));
}

function isListedConcept(segment: Segment): boolean {
  return isAvoided(segment) || segment.senses.some(({ group }) => DENIABLE_CONCEPTS.has(group.conceptTerm));
}

function hasAttachedConjunction({ words: [word] }: Segment): boolean {
  return (
    word !== undefined && word.text.startsWith('و') && (word.text.startsWith('وال') || word.headword !== word.text)
  );
}

export function isConjunction(segment: Segment): boolean {
  return isWordIn(segment, CONJUNCTIONS) || isWordIn(segment, DISJUNCTIONS);
}

/** Whether `segment` is "and" or "or", or starts with the Arabic "and". */
function startsListEntry(segment: Segment): boolean {
  return isConjunction(segment) || hasAttachedConjunction(segment);
}

/** Divides a clause at its conjunctions. */
export function splitList(clause: Segment[]): Segment[][] {
  const entries: Segment[][] = [[]];
  for (const segment of clause) {
    if (startsListEntry(segment) && !segment.negatedBy) {
      entries.push([]);
    }
    entries.at(-1)?.push(segment);
  }
  return entries;
}

function isOfferingWord(segment: Segment): boolean {
  return isWordIn(segment, OFFERING_WORDS);
}

function endsScope(segment: Segment, index: number): boolean {
  const introducesObject = index === 0 && isWordIn(segment, OBJECT_PREPOSITIONS);
  return segment.negator !== undefined || (isWordIn(segment, BOUNDARIES) && !introducesObject);
}

/** Lists the segments of `clause` that the negator at `negatorIndex` can be about. */
function listScope(clause: Segment[], negatorIndex: number): Segment[] {
  const followingSegments = clause.slice(negatorIndex + 1).filter(segment => !isOfferingWord(segment));
  const endIndex = followingSegments.findIndex(endsScope);
  return endIndex === -1 ? followingSegments : followingSegments.slice(0, endIndex);
}

function findTarget(scope: Segment[], negator: Segment, isUnrestricted: boolean): Segment | undefined {
  const candidates = scope.slice(0, MAX_SCOPE_LENGTH).filter(isContent);
  const [knownSegment, nextKnownSegment] = candidates.filter(segment => segment.senses.length > 0);
  // In "pas de viande halal", the meat is there.
  const deniesHalalMeat =
    negator.negator === 'denial' &&
    knownSegment &&
    nextKnownSegment &&
    hasConcept(knownSegment, '+meat') &&
    hasConcept(nextKnownSegment, '+halal');
  if (deniesHalalMeat) {
    return nextKnownSegment;
  }
  if (knownSegment && isListedConcept(knownSegment)) {
    return knownSegment;
  }
  return isUnrestricted ? candidates[0] : undefined;
}

/** "Or" continues a negation. "And" does so only for an avoided concept: بدون كحول وتوصيل مجاني offers delivery. */
function listCoordinatedSegments([first, ...rest]: Segment[]): Segment[] {
  if (!first || !startsListEntry(first)) {
    return [];
  }
  const entry = [first, ...rest].find(isContent);
  if (!entry || !(isWordIn(first, DISJUNCTIONS) || isAvoided(entry))) {
    return [];
  }
  return [entry, ...listCoordinatedSegments(rest.slice(rest.indexOf(entry) + 1))];
}

/** حلال مش غالي denies only the price. */
function isPredicate(segment: Segment): boolean {
  return isContent(segment) || isWordIn(segment, DRAWBACKS);
}

/** Whether the rest of `clause` only says whether `subject` is offered: التصليح غير متوفر, but not غير متوفر إلا عندنا. */
function isFollowedByAvailability(subject: Segment, clause: Segment[]): boolean {
  const followingSegments = clause.slice(clause.indexOf(subject) + 1);
  return followingSegments.some(isOfferingWord) && !followingSegments.some(segment => isWordIn(segment, BOUNDARIES));
}

/** Lists the segments of `clause` that the one at `index` negates. */
function listTargets(clause: Segment[], index: number, textKind: TextKind): Segment[] {
  const [segment, previous] = [clause[index], clause[index - 1]];
  if (segment && previous && isWordIn(segment, ABSENCE_SUFFIXES)) {
    const isCompound = previous.words[0]?.token === segment.words[0]?.token;
    return isCompound || isAvoided(previous) ? [previous] : [];
  }
  if (segment && textKind === 'description' && isWordIn(segment, CLOSING_WORDS)) {
    return clause.slice(Math.max(0, index - 1), index + 3).filter(neighbor => hasSenseIn(neighbor, 'filters'));
  }
  if (!segment?.negator) {
    return [];
  }

  const scope = listScope(clause, index);
  const target = findTarget(scope, segment, UNRESTRICTED_NEGATORS[textKind].includes(segment.negator));
  if (target) {
    return [target, ...listCoordinatedSegments(scope.slice(scope.indexOf(target) + 1))];
  }
  // The subject can come first: "Lieferung nicht möglich".
  const isFinalDenial = segment.negator === 'denial' && textKind === 'description' && !scope.some(isPredicate);
  const subject = clause.slice(0, index).findLast(({ senses }) => senses.length > 0);
  if (!isFinalDenial || !subject) {
    return [];
  }
  return isListedConcept(subject) || isFollowedByAvailability(subject, clause) ? [subject] : [];
}

/** Whether `clause` only continues a list, as the second one of "ohne Zucker, Gluten und Laktose" does. */
function isAvoidedList(clause: Segment[]): boolean {
  return clause.every(segment => (isContent(segment) ? isAvoided(segment) : startsListEntry(segment)));
}

/** As a negator, "free" does not mean free of charge. */
function toParticle(negator: Segment): Segment {
  return { ...negator, kind: 'particle', senses: [], negator: negator.negator ?? 'exclusion' };
}

/** Segments each clause of `text`, and gives every negated segment its negator. */
export function segmentWithNegations(text: string, textKind: TextKind): Segment[][] {
  let listNegator: Segment | undefined;
  return segmentClauses(text).map(clause => {
    const negatorByTarget = new Map(
      clause.flatMap((negator, index) => listTargets(clause, index, textKind).map(target => [target, negator])),
    );
    const inheritedNegator = isAvoidedList(clause) ? listNegator : undefined;
    const negators = [...negatorByTarget.values()];
    const segments = clause.map((segment): Segment => {
      const negatedBy = negatorByTarget.get(segment) ?? (isContent(segment) ? inheritedNegator : undefined);
      return negators.includes(segment) ? toParticle(segment) : { ...segment, negatedBy };
    });
    listNegator = segments.at(-1)?.negatedBy;
    return segments;
  });
}
