import { getConsonantKey, listConsonantKeys } from '../analyzer/consonantKeys.ts';
import { isArabicWord } from '../analyzer/normalization.ts';
import { listWordForms, removeArticle, stemWord } from '../analyzer/stemming.ts';
import { listEntries, type Entry } from './entries.ts';

function getFirstWord(entry: Entry): string {
  return entry.words[0] ?? '';
}

function indexEntries(entries: Entry[], getKey: (entry: Entry) => string): Map<string, Entry[]> {
  const entriesByKey = new Map<string, Entry[]>();
  for (const entry of entries) {
    const key = getKey(entry);
    const keyEntries = entriesByKey.get(key) ?? [];
    keyEntries.push(entry);
    entriesByKey.set(key, keyEntries);
  }
  return entriesByKey;
}

function indexByFirstWord(entries: Entry[], getKey: (word: string) => string): Map<string, Entry[]> {
  return indexEntries(entries, entry => getKey(getFirstWord(entry)));
}

const longestFirstEntries = listEntries().toSorted((first, second) => second.words.length - first.words.length);
const wordEntries = longestFirstEntries.filter(entry => entry.words.length === 1);
const phraseEntries = longestFirstEntries.filter(entry => entry.words.length > 1);
const arabicEntries = wordEntries.filter(entry => entry.kind === 'vocabulary' && isArabicWord(getFirstWord(entry)));

const entryByWord = new Map(wordEntries.map(entry => [getFirstWord(entry), entry]));
const entriesByStem = indexByFirstWord(wordEntries, stemWord);
const entriesByFirstLetter = indexByFirstWord(wordEntries, word => word.charAt(0));
const phrasesByFirstStem = indexByFirstWord(phraseEntries, stemWord);
const arabicEntriesByConsonantKey = indexByFirstWord(arabicEntries, getConsonantKey);
const phrasesByJoinedKey = indexEntries(phraseEntries, entry => getConsonantKey(entry.words.join('')));

export function getWordEntry(word: string): Entry | undefined {
  return entryByWord.get(word);
}

export function findEntriesByStem(stem: string): Entry[] {
  return entriesByStem.get(stem) ?? [];
}

function matchesPhraseWord(phraseWord: string, word: string | undefined): boolean {
  // Stemming leaves the feminine ending on a word of three letters: طبيبة عامة.
  const phraseStems = [stemWord(phraseWord), stemWord(removeArticle(phraseWord)), `${phraseWord}ه`];
  return word !== undefined && listWordForms(word).some(form => phraseStems.includes(stemWord(form)));
}

/** Finds the longest entry of several words that starts at `startIndex` of `words`, in any inflection. */
export function findPhraseEntry(words: string[], startIndex: number): Entry | undefined {
  const entries = listWordForms(words[startIndex] ?? '')
    .flatMap(form => phrasesByFirstStem.get(stemWord(form)) ?? [])
    .filter(entry =>
      entry.words.every((phraseWord, index) => index === 0 || matchesPhraseWord(phraseWord, words[startIndex + index])),
    );
  if (entries.length < 2) {
    return entries[0];
  }
  // An ending can tell two phrases apart: دكتور ولاد is a pediatrician, and دكتور ولادة an obstetrician.
  const phraseLength = entries[0]?.words.length ?? 0;
  const lastWord = removeArticle(words[startIndex + phraseLength - 1] ?? '');
  return entries.find(entry => entry.words[phraseLength - 1] === lastWord) ?? entries[0];
}

/** Lists the Arabic vocabulary words that have the consonants of `latinWord`. */
export function listArabicCandidates(latinWord: string): string[] {
  return listConsonantKeys(latinWord)
    .flatMap(key => arabicEntriesByConsonantKey.get(key) ?? [])
    .map(getFirstWord);
}

export function findEntriesByPrefix(prefix: string): Entry[] {
  return (entriesByFirstLetter.get(prefix.charAt(0)) ?? []).filter(entry => getFirstWord(entry).startsWith(prefix));
}

/** Lists the phrases that have the consonants of `word` when they are typed without spaces. */
export function listJoinedPhraseCandidates(word: string): Entry[] {
  return phrasesByJoinedKey.get(getConsonantKey(word)) ?? [];
}
