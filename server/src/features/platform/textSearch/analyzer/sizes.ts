import type { SizeUnit } from '../../../../database/tables.js';
import { convertToWesternDigits } from '../../../../input/text.ts';
import { normalizeText } from './normalization.ts';
import {
  CAPACITY_WORDS,
  LIQUID_WORDS,
  PIECE_WORDS,
  quantitiesByWord,
  type UnitDefinition,
  unitsByWord,
  UNKNOWN_QUANTITY_WORDS,
} from './sizeWords.ts';

export interface Size {
  amount: number;
  unit: SizeUnit;
}

interface WrittenSize extends Size {
  /** 6 for `6×330 ml`, whose `amount` is the total of 1.98. */
  packCount: number;
}

/** A larger amount is a typing error, a capacity, or a price in lira (`500 ل`). */
const MAX_AMOUNTS: Record<SizeUnit, number> = { kg: 50, l: 30 };

const QUANTITY_WORDS = [...quantitiesByWord.keys()].join('|');

/** Rewrites the spellings that have no numeral, or more than one. */
const SPELLING_REWRITES: [RegExp, string][] = [
  [/[×*]/g, 'x'],
  [/(?<=\d)[,،٫٬](?=\d)/g, '.'],
  [/كيلو [غج]رام/g, 'كيلو'],
  [/(?<!\p{L})(كيلو|لتر)ين(?!\p{L})/gu, '2 $1'],
  [new RegExp(String.raw`(?<!\p{L}|(?:\d|${QUANTITY_WORDS}) ?)(?=(?:كيلو|لتر) و ?(?:نص|ربع))`, 'gu'), '1 '],
  [/\b(half|demi)(?: a |-)/g, '$1 '],
];

const SIZE_PATTERN = new RegExp(
  [
    // Not the end of a number, a range, a ratio or a product.
    String.raw`(?<![\d.]|\d ?(?:[x/\p{Pd}]|to|الى) ?)`,
    String.raw`(?:(?<leadingCount>\d+) ?x ?)?`,
    String.raw`(?<quantity>(?:\d )?[13]/[248]|\d+(?:\.\d+)?|(?<!\p{L})(?:${QUANTITY_WORDS})(?= |كيلو|لتر)) ?`,
    String.raw`(?<unitWord>${[...unitsByWord.keys()].join('|')})(?=x ?\d|[^\p{L}\d']|$)`,
    String.raw`(?: و ?(?<addedFraction>نصف|نص|ربع)(?!\p{L}))?`,
    String.raw`(?: ?x ?(?<trailingCount>\d+))?`,
  ].join(''),
  'gu',
);
/** `سكر كيلو` is one kilogram. `لتر` counts only at the end, because it also spells "litter". */
const BARE_UNIT_PATTERN = /(?<!\p{L})(?:(?:بال|لل|ال)?(?<kilogram>كيلو)(?!\p{L}| متر| وا[طت])|لتر$)/u;
/** A bonus (`2+1`), or a count that stands apart from the size (`6er`, `x6`, `عدد 6`). */
const UNCERTAIN_NOTATION_PATTERN = /\+|\der\b|(?<![a-z]|\d ?)x ?\d|\d ?x(?![a-z]| ?\d)|(?:عدد|pack of|pack de) ?\d/;
const NETWORK_OR_NUTRIENT_PATTERN = /(?<![\d.,])[2-5]G\b|\d ?(?:g|غ|غم|غرام|جرام) (?:[Pp]rotein|بروتين)/;

