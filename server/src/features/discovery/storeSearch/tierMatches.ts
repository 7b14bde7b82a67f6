import type { Database } from '../../../database/connection.ts';
import { listQueryTerms } from '../../platform/textSearch/tsquery.ts';
import { isConceptTerm } from '../../platform/textSearch/vocabulary/groups.ts';
import { convertChordToKm, convertKmToChord } from './distance.ts';
import { searchFilterIndex, searchSparseMatches } from './filterIndexSearch.ts';
import { usesSearchIndex } from './indexConditions.ts';
import { scanNearestStores } from './positionScan.ts';
import type { SortKey, TierQuery } from './tierQueries.ts';

/** Lets the radius grow when every candidate is at the origin. */
const MIN_INITIAL_RADIUS_KM = 0.1;
/** The number of matches that a wider radius should add, for each one that the page needs. */
const MATCH_MARGIN = 1.5;
const MIN_RADIUS_GROWTH = 2;
const MAX_RADIUS_GROWTH = 12;

/** More terms match the hashes of nearly every page of stores_promoted_terms_index. */
const MAX_SCANNED_TERM_COUNT = 12;

/** Estimates the radius that fills the page, given that `radius` held `matchCount` matches. */
function estimateNextRadius({ criteria, after, count }: TierQuery, radius: number, matchCount: number): number {
  // Earlier pages hold an unknown number of matches, which the index would read again.
  const growth = after ? MIN_RADIUS_GROWTH : Math.sqrt((MATCH_MARGIN * count) / matchCount);
  const nextRadius = radius * Math.min(Math.max(growth, MIN_RADIUS_GROWTH), MAX_RADIUS_GROWTH);
  return nextRadius * MIN_RADIUS_GROWTH > criteria.radius ? criteria.radius : nextRadius;
}

/** Scans the nearest stores. When too few of them match, it searches a filter index instead. */
async function findMatchesOutwards(database: Database, query: TierQuery): Promise<SortKey[]> {
  const { criteria, after, count } = query;
  const maxChord = convertKmToChord(criteria.radius);
  const scannedStores = await scanNearestStores(database, query);
  let matches: SortKey[] = scannedStores.filter(store => store.isMatch && store.chord <= maxChord).slice(0, count);

  // Fewer rows than `count` mean that the scan reached the end of the index.
  const scannedChord = scannedStores[count - 1]?.chord ?? Infinity;
  if (matches.length === count || scannedChord > maxChord) {
    return matches;
  }

  // The radius grows in steps, so that the rows read depend on the page size and not on the size of the city.
  let radius = Math.max(convertChordToKm(Math.max(scannedChord, after?.chord ?? 0)), MIN_INITIAL_RADIUS_KM);
  do {
    radius = estimateNextRadius(query, radius, matches.length);
    matches = await searchFilterIndex(database, query, radius);
  } while (matches.length < count && radius < criteria.radius);
  return matches;
}

/** Whether one search of the whole radius by keys is likely to be complete, and faster than a scan. */
function expectsFewMatches({ criteria, tier, lacksPromotedMatch }: TierQuery): boolean {
  if (tier === 'regular') {
    return Boolean(lacksPromotedMatch && (criteria.category || usesSearchIndex(criteria)));
  }
  // A word outside the vocabulary is usually a name, which few stores have.
  const terms = listQueryTerms(criteria.tsquery ?? '');
  return terms.length > MAX_SCANNED_TERM_COUNT || (terms.length > 0 && !terms.some(isConceptTerm));
}

/** Returns the first `count` matches of one tier that follow `after`. */
export async function findTierMatches(database: Database, query: TierQuery): Promise<SortKey[]> {
  const sparseMatches = expectsFewMatches(query) ? await searchSparseMatches(database, query) : undefined;
  return sparseMatches ?? findMatchesOutwards(database, query);
}
