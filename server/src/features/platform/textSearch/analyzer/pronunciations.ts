type Respelling = [pattern: RegExp, sound: string];

const ENGLISH_RESPELLINGS: Respelling[] = [
  [/^wh/, 'w'],
  [/^k(?=n)|^w(?=r)|(?<=m)b$|(?<=s)t(?=le)|(?<=a)l(?=[fm]$)/g, ''],
  [/^x(?![aeiou])/, 'eks'],
  [/(?<=[aeiou])s(?=ion|ure)/, 'j'],
  [/ai|ay|eigh/g, 'ey'],
  [/igh|ig(?=ns?$)|uy|(?<=^[^aeiou]+)(?:y|ie)(?=s?$)|i(?=[ln]d$)/g, 'ay'],
  [/(?<=^[^aeiou]+)i(?=[ao])/, 'ay'],
  [/[ao]ugh|oa|a[uw]|al(?=[kl])/g, 'o'],
  [/tur(?=[aey])/g, 'tsher'],
  [/(?<=.)(?:ss|[st])i(?:ou|[aeo](?=[ln]))|(?<=.)sea(?=n$)/g, 'she'],
  [/ou|ow(?=.)/g, 'aw'],
  [/dge/g, 'j'],
  [/que$/, 'k'],
  [/qu/g, 'kw'],
  [/t?ch/g, 'tsh'],
  [/ea/g, 'ee'],
  [/gu(?=[ei])/g, 'g'],
  [/e[uw]|(?<=n)ue|(?<=^|[bcfhmpv])u(?=[^aeiou][aeiou])/g, 'yu'],
  [/u[ei]/g, 'oo'],
  // A silent e lengthens the vowel before it: time, cake.
  [/(?<![aeiou])[iy](?=[^aeiouy]e[drs]?$)/, 'ay'],
  [/(?<![aeiou])a(?=[^aeiouy]e[drs]?$)/, 'ey'],
  [/(?<=[^aeiou])([lr])e(?=s?$)/, 'e$1'],
  [/(?<=[aeiouy][^aeiou]+)e(?=s?$)/, ''],
];

const FRENCH_RESPELLINGS: Respelling[] = [
  [/e[rtz]$/, 'eh'],
  [/(?<=.{3})(?:es|[dt]s?|[sx]|(?<=n)c|(?<=au)lt)$/, ''],
  [/e?au|o?eu/g, 'o'],
  [/oi/g, 'wa'],
  [/[ae]i/g, 'i'],
  [/qu/g, 'k'],
  [/ge(?=[ao])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/gn(?=[aeiou])/g, 'ny'],
  [/(?<=.)ill/g, 'iy'],
  [/tion/g, 'syon'],
  [/[ae](?=[mn][^aeioumn])/g, 'o'],
];

const ITALIAN_RESPELLINGS: Respelling[] = [
  [/c?ch/g, 'k'],
  [/c?ci(?=[aou])|c?c(?=[ei])/g, 'tsh'],
  [/g?gi(?=[aou])/g, 'j'],
  [/gn(?=[aeiou])/g, 'ny'],
  [/zz/g, 'tz'],
];

function applyRespellings(word: string, respellings: Respelling[]): string {
  return respellings.reduce((result, [pattern, sound]) => result.replace(pattern, sound), word);
}

export function respellSoftC(word: string): string {
  return word.replace(/c(?=[eiy])/g, 's');
}

/**
 * Respells a normalized word as it sounds in English, French and Italian, since Arabic script writes a foreign name
 * by its sound: White is وايت. The word's own spelling is not listed.
 */
export function listPronunciations(word: string): string[] {
  const pronunciations = [
    applyRespellings(respellSoftC(word), ENGLISH_RESPELLINGS),
    applyRespellings(respellSoftC(word), FRENCH_RESPELLINGS),
    applyRespellings(word, ITALIAN_RESPELLINGS),
  ];
  return [...new Set(pronunciations)].filter(pronunciation => pronunciation !== word);
}
