const MIN_PART_LENGTH = 4;
/** A shorter known part occurs inside unrelated words by chance. */
const MIN_SOLE_KNOWN_PART_LENGTH = 6;
/** A single digit can be an Arabizi letter, as in 7alla2. */
const NUMBERED_WORD_PATTERN = /^([a-z]+)(\d{2,})$/;
/** The German last parts that are shorter than MIN_PART_LENGTH: Walnussöl, Ingwertee, Vanilleeis. */
const SHORT_LAST_PART_PATTERN = /^(.{4,})(oe?l|tee|eis)$/;
/** A tower's name is seldom a known word: Eiffelturm. */
const TOWER_PATTERN = /^([a-z]{4,})(turm)$/;
/** Only of a pharmacy do these first parts mean "open now". A plumber's Notdienst works outside the opening hours. */
const DUTY_PHARMACY_PATTERN = /^(?:not|notfall|notdienst|nacht|bereitschafts)(?=apotheken?$)/;
/** Brandenburger and Regensburger name no burger. */
const DEMONYM_PATTERN = /ens?burger$/;

/**
 * Splits a German, Dutch or Swedish compound in two: Handyreparatur, Hochzeitstorte. A split into two known words is
 * preferred to a split with one. A final number is split off too: iphone15. Any other word is returned whole.
 */
export function splitCompound(word: string, isKnownWord: (part: string) => boolean): string[] {
  if (DUTY_PHARMACY_PATTERN.test(word)) {
    return ['offene', word.replace(DUTY_PHARMACY_PATTERN, '')];
  }
  const fixedSplit = NUMBERED_WORD_PATTERN.exec(word) ?? TOWER_PATTERN.exec(word);
  if (fixedSplit) {
    return fixedSplit.slice(1);
  }
  const shortSplit = SHORT_LAST_PART_PATTERN.exec(word)?.slice(1);
  if (!(shortSplit || /^[a-z]{8,}$/.test(word)) || isKnownWord(word)) {
    return [word];
  }
  if (shortSplit?.every(isKnownWord)) {
    return shortSplit;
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
  return partlyKnownSplit && !DEMONYM_PATTERN.test(word) ? partlyKnownSplit : [word];
}
