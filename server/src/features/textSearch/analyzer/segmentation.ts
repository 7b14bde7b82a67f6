import type { Entry, Sense } from '../vocabulary/entries.ts';
import { findEntriesByStem, findPhraseEntry, getWordEntry } from '../vocabulary/lookup.ts';
import { splitCompound } from './compounds.ts';
import { listWordForms, stemWord } from './stemming.ts';
import { tokenizeText } from './tokenization.ts';

export interface Word {
  text: string;
  kind: Entry['kind'] | 'unknown';
  /** The word as the vocabulary lists it, which is without attached particles. For an unknown word, `text`. */
  headword: string;
  senses: Sense[];
}

/** One word, or the words of a vocabulary phrase with the senses of that phrase. */
export interface Segment {
  words: Word[];
  kind: Word['kind'];
  senses: Sense[];
}

/** A guessed sense is trusted only in a store of its own category. */
export function bindToCategory(sense: Sense): Sense {
  return { group: sense.group, isCategoryBound: true };
}

function findInflectedEntries(form: string): Entry[] {
  const stemEntry = getWordEntry(stemWord(form));
  return stemEntry ? [stemEntry] : findEntriesByStem(form);
}

function lookUpWord(text: string): Word {
  const forms = listWordForms(text);
  for (const headword of forms) {
    const entry = getWordEntry(headword);
    if (entry) {
      return { text, kind: entry.kind, headword, senses: entry.senses };
    }
  }

  const senses = forms.flatMap(findInflectedEntries).flatMap(entry => entry.senses);
  return { text, kind: 'unknown', headword: text, senses: senses.map(bindToCategory) };
}

function isKnownWord(word: string): boolean {
  return findInflectedEntries(word).length > 0;
}

export function splitIntoWords(text: string): string[] {
  return tokenizeText(text).flatMap(word => splitCompound(word, isKnownWord));
}

/** Splits a document or a query into words and phrases, and looks each one up in the vocabulary. */
export function segmentText(text: string): Segment[] {
  const wordTexts = splitIntoWords(text);
  const words = wordTexts.map(lookUpWord);
  const segments: Segment[] = [];
  let nextIndex = 0;

  for (const [index, word] of words.entries()) {
    if (index === nextIndex) {
      const phrase = findPhraseEntry(wordTexts, index);
      const { kind, senses } = phrase ?? word;
      nextIndex += phrase?.words.length ?? 1;
      segments.push({ words: words.slice(index, nextIndex), kind, senses });
    }
  }
  return segments;
}
