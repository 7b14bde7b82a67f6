import { isArabicWord } from '../../platform/textSearch/analyzer/normalization.ts';
import { listQueryForms } from '../../platform/textSearch/analyzer/stemming.ts';
import { tokenizeText } from '../../platform/textSearch/analyzer/tokenization.ts';
import { createSpellingVerifier } from '../../platform/textSearch/analyzer/transliteration.ts';

/** Words that say what kind of store it is, and not which one. */
const GENERIC_WORDS = new Set(
  tokenizeText(`
    مطعم مطاعم مطبخ مقهى كافيه كافتيريا مخبز مخابز فرن أفران حلويات بقالة سوبرماركت سوبر ميني ماركت سوق أسواق ملحمة
    جزارة صالون حلاق صيدلية عيادة مكتب مركز شركة محل محلات متجر مسجد جامع مصلى جمعية مدرسة مشاوي مشويات حلال إسلامي و
    restaurant restaurante ristorante restoran resto bistro imbiss snack snacks grill kitchen cuisine takeaway food foods
    cafe coffee bar lounge bakery bäckerei boulangerie patisserie konditorei sweets supermarket supermarkt supermarché
    market markt grocery épicerie butcher butchers metzgerei fleischerei boucherie salon barber barbershop friseur
    coiffeur pharmacy apotheke pharmacie shop store center centre zentrum mosque masjid moschee mosquée islamic halal
    gmbh ltd inc llc sarl the and of und et der die das le la les de du al el ul ad an ar as ash at az`),
);
const MAX_SPELLING_COST = 1;

interface NameWord {
  text: string;
  /** With and without the article. */
  forms: string[];
  spellingVerifiers: ((candidate: string) => number)[];
}

export interface ParsedName {
  /** Equal for names that differ only in spacing. */
  joinedText: string;
  words: NameWord[];
  /** The name in each script that it is written in. A number belongs to both. */
  versions: NameWord[][];
}

export function parseName(name: string): ParsedName {
  const tokens = tokenizeText(name);
  const words = tokens
    .map(text => ({ text, forms: listQueryForms(text) }))
    .filter(({ text, forms }) => ![...forms, text.replace(/^و/, '')].some(form => GENERIC_WORDS.has(form)))
    .map(word => ({ ...word, spellingVerifiers: word.forms.map(createSpellingVerifier) }));

  const numbers = words.filter(word => /^\d+$/.test(word.text));
  const versions = [true, false]
    .map(isArabic => words.filter(word => isArabicWord(word.text) === isArabic && !numbers.includes(word)))
    .filter(version => version.length > 0)
    .map(version => [...version, ...numbers]);
  return { joinedText: words.map(word => word.text).join('') || tokens.join('') || name, words, versions };
}

function isSameWord(first: NameWord, second: NameWord): boolean {
  return second.forms.some(
    form => first.forms.includes(form) || first.spellingVerifiers.some(getCost => getCost(form) <= MAX_SPELLING_COST),
  );
}

function containsName(outerName: ParsedName, innerName: ParsedName): boolean {
  return innerName.versions.some(version =>
    version.every(word => outerName.words.some(outerWord => isSameWord(word, outerWord))),
  );
}

/** Whether one name equals the other or has all of its words, in either script. */
export function isSameName(first: ParsedName, second: ParsedName): boolean {
  return first.joinedText === second.joinedText || containsName(first, second) || containsName(second, first);
}
