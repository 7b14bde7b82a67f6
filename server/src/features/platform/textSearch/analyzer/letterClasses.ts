const MAX_KEY_COUNT = 16;
export const VOWEL_MARKER = 'a';

/** Space-separated letters and digraphs, with the classes that each can stand for, the usual one first. */
type LetterClassTable = [letters: string, classes: string[]][];

export function indexClassesByLetter(table: LetterClassTable): Map<string, string[]> {
  return new Map(table.flatMap(([letters, classes]) => letters.split(' ').map(letter => [letter, classes])));
}

export function collapseRepeats(key: string): string {
  return key.replace(/(.)\1+/g, '$1');
}

/** Lists the keys that take one class for each letter. The key of the usual classes is first. */
export function combineClasses(letterClasses: string[][]): string[] {
  let keys = [''];
  for (const classes of letterClasses) {
    const extendedKeys: string[] = [];
    for (const letterClass of classes) {
      extendedKeys.push(...keys.slice(0, MAX_KEY_COUNT - extendedKeys.length).map(key => key + letterClass));
    }
    keys = extendedKeys;
  }
  return keys;
}
