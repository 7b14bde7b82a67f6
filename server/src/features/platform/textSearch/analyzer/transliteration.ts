import { listSpellings } from './latinSpellings.ts';
import { isArabicWord } from './normalization.ts';
import { respellSoftC } from './pronunciations.ts';

const MAX_COST = 2;
const PREFIX_LENGTH = 3;

/** The lowest cost of reaching each offset of the Latin word. */
type CostsByOffset = Map<number, number>;

const START_COSTS: CostsByOffset = new Map([[0, 0]]);

function recordCost(costs: CostsByOffset, offset: number, cost: number): void {
  if (cost <= MAX_COST && cost < (costs.get(offset) ?? Infinity)) {
    costs.set(offset, cost);
  }
}

const VOWELS = 'aeiou';

/** Arabic script omits short vowels. After the first syllable, i, o and u are more often long: Amira is not عمرة. */
function skipShortVowel(costs: CostsByOffset, latinWord: string): CostsByOffset {
  let nextCosts = costs;
  for (const [offset, cost] of costs) {
    const letter = latinWord[offset];
    if (letter !== undefined && VOWELS.includes(letter)) {
      const isUsuallyShort = letter === 'a' || letter === 'e' || offset <= latinWord.search(/[aeiou]/);
      nextCosts = nextCosts === costs ? new Map(costs) : nextCosts;
      recordCost(nextCosts, offset + (latinWord.startsWith('ou', offset) ? 2 : 1), isUsuallyShort ? cost : cost + 1);
    }
  }
  return nextCosts;
}

/** Extends an alignment by the letter at `index` of `arabicWord`. */
function alignLetter(startCosts: CostsByOffset, arabicWord: string, index: number, latinWord: string): CostsByOffset {
  const costs: CostsByOffset = new Map();
  const spellings = listSpellings(arabicWord, index);
  for (const [offset, startCost] of index === 0 ? startCosts : skipShortVowel(startCosts, latinWord)) {
    for (const { letters, cost } of spellings) {
      if (latinWord.startsWith(letters, offset)) {
        recordCost(costs, offset + letters.length, startCost + cost);
        // Arabic script writes a doubled consonant once.
        if (latinWord.startsWith(letters, offset + letters.length)) {
          recordCost(costs, offset + 2 * letters.length, startCost + cost);
        }
      }
    }
  }
  return costs;
}

/** `failedPrefixes` collects the starts of Arabic words that cannot spell `latinWord`. Many candidates share one. */
function alignLetters(arabicWord: string, latinWord: string, failedPrefixes = new Set<string>()): number {
  const prefix = arabicWord.slice(0, PREFIX_LENGTH);
  if (failedPrefixes.has(prefix)) {
    return Infinity;
  }
  let costs = START_COSTS;
  for (let index = 0; index < arabicWord.length; index += 1) {
    costs = alignLetter(costs, arabicWord, index, latinWord);
    if (costs.size === 0) {
      // A letter's spellings also depend on the next letter.
      if (index + 1 < PREFIX_LENGTH) {
        failedPrefixes.add(prefix);
      }
      return Infinity;
    }
  }

  // French spelling adds a silent e: Yasmine.
  const silentEndingCost = latinWord.endsWith('e') ? costs.get(latinWord.length - 1) : undefined;
  const cost = Math.min(costs.get(latinWord.length) ?? Infinity, silentEndingCost ?? Infinity);
  // At least one letter must have its usual spelling.
  return cost < arabicWord.length ? cost : Infinity;
}

function respellLatinLetters(word: string): string {
  return respellSoftC(word).replace(/(?<=.)x/g, 'ks');
}

function foldLatinSpelling(word: string): string {
  return word
    .replace(/s?ch/g, 'sh')
    .replace(/dj/g, 'j')
    .replace(/q/g, 'k')
    .replace(/ou?/g, 'u')
    .replace(/ee|y/g, 'i')
    .replace(/(?<=[ae])h$|(?<=n)e$/, '')
    .replace(/e/g, 'a')
    .replace(/([a-z])\1+/g, '$1');
}

/**
 * Creates the function that verifies letter by letter whether a candidate spells the same Arabic word as `word`, at
 * least one of them in Latin script. Its cost counts the unusual spellings, and is Infinity for different words.
 */
export function createSpellingVerifier(word: string): (candidate: string) => number {
  if (isArabicWord(word)) {
    return candidate => (isArabicWord(candidate) ? Infinity : alignLetters(word, respellLatinLetters(candidate)));
  }

  const respelledWord = respellLatinLetters(word);
  const foldedWord = foldLatinSpelling(word);
  const failedPrefixes = new Set<string>();
  return candidate => {
    if (isArabicWord(candidate)) {
      return alignLetters(candidate, respelledWord, failedPrefixes);
    }
    return foldLatinSpelling(candidate) === foldedWord ? 0 : Infinity;
  };
}
