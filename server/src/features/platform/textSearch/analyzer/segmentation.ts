import type { Entry, Sense } from '../vocabulary/entries.ts';
import { isSharedSection, type Section } from '../vocabulary/groups.ts';
import { findEntriesByStem, findPhraseEntry, getWordEntry } from '../vocabulary/lookup.ts';
import { listNameMeanings } from '../vocabulary/nameTranslations.ts';
import { splitCompound } from './compounds.ts';
import { findPlainForm } from './gender.ts';
import { normalizeText } from './normalization.ts';
import { listQueryForms, listWordForms, stemWord } from './stemming.ts';
import { tokenizeClauses } from './tokenization.ts';

/** Such a word seldom has the stem of another one by chance, so its guessed senses hold in any store: Pistazien. */
const LONG_LATIN_WORD_PATTERN = /^[a-z]{7,}$/;
/** The singular is tried before the stem, which can be another word: cookies has the stem cook. */
const PLURAL_PATTERN = /^([a-z]{4,})s$/;

export interface Word {
  text: string;
  /** The compound that `text` is a part of, or else `text`. */
  token: string;
  kind: Entry['kind'] | 'unknown';
  /** The word as the vocabulary lists it, which is without attached particles. For an unknown word, `text`. */
  headword: string;
  senses: Sense[];
  negator?: Entry['negator'];
}

/** One word, or the words of a vocabulary phrase with the senses of that phrase. */
export interface Segment {
  words: Word[];
  kind: Word['kind'];
  senses: Sense[];
  negator?: Entry['negator'];
  /** The segment that negates this one. */
  negatedBy?: Segment;
}

export function isContent({ kind }: Segment): boolean {
  return kind === 'vocabulary' || kind === 'unknown';
}

export function isWordIn({ words }: Segment, wordSet: ReadonlySet<string>): boolean {
  return words.length === 1 && words.every(word => wordSet.has(word.text));
}

export function hasConcept({ senses }: Segment | Word, conceptTerm: string): boolean {
  return senses.some(({ group }) => group.conceptTerm === conceptTerm);
}

export function hasSenseIn({ senses }: Segment | Word, section: Section): boolean {
  return senses.some(({ group }) => group.section === section);
}

/** Whether a word or phrase can mean a trade, or something that a trade offers. */
export function namesTrade({ senses }: Segment | Word): boolean {
  return senses.some(({ group }) => !isSharedSection(group.section));
}

/** A dentist who treats children has both words of طبيب أطفال, so a specialty is sought by its concept alone. */
export function namesSpecialty({ senses }: Segment): boolean {
  return senses.some(({ group }) => group.broaderGroups.at(-1)?.conceptTerm === '+doctor');
}

/** A guessed sense is trusted only in a store of its own category. */
export function bindToCategory(sense: Sense): Sense {
  return { group: sense.group, isCategoryBound: true };
}

function findInflectedSenses(form: string): Sense[] {
  const plainForm = findPlainForm(form) ?? PLURAL_PATTERN.exec(form)?.[1];
  const plainEntry = plainForm === undefined ? undefined : getWordEntry(normalizeText(plainForm));
  if (plainEntry) {
    return plainEntry.senses;
  }
  // A final y derives a new word, often a brand, and does not inflect one: Cheesy.
  const stem = form.endsWith('y') ? form : stemWord(form);
  const entry = getWordEntry(stem) ?? getWordEntry(stem.replace(/ه?$/, 'ات')) ?? getWordEntry(`${stem}s`);
  // A word with no ending is not an inflection of one that has an ending: مريم is a name, and مريمية is sage.
  if (entry || stem === form) {
    return entry?.senses ?? [];
  }
  return findEntriesByStem(stem).flatMap(({ senses }) => senses.filter(sense => !sense.isCategoryBound));
}

/** Filler is dropped from a query, so it is never guessed from a word's last letters: ليلى is not ل and يلي. */
function isFillerForm(text: string, headword: string): boolean {
  return listQueryForms(text).includes(headword) || (text === `و${headword}` && headword.length > 3);
}

/** The vocabulary lists most Latin spellings without Arabizi digits: 7alawa as halawa, and 5obz as khobz. */
function respellArabiziDigits(word: string): string {
  return /[a-z]{3}/.test(word) ? word.replaceAll('7', 'h').replaceAll('5', 'kh') : word;
}

function lookUpWord(text: string, token: string): Word {
  const forms = listWordForms(text);
  for (const headword of [...forms, respellArabiziDigits(text)]) {
    const entry = getWordEntry(headword);
    if (entry && (entry.kind === 'vocabulary' || isFillerForm(text, headword))) {
      return { text, token, kind: entry.kind, headword, senses: entry.senses, negator: entry.negator };
    }
  }

  return {
    text,
    token,
    kind: 'unknown',
    headword: text,
    senses: forms
      .flatMap(findInflectedSenses)
      .map(sense => (LONG_LATIN_WORD_PATTERN.test(text) ? sense : bindToCategory(sense))),
  };
}

function isKnownWord(word: string): boolean {
  return getWordEntry(word) !== undefined || findInflectedSenses(word).length > 0 || listNameMeanings(word).length > 0;
}

function segmentTokens(tokens: string[]): Segment[] {
  const words = tokens.flatMap(token => splitCompound(token, isKnownWord).map(part => lookUpWord(part, token)));
  const wordTexts = words.map(word => word.text);
  const segments: Segment[] = [];
  let nextIndex = 0;

  for (const [index, word] of words.entries()) {
    if (index === nextIndex) {
      const phrase = findPhraseEntry(wordTexts, index);
      const { kind, senses, negator } = phrase ?? word;
      nextIndex += phrase?.words.length ?? 1;
      segments.push({ words: words.slice(index, nextIndex), kind, senses, negator });
    }
  }
  return segments;
}

/** Splits each clause of a document or a query into words and phrases, and looks each one up in the vocabulary. */
export function segmentClauses(text: string): Segment[][] {
  return tokenizeClauses(text).map(segmentTokens);
}
