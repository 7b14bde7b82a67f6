import type { Database } from '../../../database/connection.ts';
import { listPlaceTerms } from './analyzer/addresses.ts';
import { listWords, type QueryAnalysis } from './analyzer/queries.ts';
import { buildRelaxedQueries, isAttribute, isSubject } from './analyzer/relaxation.ts';
import { hasSenseIn, namesSpecialty, namesTrade, type Segment, type Word } from './analyzer/segmentation.ts';
import { listPartialNameLevels, matchJoinedWords, matchName } from './nameLevels.ts';
import { canBeListOfDishes, listProductQueries, type ProductQuery } from './productQueries.ts';
import { matchAll, matchAny, matchAnyTerm, type MatchLevel, type Tsquery } from './tsquery.ts';
import { createWordResolver, TOLERANCES, type Tolerance, type WordResolver } from './wordResolver.ts';

/** A longer query with filler is a sentence, not a name. */
const MAX_FILLER_NAME_WORD_COUNT = 3;
/** No store has every word of a longer query in another spelling. */
const MAX_INEXACT_WORD_COUNT = 5;

/** The sought words of a query at one level. Its conditions are in `conditionLevels.ts`. */
export interface TextMatch {
  /** Over `stores.text_terms` or `items.text_terms`. */
  tsquery: string;
  products?: ProductQuery[];
  /** Matches the items that the level omits, because they have the words only as an ingredient. */
  relatedTsquery?: string;
  /** The words that the level leaves out. */
  ignoredWords?: Word[];
  /** The words that only some matches have. */
  optionalWords?: { word: Word; tsquery: Tsquery }[];
}

export interface TextLevel {
  name: MatchLevel['name'];
  /** Resolves to `null` when nothing can match. */
  resolveMatch: () => Promise<TextMatch | null>;
}

interface LevelContext {
  query: QueryAnalysis;
  resolveWord: WordResolver;
}

/** A phrase matches by its concept, or by all of its words. */
async function matchSegment(
  { resolveWord }: LevelContext,
  segment: Segment,
  tolerances: Tolerance[],
): Promise<Tsquery> {
  const words = segment.words.length > 1 && namesSpecialty(segment) ? [] : segment.words;
  const termLists = await Promise.all(words.map(word => resolveWord(word, tolerances)));
  const phraseTerms =
    segment.words.length > 1
      ? [...segment.senses.map(({ group }) => group.conceptTerm), ...listPlaceTerms(segment)]
      : [];
  return matchAny([matchAnyTerm(phraseTerms), matchAll(termLists.map(matchAnyTerm))]);
}

async function matchSegments(
  context: LevelContext,
  segments: Segment[],
  tolerances: Tolerance[],
): Promise<TextMatch | null> {
  const tsqueries = await Promise.all(segments.map(segment => matchSegment(context, segment, tolerances)));
  const tsquery = matchAll(tsqueries);
  if (tsquery === null) {
    return null;
  }
  const tsqueryBySegment = new Map(segments.map((segment, index) => [segment, tsqueries[index] ?? null]));
  return {
    tsquery,
    products: listProductQueries(context.query, tsqueryBySegment),
    ignoredWords: listWords(context.query.segments.filter(segment => !segments.includes(segment))),
  };
}

/** Omits the words that no store has, which in a sentence are filler that the vocabulary does not list. */
async function matchIndexedSegments(context: LevelContext, tolerances: Tolerance[]): Promise<TextMatch | null> {
  const { segments, addressSegments } = context.query;
  const tsqueries = await Promise.all(segments.map(segment => matchSegment(context, segment, tolerances)));
  const indexedSegments = segments.filter((_, index) => tsqueries[index] !== null);
  const hasSubject = indexedSegments.some(segment => !isAttribute(segment) && !addressSegments.includes(segment));
  return hasSubject ? matchSegments(context, indexedSegments, tolerances) : null;
}

function toTextLevel(
  { name, resolveTsquery }: MatchLevel,
  context: LevelContext,
  optionalWords: Word[] = [],
): TextLevel {
  async function resolveMatch(): Promise<TextMatch | null> {
    const tsquery = await resolveTsquery();
    if (tsquery === null) {
      return null;
    }
    const wordQueries = optionalWords.map(async word => ({
      word,
      tsquery: await matchName(context.resolveWord, [word]),
    }));
    return { tsquery, optionalWords: await Promise.all(wordQueries) };
  }
  return { name, resolveMatch };
}

