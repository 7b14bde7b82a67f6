import { combineClasses } from './letterClasses.ts';

/** The English name of each Latin letter, in normalized Arabic script. */
const NAMES_BY_LETTER = {
  a: 'ايه اي',
  b: 'بي',
  c: 'سي',
  d: 'دي',
  e: 'اي',
  f: 'اف',
  g: 'جي',
  h: 'اتش',
  i: 'اي',
  j: 'جي جيه',
  k: 'كي كيه',
  l: 'ال',
  m: 'ام',
  n: 'ان',
  o: 'او',
  p: 'بي',
  q: 'كيو',
  r: 'ار',
  s: 'اس',
  t: 'تي',
  u: 'يو',
  v: 'في',
  w: 'دبليو',
  x: 'اكس',
  y: 'واي',
  z: 'زد زي',
};

function listNamedLetters(word: string): string[] {
  return Object.entries(NAMES_BY_LETTER)
    .filter(([, names]) => names.split(' ').includes(word))
    .map(([letter]) => letter);
}

/** Lists the Latin letters that consecutive `words` spell out: كي اف سي is kfc. */
export function listAcronyms(words: string[]): string[] {
  const letterRuns: string[][][] = [[]];
  for (const letters of words.map(listNamedLetters)) {
    if (letters.length > 0) {
      letterRuns.at(-1)?.push(letters);
    } else {
      letterRuns.push([]);
    }
  }
  return letterRuns.filter(run => run.length > 0).flatMap(combineClasses);
}
