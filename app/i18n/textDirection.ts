import { isolateLtr } from './bidi';

type Direction = 'rtl' | 'ltr';

const DIRECTION_MARKS: Record<Direction, string> = { rtl: '\u200F', ltr: '\u200E' };
const NO_BREAK_SPACE = '\u00A0';
const HAIR_SPACE = '\u200A';

const ARABIC_LETTER_PATTERN = /[\u0621-\u064A]/;
const LETTER_PATTERN = /[A-Za-zÀ-ÖØ-öø-ɏ\u0621-\u064A]/;
const ISOLATE_PATTERN = /[\u2066-\u2068][^\u2069]*\u2069/g;
const LINE_PATTERN = /.+/g;
const ISOLATE_CONTENT_PATTERN = /(?<=\u2068)[^\u2069]+/g;

const CAPITALIZED_WORDS_PATTERN = /[A-ZÀ-Þ]\S*(?: [A-ZÀ-Þ]\S*)*/g;
const LINK = String.raw`(?:https?://|\b(?:[A-Za-z\d-]{1,63}\.){1,3}[a-z]+/)[\w./?&=%#@+~-]*[\w/=]`;
const HANDLE = String.raw`\B[@#]\w(?:[\w.À-ɏ]*[\wÀ-ɏ])?`;
const DIGIT = '[0-9٠-٩۰-۹]';
/** The prefix tells a phone number from a range or a list of numbers, which reads from right to left. */
const PHONE_PREFIX = String.raw`(?:\(?[+0٠۰]|(?=\(?\d{3}\)?[ -]\d{3}[ -]\d{4})\(?)`;
const PHONE_SEPARATOR = String.raw`(?:[ \u00A0]| ?[-/] ?| ?\(|\) ?)`;
const PHONE = `(?<!${DIGIT}[.,:]?|[A-Za-z])${PHONE_PREFIX}(?:${PHONE_SEPARATOR}?${DIGIT}){7,}(?![.,:]?${DIGIT}|@)`;
const LTR_TOKEN_PATTERN = new RegExp([LINK, HANDLE, PHONE].join('|'), 'g');

/** The direction that the Unicode bidirectional algorithm gives `text`, or `undefined` if it has no letter. */
function findFirstLetterDirection(text: string): Direction | undefined {
  const letter = text.replace(ISOLATE_PATTERN, '').match(LETTER_PATTERN)?.[0];
  if (letter === undefined) {
    return undefined;
  }
  return ARABIC_LETTER_PATTERN.test(letter) ? 'rtl' : 'ltr';
}

/**
 * The direction of most words, or of the first one in a tie. A name such as "U-Bahn Rathaus Neukölln" counts as one
 * word, and links, handles and isolates as none.
 */
export function detectTextDirection(text: string): Direction {
  const wordDirections = text
    .replace(ISOLATE_PATTERN, ' ')
    .replace(LTR_TOKEN_PATTERN, ' ')
    .replace(CAPITALIZED_WORDS_PATTERN, 'Name')
    .split(/\s+/)
    .flatMap(word => findFirstLetterDirection(word) ?? []);
  const rtlCount = wordDirections.filter(direction => direction === 'rtl').length;
  const ltrCount = wordDirections.length - rtlCount;

  if (rtlCount === ltrCount) {
    return wordDirections[0] ?? 'ltr';
  }
  return rtlCount > ltrCount ? 'rtl' : 'ltr';
}

function addDirectionMark(text: string): string {
  const direction = detectTextDirection(text);
  const firstLetterDirection = findFirstLetterDirection(text) ?? direction;
  return firstLetterDirection === direction ? text : DIRECTION_MARKS[direction] + text;
}

function isolateToken(token: string): string {
  // A line break between the groups of a phone number would put them out of order.
  const unbreakableToken = token.replace(/ /g, NO_BREAK_SPACE);
  // The suffix stops the program into which a link is pasted from reading the closing isolate as a part of it.
  const suffix = /^[a-z]/i.test(token) ? HAIR_SPACE : '';
  return isolateLtr(unbreakableToken + suffix);
}

/**
 * Adds the invisible marks with which mixed-direction text reads in the order in which it was written. No mark goes
 * inside a phone number, handle or link, so a copied one still works.
 */
export function markTextDirection(text: string): string {
  if (!ARABIC_LETTER_PATTERN.test(text)) {
    return text;
  }
  // Each line, and the content of each first-strong isolate, takes its direction from its own first letter.
  return text
    .replace(ISOLATE_CONTENT_PATTERN, addDirectionMark)
    .replace(LINE_PATTERN, addDirectionMark)
    .replace(LTR_TOKEN_PATTERN, isolateToken);
}
