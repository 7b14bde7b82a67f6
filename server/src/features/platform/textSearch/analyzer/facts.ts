import type { HalalStatus } from '../../../../database/tables.js';
import { SERVICE_SECTIONS } from '../vocabulary/groups.ts';
import { parseWordSet } from '../vocabulary/wordLists.ts';
import type { TextContext } from './concepts.ts';
import { hasFeminineForm, isFemaleQualifier } from './gender.ts';
import { toNegatedTerm } from './negation.ts';
import { hasConcept, isWordIn, type Segment } from './segmentation.ts';

export const HALAL_TERM = '+halal';
export const ALCOHOL_TERM = '+alcohol';
export const FEMALE_STAFF_TERM = '+female_staff';
export const ARABIC_SPOKEN_TERM = '+arabic_spoken';

export interface StoreFacts {
  halal?: HalalStatus | null;
  attributes?: string[];
}

const ARABIC_LANGUAGE_NAMES = parseWordSet('عربي, وعربي, العربية, والعربية, arabic, arabisch, arabe');

/** Statements that say the same as another one. */
const IMPLIED_TERMS = new Map([
  ['+walk_in', '!+booking'],
  ['!+booking', '+walk_in'],
  ['+nonsmoking', '!+smoking'],
  ['!+smoking', '+nonsmoking'],
  ['+decaf', '!+caffeine'],
  ['!+caffeine', '+decaf'],
  ['+pitted', '!+pits'],
  ['!+pits', '+pitted'],
  ['+boneless', '!+bones'],
  ['!+bones', '+boneless'],
  ['+vegetarian', '!+meat'],
  ['+hijabi', '+women'],
  ['+mechanic', '+repair'],
]);

export function listImpliedTerms(term: string): string[] {
  const impliedTerm = IMPLIED_TERMS.get(term);
  return impliedTerm ? [impliedTerm] : [];
}

/** The facts that a segment of `clause` states by its form or its context. */
export function listStatedFactTerms(segment: Segment, clause: Segment[], context: TextContext): string[] {
  const hasPrefix = (prefix: string): boolean => segment.words.some(word => word.text.startsWith(prefix));
  // At a bakery, "Arabic" describes the bread.
  const namesLanguage =
    SERVICE_SECTIONS.has(context.category) && !context.isStoreName && isWordIn(segment, ARABIC_LANGUAGE_NAMES);
  return [
    (hasFeminineForm(segment) || isFemaleQualifier(segment, clause)) && FEMALE_STAFF_TERM,
    namesLanguage && ARABIC_SPOKEN_TERM,
    context.category === 'beauty' && hasConcept(segment, '+hijab') && '+hijabi',
    hasPrefix('damen') && '+women',
    hasPrefix('herren') && '+men',
  ].filter(term => term !== false);
}

/** Adds the terms of a store's fields to those of its text. A field overrules a text that denies it. */
export function applyStoreFacts(textTerms: string[], { halal, attributes = [] }: StoreFacts): string[] {
  const factTerms = attributes.map(name => (name === 'no_alcohol' ? toNegatedTerm(ALCOHOL_TERM) : `+${name}`));
  if (halal) {
    factTerms.push(halal === 'no' ? toNegatedTerm(HALAL_TERM) : HALAL_TERM);
  }
  const overruledTerms = factTerms.map(toNegatedTerm);
  return [...new Set([...textTerms.filter(term => !overruledTerms.includes(term)), ...factTerms])];
}

/** A store that says it is not halal, or has no alcohol, does not get the opposite from another word or an item. */
export function removeDeniedTerms(terms: string[], ownTerms: string[]): string[] {
  const deniedTerms: string[] = [HALAL_TERM, ALCOHOL_TERM].filter(term => ownTerms.includes(toNegatedTerm(term)));
  return terms.filter(term => !deniedTerms.includes(term));
}
