const MAX_KEY_COUNT = 16;

/**
 * The consonant classes that each letter or digraph can stand for, the usual one first. Vowels, h and the gutturals
 * are in no class, since spellings add and omit them freely.
 */
const CLASSES_BY_LETTERS: [string, string[]][] = [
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
];

const classesByLetter = new Map(
  CLASSES_BY_LETTERS.flatMap(([letters, classes]) => letters.split(' ').map(letter => [letter, classes])),
);

function listLetterClasses(word: string): string[][] {
  // Numbers and words of other scripts are their own keys; they would otherwise all share the empty key.
  if (!/[a-zا-ي]/.test(word)) {
    return [[word]];
  }
  return (word.match(/d?sch|dj|[cgpt]h|ck|تش|./g) ?? []).map(letter => classesByLetter.get(letter) ?? ['']);
}

function collapseRepeats(key: string): string {
  return key.replace(/(.)\1+/g, '$1');
}

/** The key under which a term is stored. It is the same for شاورما, shawarma and chawerma. */
export function getConsonantKey(word: string): string {
  return collapseRepeats(
    listLetterClasses(word)
      .map(classes => classes[0])
      .join(''),
  );
}

/** The keys under which a spelling of `word` in either script can be stored. */
export function listConsonantKeys(word: string): string[] {
  let keys = [''];
  for (const classes of listLetterClasses(word)) {
    const extendedKeys = classes.flatMap(consonantClass => keys.map(key => key + consonantClass));
    keys = extendedKeys.slice(0, MAX_KEY_COUNT);
  }

  // The feminine ending is silent in one spelling and a t in another: ملحمة, malhamet.
  if (word.endsWith('ه')) {
    keys.push(...keys.map(key => `${key}t`));
  } else if (/[ae]t$/.test(word)) {
    keys.push(...keys.map(key => key.slice(0, -1)));
  }
  return [...new Set(keys.map(collapseRepeats))];
}
