import type { StoreCategory } from '../../../../database/tables.js';
import type { Group } from '../vocabulary/groups.ts';
import { groupsBySection } from '../vocabulary/sections.ts';
import { findGroups, type TextContext } from './concepts.ts';
import { listStoreNameTerms, toNameTerm } from './nameTerms.ts';
import { segmentText, type Word } from './segmentation.ts';
import { listSizeSegments } from './sizeSegments.ts';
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

interface ItemAnalysis {
  /** The title's lexemes of `items.text_terms`. */
  terms: string[];
  /** The further concepts that the item gives its store. */
  tradeTerms: string[];
  segments: SegmentAnalysis[];
}

export interface SegmentAnalysis {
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
  return [...segmentText(text), ...listSizeSegments(text)].map(segment => ({
    words: segment.words,
    wordTerms: segment.words.flatMap(word => listWordTerms(word, context)),
    groups: findGroups(segment, context),
  }));
}

export function listTerms({ wordTerms, groups }: SegmentAnalysis): string[] {
  return [...wordTerms, ...groups.map(group => group.conceptTerm)];
}

/** Concepts and name terms start with a marker. */
export function isWordTerm(term: string): boolean {
  return /^[\p{L}\p{N}]/u.test(term);
}

/** An item is not its store's trade: a search for a restaurant shows no dish as the match. */
function listTrades({ groups }: SegmentAnalysis): Group[] {
  return groups.filter(group => groups.some(({ broaderGroups }) => broaderGroups[0] === group));
}

export function analyzeItem(title: string, category: StoreCategory | null): ItemAnalysis {
  const segments = analyzeText(title, { category, isStoreName: false });
  const terms = segments.flatMap(segment => {
    const trades = listTrades(segment);
    return listTerms({ ...segment, groups: segment.groups.filter(group => !trades.includes(group)) });
  });
  const tradeTerms = segments.flatMap(listTrades).map(group => group.conceptTerm);
  return { terms: [...new Set(terms)], tradeTerms: [...new Set(tradeTerms)], segments };
}

/** Returns the terms of a store's own text. */
export function analyzeStoreText({
  name,
  specialty = '',
  description,
  category,
}: Omit<StoreText, 'itemTitles'>): string[] {
  const nameSegments = analyzeText(name, { category, isStoreName: true });
  const descriptionSegments = [specialty, description].flatMap(text =>
    analyzeText(text, { category, isStoreName: false }),
  );
  const terms = new Set([
    ...[...nameSegments, ...descriptionSegments].flatMap(listTerms),
    ...nameSegments.flatMap(listTerms).map(toNameTerm),
    ...listStoreNameTerms(nameSegments.flatMap(segment => segment.words)),
  ]);
  return [...terms];
}

function listCategoryTerms(category: StoreCategory, textTerms: Set<string>): string[] {
  const conceptTerms = groupsBySection[category].map(group => group.conceptTerm);
  const namesOwnTrade = conceptTerms.slice(1).some(conceptTerm => textTerms.has(conceptTerm));
  const defaultTrades = namesOwnTrade
    ? []
    : analyzeText(DEFAULT_TRADES[category] ?? '', { category, isStoreName: false });
  return [...conceptTerms.slice(0, 1), ...defaultTrades.flatMap(listTerms)];
}

/** `textTerms` are the results of `analyzeStoreText`, and of `analyzeItem` for each of the store's items. */
export function combineStoreTerms(
  category: StoreCategory | null,
  textTerms: string[],
): Omit<StoreAnalysis, 'itemTerms'> {
  const distinctTerms = new Set(textTerms);
  const categoryTerms = category === null ? [] : listCategoryTerms(category, distinctTerms);
  return {
    storeTerms: [...new Set([...distinctTerms, ...categoryTerms])],
    wordTerms: [...distinctTerms].filter(isWordTerm),
  };
}

export function analyzeStore({ itemTitles, ...text }: StoreText): StoreAnalysis {
  const items = itemTitles.map(title => analyzeItem(title, text.category));
  const textTerms = [...analyzeStoreText(text), ...items.flatMap(item => [...item.terms, ...item.tradeTerms])];
  return { ...combineStoreTerms(text.category, textTerms), itemTerms: items.map(item => item.terms) };
}
