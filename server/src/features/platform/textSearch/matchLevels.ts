import type { Database } from '../../../database/connection.ts';
import { analyzeQuery, type QueryAnalysis } from './analyzer/queries.ts';
import { buildRelaxedQueries, isAttribute } from './analyzer/relaxation.ts';
import { namesTrade, type Segment } from './analyzer/segmentation.ts';
import { listPartialNameLevels, matchJoinedWords, matchName } from './nameLevels.ts';
import { matchAll, matchAny, matchAnyTerm, type MatchLevel, type Tsquery } from './tsquery.ts';
import { createWordResolver, TOLERANCES, type Tolerance, type WordResolver } from './wordResolver.ts';

/** A longer query with filler is a sentence, not a name. */
const MAX_FILLER_NAME_WORD_COUNT = 3;

interface TextLevel extends MatchLevel {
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

/** Omits the words that no store has, which in a sentence are filler that the vocabulary does not list. */
async function matchIndexedSegments(resolveWord: WordResolver, segments: Segment[]): Promise<Tsquery> {
  const tsqueries = await Promise.all(segments.map(segment => matchSegment(resolveWord, segment, ['exact'])));
  const indexedSegments = segments.filter((_, index) => tsqueries[index] !== null);
  return indexedSegments.every(isAttribute) ? null : matchSegments(resolveWord, indexedSegments, ['exact']);
}

/** Filler can be a part of a name: مركز النور, Home Center. */
function listNameWithFillerLevels(resolveWord: WordResolver, query: QueryAnalysis): MatchLevel[] {
  const words = query.typedWords.filter(word => word.kind !== 'particle');
  const canBeName =
    query.hasFillerWords && words.length <= MAX_FILLER_NAME_WORD_COUNT && !query.segments.some(namesTrade);
  return canBeName ? [{ name: 'nameWithFiller', resolveTsquery: () => matchName(resolveWord, words) }] : [];
}

/** One level for each of TOLERANCES, which also allows the stricter ones. */
function listToleranceLevels(resolveWord: WordResolver, { segments, words }: QueryAnalysis): MatchLevel[] {
  // One vocabulary word matches its concept, not a name that translates it: flowers is not صالون الزهرة.
  const isVocabularyWord = words.length === 1 && words.every(word => word.senses.length > 0);
  const tolerances = TOLERANCES.filter(tolerance => !isVocabularyWord || tolerance !== 'translation');
  return tolerances.map((name, index) => ({
    name,
    resolveTsquery: () => matchSegments(resolveWord, segments, tolerances.slice(0, index + 1)),
  }));
}

function createJoinedLevel(resolveWord: WordResolver, { typedWords, words }: QueryAnalysis): MatchLevel {
  const wordsWithParticles = typedWords.filter(word => word.kind === 'particle' || words.includes(word));
  return { name: 'joined', resolveTsquery: () => matchJoinedWords(resolveWord, wordsWithParticles) };
}

function listRelaxedLevels(resolveWord: WordResolver, { segments, hasFillerWords }: QueryAnalysis): MatchLevel[] {
  const indexedWordsLevel = {
    name: 'relaxed.indexedWords',
    resolveTsquery: () => matchIndexedSegments(resolveWord, segments),
  };
  const levels = Object.entries(buildRelaxedQueries(segments, hasFillerWords)).map(([name, relaxedSegments]) => ({
    name: `relaxed.${name}`,
    resolveTsquery: () => matchSegments(resolveWord, relaxedSegments, ['exact']),
  }));
  return hasFillerWords ? [indexedWordsLevel, ...levels] : levels;
}

/** Returns the match levels of `text`, strictest first. An empty list means that `text` filters nothing. */
export function listMatchLevels(database: Database, text: string): TextLevel[] {
  if (text.trim() === '') {
    return [];
  }
  const query = analyzeQuery(text);
  const resolveWord = createWordResolver(database, query.words.at(-1));
  // In "I want knafeh for my mother", mother is not a part of a name.
  const isSentence = query.typedWords[0]?.kind === 'filler' && query.segments.some(namesTrade);

  const completeLevels = [
    ...listNameWithFillerLevels(resolveWord, query),
    ...listToleranceLevels(resolveWord, query),
    createJoinedLevel(resolveWord, query),
  ];
  const partialLevels = [
    ...(isSentence ? [] : listPartialNameLevels(resolveWord, query.words)),
    ...listRelaxedLevels(resolveWord, query),
  ];
  return [
    ...completeLevels.map(level => ({ ...level, hasIgnoredWords: false })),
    ...partialLevels.map(level => ({ ...level, hasIgnoredWords: true })),
  ];
}
