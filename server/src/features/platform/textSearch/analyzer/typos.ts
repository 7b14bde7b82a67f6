import { isArabicWord } from './normalization.ts';

const MIN_WORD_LENGTH = 4;
const MAX_WORD_LENGTH = 20;
/** Below this length, an arbitrary substitution too often gives another real word: سوشي and سوري. */
const MIN_FREE_SUBSTITUTION_LENGTH = 6;

const ARABIC_LETTERS = [...'ابتثجحخدذرزسشصضطظعغفقكلمنهوي'];
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** The Arabic, QWERTY, QWERTZ and AZERTY rows, in normalized letters. */
const KEYBOARD_ROWS = [
  'ضصثقفغعهخحجد',
  'شسيبلاتنمكط',
  'ذدزروهيظط',
  'ريهوزظ',
  'qwertyuiop',
  'asdfghjkl',
  'zxcvbnm',
  'tzu',
  'aze',
];
/** Letters that sound or look alike. */
const SIMILAR_LETTERS = [
  'ضظدذز',
  'ثسص',
  'سش',
  'تطث',
  'ته',
  'قكغج',
  'قاع',
  'اهي',
  'حهخ',
  'بتني',
  'aeiouy',
  'ckq',
  'csz',
  'bp',
  'dt',
  'fvw',
  'gj',
];

function listConfusableLetters(letter: string): string[] {
  const adjacentKeys = KEYBOARD_ROWS.filter(row => row.includes(letter)).map(row => {
    const index = row.indexOf(letter);
    return row.charAt(index - 1) + row.charAt(index + 1);
  });
  return [...[...adjacentKeys, ...SIMILAR_LETTERS.filter(letters => letters.includes(letter))].join('')];
}

/** Lists the words that are one deletion, transposition, substitution or insertion away from a normalized word. */
export function listTypoCorrections(word: string): string[] {
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH || !/^[a-zا-ي]+$/.test(word)) {
    return [];
  }

  const alphabet = isArabicWord(word) ? ARABIC_LETTERS : LATIN_LETTERS;
  const corrections = [...word].flatMap((letter, index) => {
    const start = word.slice(0, index);
    const end = word.slice(index + 1);
    const substitutes = word.length < MIN_FREE_SUBSTITUTION_LENGTH ? listConfusableLetters(letter) : alphabet;
    return [
      start + end,
      start + end.charAt(0) + letter + end.slice(1),
      ...substitutes.map(substitute => start + substitute + end),
      ...alphabet.map(insertion => start + insertion + letter + end),
    ];
  });
  corrections.push(...alphabet.map(insertion => word + insertion));
  return [...new Set(corrections)].filter(correction => correction !== word && correction.length >= MIN_WORD_LENGTH);
}
