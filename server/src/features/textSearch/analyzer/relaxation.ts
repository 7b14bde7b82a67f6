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

/** Drops what most stores leave unsaid, such as halal or Syrian. A restaurant's origin stays: it is the cuisine. */
function dropImpliedSegments(segments: Segment[]): Segment[] {
  const namesRestaurant = segments.some(({ senses }) =>
    senses.some(({ group }) => group.conceptTerm === '+restaurant'),
  );
  const isImplied = (segment: Segment): boolean =>
    hasSenseIn(segment, 'impliedAttributes') || (hasSenseIn(segment, 'arabOrigins') && !namesRestaurant);
  const remainingSegments = segments.filter(segment => !isImplied(segment));
  return remainingSegments.some(namesTrade) ? remainingSegments : [];
}

/** Lists the shorter queries to try, in order, when no store matches all of `segments`. An empty one matches nothing. */
export function listRelaxedQueries(segments: Segment[], isRequest: boolean): Segment[][] {
  if (!isRequest) {
    return [dropImpliedSegments(segments)];
  }

  const knownSegments = segments.filter(segment => segment.senses.length > 0);
  const subjectSegments = knownSegments.filter(isSubject);
  return [
    knownSegments.every(isAttribute) ? [] : knownSegments,
    dropImpliedSegments(knownSegments),
    subjectSegments,
    dropImpliedSegments(subjectSegments),
  ];
}
