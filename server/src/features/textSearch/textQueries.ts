import type { Database } from '../../database/connection.ts';
import { analyzeQuery } from './analyzer/queries.ts';
import { isAttribute, listRelaxedQueries } from './analyzer/relaxation.ts';
import { namesTrade, type Segment } from './analyzer/segmentation.ts';
import { listPartialNameLevels, matchJoinedWords, matchName } from './nameLevels.ts';
import { matchAll, matchAny, matchAnyTerm, type MatchLevel, type Tsquery } from './tsquery.ts';
import { createWordResolver, TOLERANCES, type Tolerance, type WordResolver } from './wordResolver.ts';

/** A longer query with filler is a sentence, not a name. */
const MAX_FILLER_NAME_WORD_COUNT = 3;

interface TextLevel {
  resolveTsquery: MatchLevel;
  /** A store can match this level without some words of the text. */
  hasIgnoredWords: boolean;
}

/** A phrase matches by its concept, or by all of its words wherever they stand. */
async function matchSegment(resolveWord: WordResolver, segment: Segment, tolerances: Tolerance[]): Promise<Tsquery> {
  const termLists = await Promise.all(segment.words.map(word => resolveWord(word, tolerances)));
  const phraseTerms = segment.words.length > 1 ? segment.senses.map(({ group }) => group.conceptTerm) : [];
  return matchAny([matchAnyTerm(phraseTerms), matchAll(termLists.map(matchAnyTerm))]);
}

async function matchSegments(
  resolveWord: WordResolver,
  segments: Segment[],
  tolerances: Tolerance[],
): Promise<Tsquery> {
  return matchAll(await Promise.all(segments.map(segment => matchSegment(resolveWord, segment, tolerances))));
}

/** Omits the words that no store has, which in a request are filler that the vocabulary does not list. */
async function matchIndexedSegments(resolveWord: WordResolver, segments: Segment[]): Promise<Tsquery> {
  const tsqueries = await Promise.all(segments.map(segment => matchSegment(resolveWord, segment, ['exact'])));
  const indexedSegments = segments.filter((_, index) => tsqueries[index] !== null);
  return indexedSegments.every(isAttribute) ? null : matchSegments(resolveWord, indexedSegments, ['exact']);
}

/** A level that repeats the tsquery of a stricter one would repeat its empty search. */
function skipRepeatedLevels(levels: MatchLevel[]): MatchLevel[] {
  const tsqueriesByLevel: Tsquery[] = [];
  return levels.map((resolveLevel, level) => async () => {
    const tsquery = await resolveLevel();
    tsqueriesByLevel[level] = tsquery;
    return tsqueriesByLevel.indexOf(tsquery) < level ? null : tsquery;
  });
}

/** Returns the match levels of `text`, strictest first. An empty list means that `text` filters nothing. */
export function resolveTextQueries(database: Database, text: string): TextLevel[] {
  if (text.trim() === '') {
    return [];
  }

  const { segments, typedWords, isRequest } = analyzeQuery(text);
  const words = segments.flatMap(segment => segment.words);
  const wordsWithFiller = typedWords.filter(word => word.kind !== 'particle');
  const wordsWithParticles = typedWords.filter(word => word.kind === 'particle' || words.includes(word));
  const resolveWord = createWordResolver(database, words.at(-1));

  // Filler can be a part of a name: مركز النور, Home Center.
  const canBeName = isRequest && wordsWithFiller.length <= MAX_FILLER_NAME_WORD_COUNT && !segments.some(namesTrade);
  // In "I want knafeh for my mother", mother is not a part of a name.
  const isSentence = typedWords[0]?.kind === 'filler' && segments.some(namesTrade);
  // One vocabulary word asks for that thing, not for a name that means it: flowers is not صالون الزهرة.
  const isVocabularyWord = words.length === 1 && words.every(word => word.senses.length > 0);
  const tolerances = TOLERANCES.filter(tolerance => !isVocabularyWord || tolerance !== 'translation');

  const completeLevels = [
    ...(canBeName ? [() => matchName(resolveWord, wordsWithFiller)] : []),
    ...tolerances.map((_, index) => () => matchSegments(resolveWord, segments, tolerances.slice(0, index + 1))),
    () => matchJoinedWords(resolveWord, wordsWithParticles),
  ];
  const partialLevels = [
    ...(isSentence ? [] : listPartialNameLevels(resolveWord, words)),
    () => matchIndexedSegments(resolveWord, isRequest ? segments : []),
    ...listRelaxedQueries(segments, isRequest).map(relaxed => () => matchSegments(resolveWord, relaxed, ['exact'])),
  ];
  return skipRepeatedLevels([...completeLevels, ...partialLevels]).map((resolveTsquery, level) => ({
    resolveTsquery,
    hasIgnoredWords: level >= completeLevels.length,
  }));
}
