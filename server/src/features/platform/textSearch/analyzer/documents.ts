import type { StoreCategory } from '../../../../database/tables.js';
import type { Group } from '../vocabulary/groups.ts';
import { groupsBySection } from '../vocabulary/sections.ts';
import { findGroups, type TextContext } from './concepts.ts';
import { listStoreNameTerms, toNameTerm } from './nameTerms.ts';
import { segmentText, type Word } from './segmentation.ts';
import { listNameForms, listWordForms, stemWord } from './stemming.ts';

export interface StoreText {
  name: string;
  specialty?: string;
  description: string;
  category: StoreCategory | null;
  itemTitles: string[];
}

export interface StoreAnalysis {
  /** The lexemes of `stores.text_terms`. */
  storeTerms: string[];
  /** The lexemes of `items.text_terms`, in the order of `itemTitles`. */
  itemTerms: string[][];
  /** The terms that are words, for `search_terms`. */
  wordTerms: string[];
}

interface SegmentAnalysis {
  words: Word[];
  wordTerms: string[];
  groups: Group[];
}

/** The trades of each category that has two. A store whose text names neither is taken to have both. */
const DEFAULT_TRADES: Partial<Record<StoreCategory, string>> = {
  bakery_sweets: 'bakery, sweets',
  beauty: 'beauty, hairdresser',
  legal_translation: 'legal, translation',
  travel_shipping: 'travel, shipping',
};

function listWordTerms(word: Word, { isStoreName }: TextContext): string[] {
  const forms = isStoreName && word.senses.length === 0 ? listNameForms(word.text) : listWordForms(word.text);
  // The stem of a vocabulary word can be another one: مدرسة is a school, and مدرس a teacher.
  return word.kind === 'vocabulary' ? [word.token, ...forms] : [word.token, ...forms, ...forms.map(stemWord)];
}

export function analyzeText(text: string, context: TextContext): SegmentAnalysis[] {
  return segmentText(text).map(segment => ({
    words: segment.words,
    wordTerms: segment.words.flatMap(word => listWordTerms(word, context)),
    groups: findGroups(segment, context),
  }));
}

export function listTerms({ wordTerms, groups }: SegmentAnalysis): string[] {
  return [...wordTerms, ...groups.map(group => group.conceptTerm)];
}

/** An item is not its store's trade: a search for a restaurant shows no dish as the match. */
function listItemTerms(segment: SegmentAnalysis): string[] {
  const trades = segment.groups.map(group => group.broaderGroups[0]);
  return listTerms({ ...segment, groups: segment.groups.filter(group => !trades.includes(group)) });
}

function listCategoryTerms(category: StoreCategory, segments: SegmentAnalysis[]): string[] {
  const categoryGroups = groupsBySection[category].slice(0, 1);
  const namesOwnTrade = segments.some(({ groups }) =>
    groups.some(group => group.section === category && !categoryGroups.includes(group)),
  );
  const defaultTrades = namesOwnTrade
    ? []
    : analyzeText(DEFAULT_TRADES[category] ?? '', { category, isStoreName: false });
  return [...categoryGroups.map(group => group.conceptTerm), ...defaultTrades.flatMap(listTerms)];
}

export function analyzeStore({ name, specialty = '', description, category, itemTitles }: StoreText): StoreAnalysis {
  const nameSegments = analyzeText(name, { category, isStoreName: true });
  const descriptionSegments = [specialty, description].flatMap(text =>
    analyzeText(text, { category, isStoreName: false }),
  );
  const segmentsByItem = itemTitles.map(title => analyzeText(title, { category, isStoreName: false }));
  const segments = [...nameSegments, ...descriptionSegments, ...segmentsByItem.flat()];

  const wordTerms = new Set(segments.flatMap(segment => segment.wordTerms));
  const storeTerms = new Set([
    ...segments.flatMap(listTerms),
    ...nameSegments.flatMap(listTerms).map(toNameTerm),
    ...listStoreNameTerms(nameSegments.flatMap(segment => segment.words)),
    ...(category === null ? [] : listCategoryTerms(category, segments)),
  ]);

  return {
    storeTerms: [...storeTerms],
    itemTerms: segmentsByItem.map(itemSegments => [...new Set(itemSegments.flatMap(listItemTerms))]),
    wordTerms: [...wordTerms],
  };
}
