/** Singular and plural templates in the grammarians' notation, where ف, ع and ل stand for any letters. */
const TEMPLATE_PAIRS: [singular: string, plural: string][] = [
  ['فعلل', 'فعالل'],
  ['فعلله', 'فعالل'],
  ['فعلال', 'فعاليل'],
  ['فعلول', 'فعاليل'],
  ['فعلوله', 'فعاليل'],
  ['فعليل', 'فعاليل'],
  ['فاعل', 'فواعل'],
  ['فاعول', 'فواعيل'],
  ['فاعوله', 'فواعيل'],
  ['فعيله', 'فعايل'],
  ['فعال', 'افعله'],
  ['فعل', 'افعال'],
  ['فعل', 'فعول'],
  ['فعله', 'فعل'],
];

const ROOT_LETTER_PATTERN = /[فعل]/g;

function createConversion(sourceTemplate: string, targetTemplate: string): [RegExp, string] {
  let groupNumber = 0;
  return [
    new RegExp(`^${sourceTemplate.replace(ROOT_LETTER_PATTERN, '([ب-ي])')}$`),
    targetTemplate.replace(ROOT_LETTER_PATTERN, () => `$${++groupNumber}`),
  ];
}

const conversions = TEMPLATE_PAIRS.flatMap(([singular, plural]) => [
  createConversion(singular, plural),
  createConversion(plural, singular),
]);

/** Guesses the broken plurals of a singular and the singulars of a broken plural, for words outside the vocabulary. */
export function listNumberVariants(word: string): string[] {
  return conversions
    .filter(([pattern]) => pattern.test(word))
    .map(([pattern, target]) => word.replace(pattern, target));
}
