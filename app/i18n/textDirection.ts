/** The first letter is Arabic: no Latin letter precedes it. */
const ARABIC_TEXT_PATTERN = /^[^A-Za-z]*[\u0621-\u064A]/;

/** Editors write in either script, whatever the language of the app. */
export function detectTextDirection(text: string): 'rtl' | 'ltr' {
  return ARABIC_TEXT_PATTERN.test(text) ? 'rtl' : 'ltr';
}
