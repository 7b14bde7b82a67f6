import type { Database } from '../../database/connection.ts';
import { toNameTerm } from './analyzer/documents.ts';
import { isArabicWord } from './analyzer/normalization.ts';
import { analyzeQuery } from './analyzer/queries.ts';
import type { Segment, Word } from './analyzer/segmentation.ts';
import { matchAll, matchAny, matchAnyTerm, type Tsquery } from './tsquery.ts';
import type { Section } from './vocabulary/groups.ts';
import { createWordResolver, TOLERANCES, type Tolerance, type WordResolver } from './wordResolver.ts';

/** Resolves one match level to a tsquery over `stores.text_terms`, or to `null` when the level can match nothing new. */
export type TextQueryResolver = () => Promise<Tsquery>;

/** Shorter words, such as Abu, Abd and Dar, start too many names to identify one. */
const MIN_DISTINCTIVE_WORD_LENGTH = 4;

function hasSenseIn({ senses }: Segment | Word, sections: Section[]): boolean {
  return senses.some(({ group }) => sections.includes(group.section));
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

async function matchInName(resolveWord: WordResolver, words: Word[], tolerance: Tolerance): Promise<Tsquery[]> {
  const termLists = await Promise.all(words.map(word => resolveWord(word, tolerance)));
  return termLists.map(terms => matchAnyTerm(terms.map(toNameTerm)));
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

  // A name in Latin script is often partly translated, so part of it may be all that matches.
  const unknownWords = words.filter(word => word.kind === 'unknown' && word.senses.length === 0);
  const isLatinName = words.length > 1 && unknownWords.length > 0 && !words.some(word => isArabicWord(word.text));
  const untranslatedWords = isLatinName ? unknownWords : [];
  const translatedWords = isLatinName ? words.filter(word => hasSenseIn(word, ['origins', 'nameWords'])) : [];
  const distinctiveWords = [...untranslatedWords, ...translatedWords].filter(
    word => word.text.length >= MIN_DISTINCTIVE_WORD_LENGTH,
  );

  const knownSegments = isRequest ? segments.filter(segment => segment.senses.length > 0) : [];
  const subjectSegments = knownSegments.filter(segment => !hasSenseIn(segment, ['attributes']));

  return skipRepeatedLevels([
    ...TOLERANCES.map(tolerance => () => matchSegments(resolveWord, segments, tolerance)),
    async () => matchAll(await matchInName(resolveWord, untranslatedWords, 'spelling')),
    () => matchSegments(resolveWord, subjectSegments.length > 0 ? knownSegments : [], 'exact'),
    () => matchSegments(resolveWord, subjectSegments, 'exact'),
    async () => matchAny(await matchInName(resolveWord, distinctiveWords, 'exact')),
  ]);
}
