import { convertToWesternDigits } from '../../../../input/text.ts';

const PHONE_MARKER = '#';
/** Inside a text, separated digits are a number only after a prefix, so that "iPhone 13 128 256" is none. */
const PHONE_PATTERN = /(?<![\d,.:])(?:\+|\(?0)\d(?:[ ()./-]{0,3}\d){6,15}|^\d(?:[ -]?\d){6,14}$/g;
/** A number is identified by its last digits, which are the same with and without a country or area code. */
const PHONE_SUFFIX_LENGTHS = [9, 7];

/** Rewrites each phone number in `text` as one word of digits. */
export function joinPhoneDigits(text: string): string {
  return convertToWesternDigits(text).replace(PHONE_PATTERN, phone => phone.replace('(0)', '').replace(/\D/g, ''));
}

/** The terms of a word of digits that is long enough for a phone number, the most specific first. */
export function listPhoneSuffixTerms(word: string): string[] {
  const digits = /^0*(\d+)$/.exec(word)?.[1] ?? '';
  const lengths = PHONE_SUFFIX_LENGTHS.filter(length => length <= digits.length);
  return lengths.map(length => PHONE_MARKER + digits.slice(-length));
}

export function listPhoneTerms(text: string): string[] {
  return (joinPhoneDigits(text).match(/\d+/g) ?? []).flatMap(listPhoneSuffixTerms);
}
