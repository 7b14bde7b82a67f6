import { collapseRepeats, combineClasses, indexClassesByLetter, VOWEL_MARKER } from './letterClasses.ts';
import { listPronunciations, respellSoftC } from './pronunciations.ts';

const classesByLetter = indexClassesByLetter([
  ['ب b p', ['b']],
  ['ف f ph v', ['f']],
  ['ت ط ث t', ['t']],
  ['th', ['t', 'd', 'th']],
  ['د ذ ض ظ d dh', ['d']],
  ['س ص ز s', ['s']],
  ['z', ['s', 'd']],
  ['ش تش sh sch tch tsh', ['c']],
  ['ch', ['c', 'k']],
  ['ك ق خ c k q kh', ['k']],
  ['ج غ j dj gh', ['g']],
  ['g', ['g', 'k']],
  ['x', ['ks']],
  ['ح ه h', ['h']],
  ['وا وي wa we wi', ['', 'w']],
  ['ل l', ['l']],
  ['م m', ['m']],
  ['ن n', ['n']],
  ['ر r', ['r']],
]);

const LETTER_PATTERN = /[st]ch|tsh|dj|[cdgkpst]h|w[aei]|و[اي]|تش|./g;
const FINAL_VOWEL_PATTERN = /[اويعحه]$|[aeiouwy]h?$/;

function getInitialMarker(word: string): string {
  if (/^(?:[وw]|ou[aei])/.test(word)) {
    return 'w';
  }
  if (/^[يy]/.test(word)) {
    return 'y';
  }
  return /^[اعaeiou]/.test(word) ? VOWEL_MARKER : '';
}

function listKeysOfSpelling(spelling: string): string[] {
  const letters = spelling.replace(FINAL_VOWEL_PATTERN, '').match(LETTER_PATTERN) ?? [];
  const finalMarker = FINAL_VOWEL_PATTERN.test(spelling) ? VOWEL_MARKER : '';
  return combineClasses(letters.map(letter => classesByLetter.get(letter) ?? [''])).map(
    consonants => getInitialMarker(spelling) + collapseRepeats(consonants) + finalMarker,
  );
}

/**
 * Lists the keys that a normalized word shares with the words that sound like it in either script: its consonants, and
 * whether it starts or ends with a vowel. No verification follows, so the classes are narrower than a consonant key's.
 */
export function listSoundKeys(word: string, minConsonantCount: number): string[] {
  if (!/^[a-zا-ي]+$/.test(word)) {
    return [];
  }
  const keys = [respellSoftC(word), ...listPronunciations(word)].flatMap(listKeysOfSpelling);
  return [...new Set(keys)].filter(key => key.replaceAll(VOWEL_MARKER, '').length >= minConsonantCount);
}
