import { tokenizeText } from '../analyzer/tokenization.ts';
import { fillerWords, particles } from './data/fillerWords.ts';
import { absenceSuffixes, negationFillerWords, negators } from './data/negations.ts';
import type { Group } from './groups.ts';
import { groupsBySection } from './sections.ts';

/** One meaning of a word or phrase. */
export interface Sense {
  group: Group;
  isCategoryBound: boolean;
}

export interface Entry {
  words: string[];
  kind: 'vocabulary' | 'filler' | 'particle';
  senses: Sense[];
  negator?: keyof typeof negators;
}

/** German is typed with ä, a or ae, and normalization covers only the first two. */
function listUmlautSpellings(text: string): string[] {
  return [...new Set([text, text.replaceAll('ä', 'ae').replaceAll('ö', 'oe').replaceAll('ü', 'ue')])];
}

function splitLists(...sources: string[]): string[] {
  return sources.flatMap(source => source.split(',')).flatMap(listUmlautSpellings);
}

/** Lists each distinct word and phrase of the data files. One that is also in a group is not filler. */
export function listEntries(): Entry[] {
  const entriesByText = new Map<string, Entry>();

  function addEntry(text: string, kind: Entry['kind'], senses: Sense[], negator?: Entry['negator']): void {
    const words = tokenizeText(text);
    const entry = entriesByText.get(words.join(' ')) ?? { words, kind, senses: [], negator };
    entry.senses.push(...senses);
    entriesByText.set(words.join(' '), entry);
  }

  for (const group of Object.values(groupsBySection).flat()) {
    for (const { text, isCategoryBound } of group.phrases) {
      listUmlautSpellings(text).forEach(spelling => addEntry(spelling, 'vocabulary', [{ group, isCategoryBound }]));
    }
  }
  splitLists(negators.exclusion).forEach(text => addEntry(text, 'filler', [], 'exclusion'));
  splitLists(negators.denial).forEach(text => addEntry(text, 'filler', [], 'denial'));
  splitLists(particles, absenceSuffixes).forEach(text => addEntry(text, 'particle', []));
  splitLists(...Object.values(fillerWords), negationFillerWords).forEach(text => addEntry(text, 'filler', []));

  return [...entriesByText.values()];
}
