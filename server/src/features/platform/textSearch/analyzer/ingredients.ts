import { type Group, isSharedSection } from '../vocabulary/groups.ts';
import { parseConceptSet, parseWordSet } from '../vocabulary/wordLists.ts';
import { listTerms, type SegmentAnalysis } from './documents.ts';
import { isArabicWord } from './normalization.ts';

const INGREDIENT_MARKER = '%';
/** Foods that are sold alone, and also name the flavour or the filling of others. */
const INGREDIENT_CONCEPTS = parseConceptSet(`fruit, vegetable, nuts, spice, herb, dates, honey, milk, butter, cheese,
  ashta, cooking_cream, egg, chicken, tuna, chocolate, hot_chocolate, coffee, tea, caramel, vanilla, salt, sugar,
  vinegar, oil, olive, oats, rice, wheat, soy`);
/** These say how a food is kept or cut, or which maker of many foods it is from, and not what it is. */
const QUALIFIER_CONCEPTS = parseConceptSet(`canned_food, frozen, meat, steak, liver, almarai, alpro, americana,
  betty_crocker, heinz, kraft, nestle, oetker, president, puck, strauss, tnuva`);
/** "With the". */
const INGREDIENT_PREFIX = 'بال';
/** The name of a product ends at these, and its ingredients or its use follow. */
const PREPOSITIONS = parseWordSet('with, in, for, mit, im, für, avec, à, au, aux, dans, pour');
/** Beside one of these, a food is usually its ingredient: honey cake. Beside a dish it is often the product: sushi rice. */
const PROCESSED_CONCEPTS = parseConceptSet(`biscuit, bread, cake, candy, cereal, cracker, crisps, custard, ice_cream,
  jam, juice, lotion, nougat, pasta, pastry, sauce, shampoo, soap, soup, stock_cubes, syrup, yogurt`);

export function toIngredientTerm(term: string): string {
  return INGREDIENT_MARKER + term;
}

function isIngredient(group: Group): boolean {
  return [group, ...group.broaderGroups].some(({ conceptTerm }) => INGREDIENT_CONCEPTS.has(conceptTerm));
}

function isProduct({ section, conceptTerm }: Group): boolean {
  return !isSharedSection(section) && !QUALIFIER_CONCEPTS.has(conceptTerm);
}

function isProcessedProduct({ conceptTerm }: Group): boolean {
  return PROCESSED_CONCEPTS.has(conceptTerm);
}

export function listNarrowestGroups({ groups }: SegmentAnalysis): Group[] {
  return groups.filter(group => !groups.some(({ broaderGroups }) => broaderGroups.includes(group)));
}

/** Mozzarella after cheese is a kind of it, and no ingredient. */
function isIngredientOf(groups: Group[], products: Group[]): boolean {
  const isRelated = (group: Group): boolean =>
    products.some(
      product => [product, ...product.broaderGroups].includes(group) || group.broaderGroups.includes(product),
    );
  return groups.some(isIngredient) && !groups.some(isRelated);
}

/** An Arabic title names its product first: فراولة in لبن فراولة. */
function listArabicIngredientTerms(segments: SegmentAnalysis[]): string[] {
  const terms: string[] = [];
  let products: Group[] = [];
  let productTerms: string[] = [];

  for (const segment of segments) {
    const groups = listNarrowestGroups(segment);
    if (products.length > 0 || segment.words[0]?.text.startsWith(INGREDIENT_PREFIX)) {
      terms.push(...(isIngredientOf(groups, products) ? listTerms(segment) : []));
      continue;
    }
    products = groups.filter(isProduct);
    productTerms = segment.groups.map(group => group.conceptTerm);
    // The second word of a phrase: زيتون in زيت زيتون.
    const ingredientWords = segment.words.slice(1).filter(({ senses }) =>
      isIngredientOf(
        senses.map(sense => sense.group),
        groups,
      ),
    );
    terms.push(...ingredientWords.map(word => word.headword));
  }
  return terms.filter(term => !productTerms.includes(term));
}

/** Word order differs among Latin-script languages, so an ingredient follows "with" or is beside a processed product. */
function listLatinIngredientTerms(segments: SegmentAnalysis[]): string[] {
  const firstProductIndex = segments.findIndex(segment => segment.groups.some(isProduct));
  const prepositionIndex = segments.findIndex(
    ({ words }, index) => index > firstProductIndex && words.every(word => PREPOSITIONS.has(word.text)),
  );
  const nameSegments = prepositionIndex === -1 ? segments : segments.slice(0, prepositionIndex);
  const processedSegments = nameSegments.filter(segment => segment.groups.some(isProcessedProduct));
  const productSegments = processedSegments.length > 0 ? processedSegments : nameSegments;

  const products = productSegments.flatMap(listNarrowestGroups).filter(isProduct);
  const productTerms = productSegments.flatMap(listTerms);
  return segments
    .filter(segment => !productSegments.includes(segment) && isIngredientOf(listNarrowestGroups(segment), products))
    .flatMap(listTerms)
    .filter(term => !productTerms.includes(term));
}

/** Lists the terms that a title has only as a flavour or an ingredient of its product. */
export function listIngredientTerms(segments: SegmentAnalysis[]): string[] {
  const arabicSegments = segments.filter(({ words }) => words.every(word => isArabicWord(word.text)));
  const latinSegments = segments.filter(segment => !arabicSegments.includes(segment));
  return [...listArabicIngredientTerms(arabicSegments), ...listLatinIngredientTerms(latinSegments)].map(
    toIngredientTerm,
  );
}
