import type { StoreCategory } from '../../../../database/tables.js';
import { analyzeItem, analyzeText, listTerms } from './documents.ts';
import { listIngredientTerms, listNarrowestGroups } from './ingredients.ts';
import { listStoreNameTerms, listTranslationTerms } from './nameTerms.ts';
import { listProductKeys } from './productKeys.ts';
import type { Word } from './segmentation.ts';

/** Bounds the index entries of a catalogue whose descriptions are pages of advertising. */
const MAX_DESCRIPTION_WORD_COUNT = 40;

interface ItemText {
  title: string;
  description: string;
  barcode: string | null;
}

/** The values of the columns of `items` with these names. */
export interface ItemTermColumns {
  /** A tsvector with weight A for the first word or phrase of the title, B for its rest, and D for the description. */
  textTerms: string;
  /** A tsvector. */
  productTerms: string;
  tradeTerms: string[];
}

// Terms hold only letters, digits and the analyzer's markers, so quoting needs no escapes.
function formatLexemes(terms: string[], weight?: 'A' | 'B' | 'D'): string[] {
  return [...new Set(terms)].map(term => (weight ? `'${term}':1${weight}` : `'${term}'`));
}

/** A description mentions ingredients and uses, so it has no broader concepts: "with mint" is not a vegetable. */
function listDescriptionTerms(description: string, category: StoreCategory | null): string[] {
  const text = description.split(/\s+/, MAX_DESCRIPTION_WORD_COUNT).join(' ');
  return analyzeText(text, { category, isStoreName: false }).flatMap(segment =>
    listTerms({ ...segment, groups: listNarrowestGroups(segment) }),
  );
}

/** An unknown word is often a brand, which is sought as a store's name is. A colour is translated in the same way. */
function listNameTerms(word: Word): string[] {
  return word.kind === 'unknown' ? listStoreNameTerms([word]) : listTranslationTerms(word);
}

export function computeItemTermColumns(item: ItemText, category: StoreCategory | null): ItemTermColumns {
  const { terms, tradeTerms, segments } = analyzeItem(item.title, category);
  const leadingTerms = segments
    .slice(0, 1)
    .flatMap(listTerms)
    .filter(term => terms.includes(term));
  const nameTerms = segments.flatMap(segment => segment.words).flatMap(listNameTerms);
  // A shopper who asks for chicken may want a restaurant's chicken dish, but not a grocer's chicken stock.
  const ingredientTerms = category === 'grocery' ? listIngredientTerms(segments) : [];
  return {
    // Of several weights at one position, a tsvector keeps the highest.
    textTerms: [
      ...formatLexemes(leadingTerms, 'A'),
      ...formatLexemes(terms, 'B'),
      ...formatLexemes(listDescriptionTerms(item.description, category), 'D'),
    ].join(' '),
    productTerms: formatLexemes([...nameTerms, ...ingredientTerms, ...listProductKeys(item)]).join(' '),
    tradeTerms,
  };
}
