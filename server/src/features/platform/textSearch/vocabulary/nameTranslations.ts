import { listWordForms, stemWord } from '../analyzer/stemming.ts';
import { tokenizeText } from '../analyzer/tokenization.ts';
import { nameModifiers } from './data/nameModifiers.ts';
import { nameNouns } from './data/nameNouns.ts';

const meaningsByWord = new Map<string, string[]>();
for (const line of (nameNouns + nameModifiers).split('\n')) {
  const [, latinWords = ''] = line.split('|');
  const [meaning = ''] = tokenizeText(latinWords);
  for (const word of tokenizeText(line)) {
    meaningsByWord.set(word, [...(meaningsByWord.get(word) ?? []), meaning]);
  }
}

/** Lists what a normalized word means in a store's name, in English: القصر, Palast and Palais are all palace. */
export function listNameMeanings(word: string): string[] {
  const forms = listWordForms(word).flatMap(form => [form, form.replace(/(?<=...)[sه]$/, ''), stemWord(form)]);
  return forms.map(form => meaningsByWord.get(form)).find(meanings => meanings !== undefined) ?? [];
}
