import { collapseRepeats, combineClasses, indexClassesByLetter, VOWEL_MARKER } from './letterClasses.ts';

/** Vowels, h and the gutturals are in no class, since spellings add and omit them freely. */
const classesByLetter = indexClassesByLetter([
  ['ب b p', ['b']],
  ['ف f ph', ['f']],
  ['v', ['f', '']],
  ['ت ط t 6', ['t']],
  ['ث', ['t', 's']],
  ['th', ['t', 'd']],
  ['د d', ['d']],
  ['ض', ['d', 's']],
  ['ذ ظ', ['d', 's', 't']],
  ['س ص ش ز sch', ['s']],
  ['s', ['s', 't']],
  ['z', ['s', 'd']],
  ['ch', ['s', 'k', 'ts']],
  ['تش', ['ts', 's']],
  ['ك غ k q g ck dsch 5 8', ['k']],
  ['خ ج c 9', ['k', 's']],
  ['dj', ['k', 'dk']],
  ['ق j gh', ['k', '']],
  ['2', ['', 'k']],
  ['x', ['ks', 'k']],
  ['ل l', ['l']],
  ['م m', ['m']],
  ['ن n', ['n']],
  ['ر r', ['r']],
]);

function listLetterClasses(word: string): string[][] {
  // Numbers and words of other scripts are their own keys; they would otherwise all share the empty key.
  if (!/[a-zا-ي]/.test(word)) {
    return [[word]];
  }
  const letters = word.match(/d?sch|dj|[cgpt]h|ck|تش|./g) ?? [];
  // A first letter in no class is still marked, which divides the many words with few consonants among three keys.
  const initialMarker = /^[حهh7]/.test(word) ? 'h' : VOWEL_MARKER;
  return letters
    .map(letter => classesByLetter.get(letter) ?? [''])
    .map((classes, index) => (index === 0 ? classes.map(letterClass => letterClass || initialMarker) : classes));
}

/** The key under which a term is stored. It is the same for شاورما, shawarma and chawerma. */
export function getConsonantKey(word: string): string {
  return collapseRepeats(
    listLetterClasses(word)
      .map(classes => classes[0])
      .join(''),
  );
}

/** A first vowel before two consonants can be written in one spelling only: ابراهيم, Brahim. */
function addOptionalFirstVowel(word: string, letterClasses: string[][]): string[][] {
  if (/^ا[^لوي][^اوي]/.test(word)) {
    return [[VOWEL_MARKER, ''], ...letterClasses.slice(1)];
  }
  const startsWithTwoConsonants = /^(?![cdgkpst]h)[b-df-hj-np-tvxz]{2}/.test(word);
  return startsWithTwoConsonants ? [['', VOWEL_MARKER], ...letterClasses] : letterClasses;
}

/** The keys under which a spelling of `word` in either script can be stored. */
export function listConsonantKeys(word: string): string[] {
  const keys = combineClasses(addOptionalFirstVowel(word, listLetterClasses(word)));

  // The feminine ending is silent in one spelling and a t in another: ملحمة, malhamet.
  if (word.endsWith('ه')) {
    keys.push(...keys.map(key => `${key}t`));
  } else if (/[ae]t$/.test(word)) {
    keys.push(...keys.map(key => key.slice(0, -1)));
  }
  return [...new Set(keys.map(collapseRepeats))];
}
