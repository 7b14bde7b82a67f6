import type { StoreCategory } from '../../../../database/tables.js';
import type { Sense } from '../vocabulary/entries.ts';
import { isSharedSection, PREPARED_FOOD_SECTIONS, type Group, type Section } from '../vocabulary/groups.ts';
import { getWordEntry, listArabicCandidates } from '../vocabulary/lookup.ts';
import { splitList } from './negation.ts';
import { isArabicWord } from './normalization.ts';
import { bindToCategory, hasConcept, hasSenseIn, type Segment, type Word } from './segmentation.ts';
import { removeArticle } from './stemming.ts';
import { createSpellingVerifier } from './transliteration.ts';

/** Where a text stands, which decides what its ambiguous words mean. */
export interface TextContext {
  category: StoreCategory | null;
  isStoreName: boolean;
}

type SectionSet = ReadonlySet<Section | null>;

const INGREDIENT_SECTIONS: SectionSet = new Set(['grocery', 'butcher'] as const);
const FOOD_SECTIONS: SectionSet = new Set([...PREPARED_FOOD_SECTIONS, ...INGREDIENT_SECTIONS]);
/** Hilal is a name, and must not be read as حلال. */
const UNGUESSED_SECTIONS: SectionSet = new Set([
  'attributes',
  'impliedAttributes',
  'facts',
  'filters',
  'places',
] as const);
const ROSE_CONCEPT = '+roses';
/** Beside a product of SCENTED_SECTIONS, these name its scent, flavour or pattern. */
const SCENT_CONCEPTS = [ROSE_CONCEPT, '+flower'];
const SCENTED_SECTIONS: Section[] = ['beauty', 'grocery', 'clothing', 'bakery_sweets', 'cafe'];

function isShared({ group }: Sense): boolean {
  return isSharedSection(group.section);
}

/** Finds the senses of a Latin spelling that the vocabulary does not list, such as Chawerma. */
function findTransliteratedSenses(word: Word): Sense[] {
  if (word.kind !== 'unknown' || isArabicWord(word.text)) {
    return [];
  }
  const latinWord = removeArticle(word.text);
  const getCost = createSpellingVerifier(latinWord);
  return listArabicCandidates(latinWord)
    .filter(arabicWord => getCost(arabicWord) === 0)
    .flatMap(arabicWord => getWordEntry(arabicWord)?.senses ?? [])
    .filter(({ group }) => !UNGUESSED_SECTIONS.has(group.section))
    .map(bindToCategory);
}

/** A word inside a phrase keeps only its shared senses: طبيب أطفال is about children, but ماء ورد is not flowers. */
function listSenses(segment: Segment): Sense[] {
  const wordSenses =
    segment.words.length > 1
      ? segment.words.flatMap(word => word.senses).filter(isShared)
      : segment.words.flatMap(findTransliteratedSenses);
  return [...segment.senses, ...wordSenses];
}

/** عطر الورد does not make a gift shop a florist, whereas ورد وعطور does. */
function isScent(segment: Segment, clause: Segment[]): boolean {
  if (!SCENT_CONCEPTS.some(conceptTerm => hasConcept(segment, conceptTerm))) {
    return false;
  }
  const entry = splitList(clause).find(segments => segments.includes(segment)) ?? [];
  return entry.some(other => SCENTED_SECTIONS.some(section => hasSenseIn(other, section)));
}

function isRelatedTrade(section: Section, category: StoreCategory | null): boolean {
  return category === 'other' || (FOOD_SECTIONS.has(category) && FOOD_SECTIONS.has(section));
}

/** Resolves an ambiguous word to the senses closest to the store's category: زيت in a garage is an oil change. */
function selectTradeSenses(senses: Sense[], { category, isStoreName }: TextContext): Sense[] {
  const ownSenses = senses.filter(({ group }) => group.section === category);
  if (ownSenses.length > 0) {
    return ownSenses;
  }

  const unboundSenses = senses.filter(sense => !sense.isCategoryBound);
  const relatedSenses = unboundSenses.filter(({ group }) => isRelatedTrade(group.section, category));
  // Names are figurative: a restaurant called "Gold" sells no jewellery, but "Market and Butchery" sells meat.
  return relatedSenses.length > 0 || isStoreName ? relatedSenses : unboundSenses;
}

function selectGroups(senses: Sense[], context: TextContext): Group[] {
  const sharedSenses = senses.filter(isShared);
  const tradeSenses = senses.filter(sense => !isShared(sense));
  return [...sharedSenses, ...selectTradeSenses(tradeSenses, context)].map(sense => sense.group);
}

function listInheritedGroups(group: Group, category: StoreCategory | null): Group[] {
  if (group.section === category || isSharedSection(group.section)) {
    return group.broaderGroups;
  }
  // Spinach pies do not make a bakery a source of vegetables.
  if (INGREDIENT_SECTIONS.has(group.section) && PREPARED_FOOD_SECTIONS.has(category)) {
    return [];
  }
  // The broadest group is a trade: a grocery that lists samoon has bread, but is no bakery.
  return group.broaderGroups.slice(1);
}

/** Finds the vocabulary groups that a segment of a store's text stands for, with their broader groups. */
export function findGroups(segment: Segment, clause: Segment[], context: TextContext): Group[] {
  const senses = isScent(segment, clause)
    ? segment.senses.filter(({ group }) => group.conceptTerm === ROSE_CONCEPT)
    : listSenses(segment);
  return selectGroups(senses, context).flatMap(group => [group, ...listInheritedGroups(group, context.category)]);
}
