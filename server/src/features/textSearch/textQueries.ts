import type { Database } from '../../database/connection.ts';
import { analyzeQuery } from './analyzer/queries.ts';
import type { Segment } from './analyzer/segmentation.ts';
import { listPartialNameLevels, matchJoinedWords } from './partialNames.ts';
import { matchAll, matchAny, matchAnyTerm, type Tsquery } from './tsquery.ts';
import { createWordResolver, TOLERANCES, type Tolerance, type WordResolver } from './wordResolver.ts';

/** Resolves one match level to a tsquery over `stores.text_terms`, or to `null` when the level can match nothing new. */
type TextQueryResolver = () => Promise<Tsquery>;

function isAttribute({ senses }: Segment): boolean {
  return senses.every(({ group }) => group.section === 'attributes' || group.section === 'nameWords');
}

/** In بدي آكل كنافة للأولاد, "I want to eat knafeh, for the children", only knafeh is a subject. */
function isSubject(segment: Segment): boolean {
  return !isAttribute(segment) && segment.senses.some(sense => !sense.isCategoryBound);
}

/** A phrase matches by its concept, or by all of its words wherever they stand. */
async function matchSegment(resolveWord: WordResolver, segment: Segment, tolerance: Tolerance): Promise<Tsquery> {
  const termLists = await Promise.all(segment.words.map(word => resolveWord(word, tolerance)));
  const phraseTerms = segment.words.length > 1 ? segment.senses.map(({ group }) => group.conceptTerm) : [];
  return matchAny([matchAnyTerm(phraseTerms), matchAll(termLists.map(matchAnyTerm))]);
}

async function matchSegments(resolveWord: WordResolver, segments: Segment[], tolerance: Tolerance): Promise<Tsquery> {
  return matchAll(await Promise.all(segments.map(segment => matchSegment(resolveWord, segment, tolerance))));
}

/** A level that repeats the tsquery of a stricter one would repeat its empty search. */
function skipRepeatedLevels(resolvers: TextQueryResolver[]): TextQueryResolver[] {
  const tsqueriesByLevel: Tsquery[] = [];
  return resolvers.map((resolveLevel, level) => async () => {
    const tsquery = await resolveLevel();
    tsqueriesByLevel[level] = tsquery;
    return tsqueriesByLevel.indexOf(tsquery) < level ? null : tsquery;
  });
}

/** Returns a resolver for each match level of `text`, strictest first. An empty list means that `text` filters nothing. */
export function resolveTextQueries(database: Database, text: string): TextQueryResolver[] {
  if (text.trim() === '') {
    return [];
  }

  const { segments, isRequest } = analyzeQuery(text);
  const words = segments.flatMap(segment => segment.words);
  const resolveWord = createWordResolver(database, words.at(-1));

  // A request that matches nothing loses its unknown words, and then all but its subject.
  const knownSegments = isRequest ? segments.filter(segment => segment.senses.length > 0) : [];
  const subjectSegments = knownSegments.filter(isSubject);

  return skipRepeatedLevels([
    ...TOLERANCES.map(tolerance => () => matchSegments(resolveWord, segments, tolerance)),
    () => matchJoinedWords(resolveWord, words),
    ...listPartialNameLevels(resolveWord, words),
    () => matchSegments(resolveWord, knownSegments.every(isAttribute) ? [] : knownSegments, 'exact'),
    () => matchSegments(resolveWord, subjectSegments, 'exact'),
  ]);
}