/** Unlike `normalizeText`, it keeps the punctuation of numbers. */
function normalizeNotation(text: string): string {
  const bareText = convertToWesternDigits(text.replaceAll(/[¼½¾]/g, ' $&').normalize('NFKD').toLowerCase())
    .replaceAll(/[\p{M}\p{Cf}ـ]/gu, '')
    .replaceAll('ة', 'ه')
    .replaceAll('⁄', '/')
    .replaceAll(/\s+/g, ' ')
    .trim();
  const rewrittenText = SPELLING_REWRITES.reduce((result, rewrite) => result.replace(...rewrite), bareText);
  return rewrittenText.includes('ملم') && hasAnyWord(normalizeText(text), LIQUID_WORDS)
    ? rewrittenText.replaceAll(/(?<=\d ?)ملم/g, 'مل')
    : rewrittenText;
}

function hasAnyWord(normalizedText: string, words: Set<string>): boolean {
  return normalizedText.split(' ').some(word => words.has(word.replace(/^\d+/, '')));
}

function hasPieceCount(normalizedText: string): boolean {
  const counts = [...normalizedText.matchAll(/(\d+) ?(\p{L}+)/gu)];
  return counts.some(([, count, word = '']) => Number(count) > 1 && PIECE_WORDS.has(word));
}

function parseQuantity(quantity: string, { factor }: UnitDefinition): number {
  const fraction = /^(?:(\d) )?(\d)\/(\d)$/.exec(quantity);
  if (fraction) {
    return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  }
  // `1.250 kg` has a decimal separator, and `1.250 g` a thousands separator.
  const numeral = factor < 1 ? quantity.replace(/\.(?=\d{3}$)/, '') : quantity;
  return quantitiesByWord.get(quantity) ?? Number(numeral);
}

function parseSizeMatch(groups: Partial<Record<string, string>> = {}): WrittenSize | null {
  const { leadingCount = 1, trailingCount = 1, quantity = '', unitWord = '', addedFraction = '' } = groups;
  const definition = unitsByWord.get(unitWord);
  if (!definition) {
    return null;
  }
  const packCount = Number(leadingCount) * Number(trailingCount);
  const unitCount = parseQuantity(quantity, definition) + (quantitiesByWord.get(addedFraction) ?? 0);
  const amount = Number((packCount * unitCount * definition.factor).toFixed(6));
  return amount > 0 && amount <= MAX_AMOUNTS[definition.unit] ? { amount, unit: definition.unit, packCount } : null;
}

/** Returns every weight and volume in a title or a query, in kg or l, and the lower-case text without them. */
export function extractSizes(text: string): { sizes: WrittenSize[]; remainingText: string } {
  const normalizedText = normalizeNotation(text);
  const sizes = [];
  let remainingText = normalizedText;
  for (const match of normalizedText.matchAll(SIZE_PATTERN)) {
    const size = parseSizeMatch(match.groups);
    if (size) {
      sizes.push(size);
      remainingText = remainingText.replace(match[0], ' ');
    }
  }
  return { sizes, remainingText };
}

function addImpliedQuantity(title: string): string {
  const text = normalizeNotation(title);
  const hasQuantity = /\d/.test(text) || text.search(SIZE_PATTERN) >= 0;
  return hasQuantity ? text : text.replace(BARE_UNIT_PATTERN, (unitWord, kilogram = unitWord) => `1 ${kilogram}`);
}

/** Returns the quantity that an item's price is for, or `null` unless `title` states it with certainty. */
export function parseCertainSize(title: string): Size | null {
  const { sizes, remainingText } = extractSizes(addImpliedQuantity(title));
  const [size] = sizes;
  if (!size) {
    return null;
  }
  const otherWords = normalizeText(remainingText);
  const isUncertain =
    sizes.some(({ amount, unit }) => amount !== size.amount || unit !== size.unit) ||
    hasAnyWord(otherWords, CAPACITY_WORDS) ||
    (size.packCount === 1 && (hasAnyWord(otherWords, UNKNOWN_QUANTITY_WORDS) || hasPieceCount(otherWords))) ||
    UNCERTAIN_NOTATION_PATTERN.test(remainingText) ||
    NETWORK_OR_NUTRIENT_PATTERN.test(title);
  return isUncertain ? null : { amount: size.amount, unit: size.unit };
}
