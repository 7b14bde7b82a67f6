import { type Group, isSharedSection } from '../vocabulary/groups.ts';
import { listTerms, type SegmentAnalysis } from './documents.ts';
import { isArabicWord } from './normalization.ts';

const INGREDIENT_MARKER = '%';
/** Foods that are sold alone, and also name the flavour or the filling of others. */
const INGREDIENT_CONCEPTS =
  `fruit vegetable nuts spice herb dates honey milk butter cheese ashta cooking_cream egg chicken
  tuna chocolate hot_chocolate coffee tea caramel vanilla salt sugar vinegar oil olive oats rice wheat soy`
    .split(/\s+/)
    .map(name => `+${name}`);
/** These say how a food is kept, and not what it is. */
const PACKAGING_CONCEPTS = ['+canned_food', '+frozen'];
/** "With the". */
const INGREDIENT_PREFIX = 'بال';

export function toIngredientTerm(term: string): string {
  return INGREDIENT_MARKER + term;
}

function isIngredient(group: Group): boolean {
  return [group, ...group.broaderGroups].some(({ conceptTerm }) => INGREDIENT_CONCEPTS.includes(conceptTerm));
}

function isProduct({ section, conceptTerm }: Group): boolean {
  return !isSharedSection(section) && !PACKAGING_CONCEPTS.includes(conceptTerm);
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

/** Lists the terms of the ingredients in an Arabic title, which names its product first: فراولة in لبن فراولة. */
export function listIngredientTerms(segments: SegmentAnalysis[]): string[] {
  const terms: string[] = [];
  let products: Group[] = [];
  let productTerms: string[] = [];

  for (const segment of segments.filter(({ words }) => words.every(word => isArabicWord(word.text)))) {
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
  return terms.filter(term => !productTerms.includes(term)).map(toIngredientTerm);
}
