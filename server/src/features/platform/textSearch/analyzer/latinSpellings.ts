interface Spelling {
  letters: string;
  cost: number;
}

/** Parses `usual / rare / very rare` spellings, which cost 0, 1 and 2. `-` stands for a letter that is not written. */
function parseSpellings(text: string): Spelling[] {
  return text
    .split(' / ')
    .flatMap((spellings, cost) => spellings.split(' ').map(letters => ({ letters: letters.replace('-', ''), cost })));
}

function parseTable(table: Record<string, string>): Map<string, Spelling[]> {
  return new Map(Object.entries(table).map(([letter, text]) => [letter, parseSpellings(text)]));
}

/** Each Arabic letter by English, French, German and Arabizi convention. */
const spellingsByLetter = parseTable({
  ا: 'a aa 2 a2 / e o u ah ai au / -',
  ب: 'b p',
  ت: 't / th',
  ث: 'th t / s',
  ج: 'j g dj dsch / dg ch sch tch',
  ح: 'h 7 / ch',
  خ: 'kh ch 5 / k h x 7',
  د: 'd / dh',
  ذ: 'dh th z d',
  ر: 'r / rh',
  ز: 'z / s',
  س: 's / z',
  ش: 'sh ch sch / ti',
  ص: 's 9',
  ض: 'd dh / z th',
  ط: 't 6 / th',
  ظ: 'z dh th / d',
  ع: '3 a aa e i o u ou',
  غ: 'gh g 8 / 3',
  ف: 'f ph v',
  ق: 'q k c g ck 2 8 9 / gh -',
  ك: 'k c ck / q g ch',
  ل: 'l',
  م: 'm',
  ن: 'n',
  ه: 'h',
  و: 'w u o ou oo ow uw wu woo wou / v au eau ew',
  ي: 'y / i e j',
});

/** Further spellings of the letter that a pattern matches. The patterns are sticky, to test one position of a word. */
const CONTEXT_SPELLINGS: [RegExp, Spelling[]][] = [
  [/^ا/y, parseSpellings('e i o u ou / -')],
  // Before a long vowel, the letter only carries it: Iman, Adel, and English words such as Time.
  [/^ا[وي]|ع[اوي]/y, parseSpellings('-')],
  [/ا[وي]/y, parseSpellings('a / -')],
  [/(?<=.)ع./y, parseSpellings('a / -')],
  [/(?<=.)ي/y, parseSpellings('i ee ea ie iy ij / igh')],
  [/تش/y, parseSpellings('-')],
  [/ع$/y, parseSpellings('-')],
  [/ا$/y, parseSpellings('ah e')],
  // Normalization has folded ة into ه and ى into ي.
  [/ه$/y, parseSpellings('a e at et / i t')],
  [/ي$/y, parseSpellings('a e / ah')],
];

function collectSpellings(arabicWord: string, index: number): Spelling[] {
  let spellings = spellingsByLetter.get(arabicWord.charAt(index)) ?? [];
  for (const [pattern, contextSpellings] of CONTEXT_SPELLINGS) {
    pattern.lastIndex = index;
    if (pattern.test(arabicWord)) {
      spellings = spellings.concat(contextSpellings);
    }
  }
  return spellings;
}

/** A letter's spellings depend only on whether it is first and on the next letter, which bounds this cache. */
const spellingsByContext = new Map<string, Spelling[]>();

/** The spellings of the letter at `index` of `arabicWord`. */
export function listSpellings(arabicWord: string, index: number): Spelling[] {
  const context = (index === 0 ? '^' : '') + arabicWord.slice(index, index + 2);
  let spellings = spellingsByContext.get(context);
  if (spellings === undefined) {
    spellings = collectSpellings(arabicWord, index);
    spellingsByContext.set(context, spellings);
  }
  return spellings;
}