/** Filler and filter words can be a part of a name: مركز النور, Home Center, Mega Deal. */
function listNameWithFillerLevels(context: LevelContext): TextLevel[] {
  const { typedWords, hasFillerWords, segments, conditionSegments } = context.query;
  const words = typedWords.filter(word => word.kind !== 'particle');
  const canBeName =
    hasFillerWords &&
    words.length <= MAX_FILLER_NAME_WORD_COUNT &&
    segments.length > 0 &&
    !segments.some(namesTrade) &&
    conditionSegments.every(segment => hasSenseIn(segment, 'filters'));
  const level = { name: 'nameWithFiller', resolveTsquery: () => matchName(context.resolveWord, words) };
  return canBeName ? [toTextLevel(level, context)] : [];
}

/** One level for each of TOLERANCES, which also allows the stricter ones. */
function listToleranceLevels(context: LevelContext): TextLevel[] {
  const { segments, words } = context.query;
  // One vocabulary word matches its concept, not a name that translates it: flowers is not صالون الزهرة.
  const isVocabularyWord = words.length === 1 && words.every(word => word.senses.length > 0);
  const tolerances = TOLERANCES.filter(tolerance => !isVocabularyWord || tolerance !== 'translation');
  return tolerances.slice(0, words.length > MAX_INEXACT_WORD_COUNT ? 1 : undefined).map((name, index) => ({
    name,
    resolveMatch: () => matchSegments(context, segments, tolerances.slice(0, index + 1)),
  }));
}

function listSeparateItemsLevels(context: LevelContext): TextLevel[] {
  async function resolveMatch(): Promise<TextMatch | null> {
    const match = await matchSegments(context, context.query.segments, ['exact']);
    return match && { ...match, products: [] };
  }
  return canBeListOfDishes(context.query.segments) ? [{ name: 'separateItems', resolveMatch }] : [];
}

function listNameLevels(context: LevelContext): TextLevel[] {
  const { typedWords, words, segments, addressSegments } = context.query;
  // In "I want knafeh for my mother", mother is not a part of a name.
  const isSentence = typedWords[0]?.kind === 'filler' && segments.some(namesTrade);
  const wordsWithParticles = typedWords.filter(word => word.kind === 'particle' || words.includes(word));
  if (typedWords.length - wordsWithParticles.length > MAX_FILLER_NAME_WORD_COUNT) {
    return [];
  }
  const joinedLevel = {
    name: 'joined',
    resolveTsquery: () => matchJoinedWords(context.resolveWord, wordsWithParticles),
  };
  const nameWords = listWords(segments.filter(segment => !addressSegments.includes(segment)));
  const partialLevels = isSentence ? [] : listPartialNameLevels(context.resolveWord, nameWords);
  return [toTextLevel(joinedLevel, context), ...partialLevels.map(level => toTextLevel(level, context, words))];
}

function listRelaxedLevels(context: LevelContext): TextLevel[] {
  const { hasFillerWords, segments } = context.query;
  const levels = Object.entries(buildRelaxedQueries(context.query)).map(([name, relaxedSegments]) => ({
    name: `relaxed.${name}`,
    resolveMatch: () => matchSegments(context, relaxedSegments, ['exact']),
  }));
  const isSubjectMisspelled = hasFillerWords && !segments.some(segment => isSubject(segment) && namesTrade(segment));
  return [
    hasFillerWords && { name: 'relaxed.indexedWords', resolveMatch: () => matchIndexedSegments(context, ['exact']) },
    isSubjectMisspelled && {
      name: 'relaxed.correctedWords',
      resolveMatch: () => matchIndexedSegments(context, ['exact', 'typo']),
    },
    ...levels,
  ].filter(level => level !== false);
}

/** Returns the match levels of `query`, strictest first. */
export function listMatchLevels(database: Database, query: QueryAnalysis): TextLevel[] {
  const context = { query, resolveWord: createWordResolver(database, query) };
  return [
    ...listNameWithFillerLevels(context),
    ...listToleranceLevels(context),
    ...listSeparateItemsLevels(context),
    ...listNameLevels(context),
    ...listRelaxedLevels(context),
  ];
}
