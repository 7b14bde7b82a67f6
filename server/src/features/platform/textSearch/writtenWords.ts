import { findPlainForm } from './analyzer/gender.ts';
import { isConjunction } from './analyzer/negation.ts';
import { normalizeText } from './analyzer/normalization.ts';
import { listWords, type QueryAnalysis } from './analyzer/queries.ts';
import type { Segment, Word } from './analyzer/segmentation.ts';
import { tokenizeText } from './analyzer/tokenization.ts';
import { agreeingAdjectives } from './vocabulary/data/facts.ts';
import { parseWordSet } from './vocabulary/wordLists.ts';

const WRITTEN_WORD_PATTERN = /([\p{L}\p{M}\p{N}](?:[\p{L}\p{M}\p{N}'’]|[.,/](?=\p{N}))*) ?([-.,،] ?)?/gu;
const AGREEING_ADJECTIVES = parseWordSet(agreeingAdjectives);

/** A word of a query as the user typed it, with the analyzed words that it consists of. */
interface WrittenWord {
  text: string;
  /** The punctuation after it, or else a space. */
  separator: string;
  words: Word[];
}

export function listWrittenWords({ text, typedWords }: QueryAnalysis): WrittenWord[] {
  const unassignedWords = [...typedWords];
  /** Takes the first occurrence of `token`, since a text can repeat it: "gluten free and sugar free". */
  function takeWords(token: string): Word[] {
    const startIndex = unassignedWords.findIndex(word => word.token === token);
    const endIndex = unassignedWords.findIndex((word, index) => index > startIndex && word.token !== token);
    const wordCount = (endIndex === -1 ? unassignedWords.length : endIndex) - startIndex;
    return startIndex === -1 ? [] : unassignedWords.splice(startIndex, wordCount);
  }
  return [...text.matchAll(WRITTEN_WORD_PATTERN)].map(([, writtenText = '', separator = ' ']) => ({
    text: writtenText,
    separator,
    words: tokenizeText(writtenText).flatMap(takeWords),
  }));
}

/** A phone number has no written word of its own, since its parts were joined. */
export function formatWords(writtenWords: WrittenWord[], words: Word[]): string[] {
  const texts = writtenWords.filter(written => written.words.some(word => words.includes(word)));
  const joinedWords = words.filter(word => !texts.some(written => written.words.includes(word)));
  return [...new Set([...texts, ...joinedWords].map(({ text }) => text))];
}

function copyLetterCase(text: string, writtenText: string): string {
  if (!/^\p{Lu}/u.test(writtenText)) {
    return text;
  }
  return /\p{Ll}/u.test(writtenText) ? text.charAt(0).toUpperCase() + text.slice(1) : text.toUpperCase();
}

/** Returns the start or the end of a compound as it is written: bäckerei of Halalbäckerei. */
function findWrittenPart(compound: string, part: Word): string {
  const candidates = [...compound].flatMap((_, index) => [compound.slice(0, index), compound.slice(index)]);
  return candidates.find(candidate => normalizeText(candidate) === part.text) ?? part.text;
}

/** A feminine form gives way to the plain one, and a compound keeps its other part. */
function removeFromWord({ text, words }: WrittenWord, removedWords: Word[], query: QueryAnalysis): string[] {
  const plainForm = findPlainForm(text.normalize('NFC').toLowerCase()) ?? findPlainForm(words[0]?.token ?? '');
  if (plainForm) {
    return [copyLetterCase(plainForm, text)];
  }
  const keptWords = words.filter(word => !removedWords.includes(word) || query.words.includes(word));
  return keptWords.length === words.length
    ? [text]
    : keptWords.map(word => copyLetterCase(findWrittenPart(text, word), text));
}

function isFiller({ words }: WrittenWord, query: QueryAnalysis): boolean {
  const conditionSegments = query.conditionSegments.flatMap(segment => [segment, segment.negatedBy ?? segment]);
  const meaningfulWords = [...query.words, ...listWords(conditionSegments)];
  return (
    words.length > 0 &&
    words.every(word => ['filler', 'particle'].includes(word.kind) && !meaningfulWords.includes(word))
  );
}

/** In "ohne Gluten und Zucker", the negator stays for the other entry, and the conjunction goes. */
function listRemovedWords(conditionWords: Word[], { listEntries }: QueryAnalysis): Word[] {
  const segments = listEntries.flat();
  const isRemoved = ({ words }: Segment): boolean => words.some(word => conditionWords.includes(word));
  const keptNegators = segments.filter(segment => !isRemoved(segment)).flatMap(segment => segment.negatedBy ?? []);
  if (!keptNegators.some(isRemoved)) {
    return conditionWords;
  }
  const index = segments.findIndex(segment => segment.negatedBy && isRemoved(segment));
  const conjunction = [segments[index - 1], segments[index + 1]].find(segment => segment && isConjunction(segment));
  return [...conditionWords.filter(word => !listWords(keptNegators).includes(word)), ...(conjunction?.words ?? [])];
}

/** Returns the text of a query without the words of one of its conditions, in the user's spelling. */
export function removeWords(writtenWords: WrittenWord[], conditionWords: Word[], query: QueryAnalysis): string {
  const removedWords = listRemovedWords(conditionWords, query);
  const isRemoved = ({ words }: WrittenWord): boolean => words.some(word => removedWords.includes(word));
  const isFeminine = (written: WrittenWord): boolean =>
    isRemoved(written) && written.words.some(word => findPlainForm(word.token));

  function rewriteWord(written: WrittenWord, index: number): string {
    if (isRemoved(written)) {
      return removeFromWord(written, removedWords, query).join(' ');
    }
    const isAgreeing =
      written.words.some(word => AGREEING_ADJECTIVES.has(word.text)) && writtenWords.slice(0, index).some(isFeminine);
    return isAgreeing ? written.text.replace(/[ةه]$/, '') : written.text;
  }

  const rewrittenWords = writtenWords.map((written, index) => ({ ...written, text: rewriteWord(written, index) }));
  const keptWords = rewrittenWords.filter(written => written.text !== '');
  // Filler at the end led to the removed words: "Restaurant mit".
  const endIndex =
    rewrittenWords.at(-1)?.text === ''
      ? keptWords.findLastIndex(written => !isFiller(written, query)) + 1
      : keptWords.length;
  const texts = keptWords.slice(0, endIndex).map(({ text, separator }) => text + separator);
  return texts.join('').replace(/[-.,، ]+$/, '');
}
