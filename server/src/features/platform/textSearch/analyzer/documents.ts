import type { StoreCategory } from '../../../../database/tables.js';
import type { Group } from '../vocabulary/groups.ts';
import { groupsBySection } from '../vocabulary/sections.ts';
import { listAddressTerms } from './addresses.ts';
import { findGroups, type TextContext } from './concepts.ts';
import { applyStoreFacts, listImpliedTerms, listStatedFactTerms, removeDeniedTerms, type StoreFacts } from './facts.ts';
import { listStoreNameTerms, toNameTerm } from './nameTerms.ts';
import { listNegatedTerms, segmentWithNegations } from './negation.ts';
import { listPhoneTerms } from './phoneNumbers.ts';
import { hasConcept, type Segment, type Word } from './segmentation.ts';
import { listSizeSegments } from './sizeSegments.ts';
import { listNameForms, listWordForms, stemWord } from './stemming.ts';

export interface StoreText extends StoreFacts {
  name: string;
  specialty?: string;
  description: string;
  category: StoreCategory | null;
  address?: string;
  phone?: string | null;
  whatsapp?: string | null;
  itemTitles: string[];
}

export interface StoreAnalysis {
  /** The lexemes of `stores.text_terms`. */
  storeTerms: string[];
  /** The content of `store_texts.terms`. */
  ownTerms: string[];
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
  /** What the segment denies, and the facts that it states in other words than the vocabulary's. */
  factTerms: string[];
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

function analyzeClause(clause: Segment[], context: TextContext): SegmentAnalysis[] {
  const negatedSegments = clause.filter(segment => segment.negatedBy);
  // Beer without alcohol is no alcohol.
  const isAffirmed = (group: Group): boolean =>
    !negatedSegments.some(negated => hasConcept(negated, group.conceptTerm));
  // The token of a suffix is the whole compound, which a search for its start would find: alkoholfrei.
  return clause
    .filter(segment => !(segment.negator && segment.kind === 'particle' && !context.isStoreName))
    .map(segment =>
      segment.negatedBy
        ? { words: segment.words, wordTerms: [], groups: [], factTerms: listNegatedTerms(segment) }
        : {
            words: segment.words,
            wordTerms: segment.words.flatMap(word => listWordTerms(word, context)),
            groups: findGroups(segment, clause, context).filter(isAffirmed),
            factTerms: listStatedFactTerms(segment, clause, context),
          },
    );
}

/** Analyzes the words of `text` as they are written, without the segments that stand for its sizes. */
export function analyzeWords(text: string, context: TextContext): SegmentAnalysis[] {
  const clauses = segmentWithNegations(text, context.isStoreName ? 'name' : 'description');
  return clauses.flatMap(clause => analyzeClause(clause, context));
}

export function analyzeText(text: string, context: TextContext): SegmentAnalysis[] {
  return [...analyzeWords(text, context), ...analyzeClause(listSizeSegments(text), context)];
}

export function listTerms({ wordTerms, groups, factTerms }: SegmentAnalysis): string[] {
  const conceptTerms = [...groups.map(group => group.conceptTerm), ...factTerms];
  return [...wordTerms, ...conceptTerms, ...conceptTerms.flatMap(listImpliedTerms)];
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
export function analyzeStoreText(store: Omit<StoreText, 'itemTitles'>): string[] {
  const { name, specialty = '', description, category, address = '', phone, whatsapp } = store;
  const nameSegments = analyzeText(name, { category, isStoreName: true });
  const descriptionSegments = [specialty, description].flatMap(text =>
    analyzeText(text, { category, isStoreName: false }),
  );
  const terms = new Set([
    ...[...nameSegments, ...descriptionSegments].flatMap(listTerms),
    ...nameSegments.flatMap(listTerms).map(toNameTerm),
    ...listStoreNameTerms(nameSegments.flatMap(segment => segment.words)),
    ...listAddressTerms(address),
    ...[phone ?? '', whatsapp ?? '', description].flatMap(listPhoneTerms),
  ]);
  return applyStoreFacts([...terms], store);
}

function listCategoryTerms(category: StoreCategory, textTerms: Set<string>): string[] {
  const conceptTerms = groupsBySection[category].map(group => group.conceptTerm);
  const namesOwnTrade = conceptTerms.slice(1).some(conceptTerm => textTerms.has(conceptTerm));
  const defaultTrades = namesOwnTrade
    ? []
    : analyzeText(DEFAULT_TRADES[category] ?? '', { category, isStoreName: false });
  return [...conceptTerms.slice(0, 1), ...defaultTrades.flatMap(listTerms)];
}

/** `ownTerms` are the result of `analyzeStoreText`, and `itemTerms` those of `analyzeItem` for each of the store's items. */
export function combineStoreTerms(
  category: StoreCategory | null,
  ownTerms: string[],
  itemTerms: string[],
): Pick<StoreAnalysis, 'storeTerms' | 'wordTerms'> {
  const distinctTerms = new Set(removeDeniedTerms(ownTerms.concat(itemTerms), ownTerms));
  const categoryTerms = category === null ? [] : listCategoryTerms(category, distinctTerms);
  return {
    storeTerms: [...new Set([...distinctTerms, ...categoryTerms])],
    wordTerms: [...distinctTerms].filter(isWordTerm),
  };
}

export function analyzeStore({ itemTitles, ...text }: StoreText): StoreAnalysis {
  const items = itemTitles.map(title => analyzeItem(title, text.category));
  const itemTerms = items.flatMap(item => [...item.terms, ...item.tradeTerms]);
  const ownTerms = analyzeStoreText(text);
  return {
    ...combineStoreTerms(text.category, ownTerms, itemTerms),
    ownTerms,
    itemTerms: items.map(item => item.terms),
  };
}
