import { findPlainForm } from './analyzer/gender.ts';
import { normalizeText } from './analyzer/normalization.ts';
import { listWords, type QueryAnalysis } from './analyzer/queries.ts';
import type { Word } from './analyzer/segmentation.ts';
import { tokenizeText } from './analyzer/tokenization.ts';
import { agreeingAdjectives } from './vocabulary/data/facts.ts';
import { parseWordSet } from './vocabulary/wordLists.ts';

const WRITTEN_WORD_PATTERN = /[\p{L}\p{M}\p{N}](?:[\p{L}\p{M}\p{N}'’]|[.,/](?=\p{N}))*/gu;
const AGREEING_ADJECTIVES = parseWordSet(agreeingAdjectives);

/** A word of a query as the user typed it, with the analyzed words that it consists of. */
interface WrittenWord {
  text: string;
  words: Word[];
}

export function listWrittenWords({ text, typedWords }: QueryAnalysis): WrittenWord[] {
  return (text.match(WRITTEN_WORD_PATTERN) ?? []).map(writtenText => {
    const tokens = tokenizeText(writtenText);
    return { text: writtenText, words: typedWords.filter(word => tokens.includes(word.token)) };
  });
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

/** Returns the text of a query without `removedWords`, in the user's spelling. */
export function removeWords(writtenWords: WrittenWord[], removedWords: Word[], query: QueryAnalysis): string {
  const isRemoved = ({ words }: WrittenWord): boolean => words.some(word => removedWords.includes(word));
  const isFeminine = (written: WrittenWord): boolean =>
    isRemoved(written) && written.words.some(word => findPlainForm(word.token));
  const textLists = writtenWords.map((written, index) => {
    if (isRemoved(written)) {
      return removeFromWord(written, removedWords, query);
    }
    const isAgreeing =
      written.words.some(word => AGREEING_ADJECTIVES.has(word.text)) && writtenWords.slice(0, index).some(isFeminine);
    return [isAgreeing ? written.text.replace(/[ةه]$/, '') : written.text];
  });

  // Filler at the end led to the removed words: "Restaurant mit".
  const lastIndex = writtenWords.findLastIndex(
    (written, index) => textLists[index]?.length && !isFiller(written, query),
  );
  const endsInRemovedWords = textLists.at(-1)?.length === 0;
  return (endsInRemovedWords ? textLists.slice(0, lastIndex + 1) : textLists).flat().join(' ');
}
