import { hasSenseIn, namesTrade, type Segment } from './segmentation.ts';

export function isAttribute({ senses }: Segment): boolean {
  return (
    senses.length > 0 &&
    senses.every(({ group }) => group.section === 'attributes' || group.section === 'impliedAttributes')
  );
}

/** In بدي آكل كنافة للأولاد, "I want to eat knafeh, for the children", only knafeh is a subject. */
function isSubject(segment: Segment): boolean {
  return !isAttribute(segment) && segment.senses.some(sense => !sense.isCategoryBound);
}

/** Drops the words that most stores omit, such as halal or Syrian. A restaurant's origin stays: it is the cuisine. */
function dropImpliedSegments(segments: Segment[]): Segment[] {
  const namesRestaurant = segments.some(({ senses }) =>
    senses.some(({ group }) => group.conceptTerm === '+restaurant'),
  );
  const isImplied = (segment: Segment): boolean =>
    hasSenseIn(segment, 'impliedAttributes') || (hasSenseIn(segment, 'arabOrigins') && !namesRestaurant);
  const remainingSegments = segments.filter(segment => !isImplied(segment));
  return remainingSegments.some(namesTrade) ? remainingSegments : [];
}

/** The shorter queries to try, by name and in order, when no store matches all of `segments`. An empty one matches nothing. */
export function buildRelaxedQueries(segments: Segment[], hasFillerWords: boolean): Record<string, Segment[]> {
  if (!hasFillerWords) {
    return { withoutImplied: dropImpliedSegments(segments) };
  }
  const knownSegments = segments.filter(segment => segment.senses.length > 0);
  const subjectSegments = knownSegments.filter(isSubject);
  return {
    knownWords: knownSegments.every(isAttribute) ? [] : knownSegments,
    knownWordsWithoutImplied: dropImpliedSegments(knownSegments),
    subjects: subjectSegments,
    subjectsWithoutImplied: dropImpliedSegments(subjectSegments),
  };
}
