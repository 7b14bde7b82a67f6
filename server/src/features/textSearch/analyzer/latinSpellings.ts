export interface Spelling {
  letters: string;
  cost: number;
}

/** Parses `usual / rare` spellings. A rare spelling costs 1, and `-` stands for a letter that is not written. */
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
  ا: 'a aa 2 a2 / e o ah ai',
  ب: 'b p',
  ت: 't / th',
  ث: 'th t / s',
  ج: 'j g dj dsch / dg ch sch tch c',
  ح: 'h 7 / ch',
  خ: 'kh ch 5 / k h x 7',
  د: 'd / dh',
  ذ: 'dh th z d',
  ر: 'r / rh',
  ز: 'z / s',
  س: 's / c z',
  ش: 'sh ch sch / s ti',
  ص: 's 9 / c',
  ض: 'd dh / z th',
  ط: 't 6 / th',
  ظ: 'z dh d th',
  ع: '3 a aa e i o u ou / -',
  غ: 'gh g 8 / 3',
  ف: 'f ph v',
  ق: 'q k c g ck 2 8 9 / gh -',
  ك: 'k c ck / q g ch',
  ل: 'l',
  م: 'm',
  ن: 'n',
  ه: 'h',
  و: 'w u o ou oo ow uw / v eau',
  ي: 'y i ee ie iy ij ea / e j',
});

const initialSpellingsByLetter = parseTable({ ا: 'e i o u ou' });

// Normalization has folded ة into ه and ى into ي.
const finalSpellingsByLetter = parseTable({ ا: 'ah e', ه: 'a e at et / i', ي: 'a e / ah', ع: '-' });

/** The spellings of the letter at `index` of `arabicWord`. */
export function listSpellings(arabicWord: string, index: number): Spelling[] {
  const letter = arabicWord.charAt(index);
  const spellings = spellingsByLetter.get(letter) ?? [];
  if (index === 0) {
    // Before a long vowel, an initial alef or ain only carries it: Iman, Adel.
    const carrierSpellings = /^[اع][اوي]/.test(arabicWord) ? parseSpellings('-') : [];
    return [...spellings, ...(initialSpellingsByLetter.get(letter) ?? []), ...carrierSpellings];
  }
  return index === arabicWord.length - 1 ? [...spellings, ...(finalSpellingsByLetter.get(letter) ?? [])] : spellings;
}
