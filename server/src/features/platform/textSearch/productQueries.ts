import type { QueryAnalysis } from './analyzer/queries.ts';
import { namesTrade, type Segment } from './analyzer/segmentation.ts';
import { matchAbsence } from './queryConditions.ts';
import { matchAll, type Tsquery } from './tsquery.ts';
import { type Group, PREPARED_FOOD_SECTIONS, type Section } from './vocabulary/groups.ts';
import { groupsBySection } from './vocabulary/sections.ts';

const PRODUCT_SECTIONS: ReadonlySet<Section | null> = new Set([
  ...PREPARED_FOOD_SECTIONS,
  ...(['grocery', 'butcher', 'clothing', 'other'] as const),
]);
/** The goods of the beauty section, whose other trades are services. Their own words name products too: عطر ورد. */
const GOODS_CONCEPTS = ['+cosmetics', '+perfume'];
const TRADE_GROUPS = new Set(
  Object.values(groupsBySection)
    .flatMap(groups => [groups[0], ...groups.map(group => group.broaderGroups[0])])
    .filter(group => group && !GOODS_CONCEPTS.includes(group.conceptTerm)),
);

/** The words that describe one product, as the database function `has_products` takes them. */
export interface ProductQuery {
  /** These stand in one item, or all in the store's own text. */
  itemWords: Tsquery;
  /** Each of these stands in that item too, unless it describes the store. */
  otherWords: Tsquery[];
}

function listNarrowerGroups({ senses, negatedBy }: Segment): Group[] {
  const groups = negatedBy ? [] : senses.filter(sense => !sense.isCategoryBound).map(sense => sense.group);
  return groups.filter(group => group.broaderGroups.length > 0);
}

function namesProduct(segment: Segment): boolean {
  return listNarrowerGroups(segment).some(
    ({ section, broaderGroups }) =>
      PRODUCT_SECTIONS.has(section) || broaderGroups.some(group => GOODS_CONCEPTS.includes(group.conceptTerm)),
  );
}

function namesDish(segment: Segment): boolean {
  return listNarrowerGroups(segment).some(group => PREPARED_FOOD_SECTIONS.has(group.section));
}

/** Dishes and drinks are listed without "and" too, whereas an ingredient describes the word before it. */
export function canBeListOfDishes(segments: Segment[]): boolean {
  const products = segments.filter(namesProduct);
  return products.length > 1 && products.every(namesDish);
}

/** Lists a query for each product of several words. `tsqueryBySegment` has the segments that a level searches. */
export function listProductQueries(query: QueryAnalysis, tsqueryBySegment: Map<Segment, Tsquery>): ProductQuery[] {
  const getTsquery = (segment: Segment): Tsquery => tsqueryBySegment.get(segment) ?? matchAbsence(segment);

  return query.listEntries.flatMap(entry => {
    const segments = entry.filter(
      segment => segment.negatedBy || (tsqueryBySegment.has(segment) && !query.addressSegments.includes(segment)),
    );
    const products = segments.filter(namesProduct);
    const others = segments
      .filter(segment => !products.includes(segment))
      .filter(segment =>
        // A trade describes the store, and so do attributes and origins unless the entry names a product.
        namesTrade(segment) && !segment.negatedBy
          ? !segment.senses.some(({ group }) => TRADE_GROUPS.has(group))
          : segment.senses.length === 0 || products.length > 0,
      );
    const wordCount = products.flatMap(segment => segment.words).length + others.length;
    return wordCount > 1 ? { itemWords: matchAll(products.map(getTsquery)), otherWords: others.map(getTsquery) } : [];
  });
}
