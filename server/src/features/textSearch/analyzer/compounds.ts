const MIN_PART_LENGTH = 4;
/** A shorter known part occurs inside unrelated words by chance. */
const MIN_SOLE_KNOWN_PART_LENGTH = 6;

/**
 * Splits a German, Dutch or Swedish compound in two: Handyreparatur, Hochzeitstorte. A split into two known words is
 * preferred to a split with one. Any other word is returned whole.
 */
export function splitCompound(word: string, isKnownWord: (part: string) => boolean): string[] {
  if (!/^[a-z]{8,}$/.test(word) || isKnownWord(word)) {
    return [word];
  }

  let partlyKnownSplit: string[] | undefined;
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index += 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    const knownParts = parts.filter(isKnownWord);
    if (knownParts.length === parts.length) {
      return parts;
    }
    if (knownParts.some(part => part.length >= MIN_SOLE_KNOWN_PART_LENGTH)) {
      partlyKnownSplit ??= parts;
    }
  }
  return partlyKnownSplit ?? [word];
}
