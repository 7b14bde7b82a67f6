import type { Database } from '../../../database/connection.ts';
import { raiseReport } from './automaticReports.ts';
import { findHiddenOriginal, type HiddenOriginal, listHiddenOriginals } from './hiddenOriginals.ts';
import { screenText } from './textScreening.ts';

/** For one author and target type, so that an import of thousands of rows cannot fill the queue. */
const MAX_OPEN_REPORT_COUNT = 5;

const LISTING_REASONS = ['link', 'listed_word', 'hidden_copy'] as const;

interface ReportScope {
  targetType: 'store' | 'item' | 'offer';
  /** Null for the listings of unclaimed stores. */
  authorId: string | null;
}

type OptionalText = string | null | undefined;

interface ListingText {
  id: string;
  storeId: string;
  title: string;
  /** Only an item's. Offers share their conditions too often for those to identify a copy. */
  description?: OptionalText;
  otherTexts: OptionalText[];
}

interface ListingReport {
  targetId: string;
  reason: (typeof LISTING_REASONS)[number];
  note: string;
}

function listReports(listing: ListingText, hiddenOriginals: HiddenOriginal[]): ListingReport[] {
  const { id: targetId, title, description, otherTexts } = listing;
  const findings = screenText([title, description, ...otherTexts].join('\n'));
  const reports = findings.map(({ reason, matches }) => ({ targetId, reason, note: matches.join(', ') }));
  const original = findHiddenOriginal(hiddenOriginals, listing);
  return original ? [{ targetId, reason: 'hidden_copy', note: original.reason }, ...reports] : reports;
}

async function countOpenReports(transaction: Database, { targetType, authorId }: ReportScope): Promise<number> {
  const reports = await transaction
    .selectFrom('reports')
    .select('id')
    .where('resolvedAt', 'is', null)
    .where('reason', 'in', LISTING_REASONS)
    .where('targetType', '=', targetType)
    .where('authorId', authorId === null ? 'is' : '=', authorId)
    .limit(MAX_OPEN_REPORT_COUNT)
    .execute();
  return reports.length;
}

/** The same matches in a listing are reported once, so a dismissed report does not return with each edit. */
async function screenListings(
  transaction: Database,
  scope: ReportScope,
  listings: ListingText[],
  now: Date,
): Promise<void> {
  // A copy of a hidden store is refused when it is published.
  const hiddenOriginals =
    scope.targetType === 'store' ? [] : await listHiddenOriginals(transaction, scope.targetType, scope.authorId);
  const reports = listings.flatMap(listing => listReports(listing, hiddenOriginals));
  if (reports.length === 0) {
    return;
  }

  const earlierReports = await transaction
    .selectFrom('reports')
    .select(['targetId', 'note'])
    .where('storeId', 'in', [...new Set(listings.map(listing => listing.storeId))])
    .where('isAutomatic', '=', true)
    .execute();
  const newReports = reports.filter(
    ({ targetId, note }) => !earlierReports.some(earlier => earlier.targetId === targetId && earlier.note === note),
  );
  const availableCount = MAX_OPEN_REPORT_COUNT - (await countOpenReports(transaction, scope));
  for (const report of newReports.slice(0, availableCount)) {
    await raiseReport(transaction, { ...report, targetType: scope.targetType }, now);
  }
}

/** Reports links and listed words in `stores`. Call it after the write that stores them. */
export function screenStores(
  transaction: Database,
  authorId: string | null,
  stores: { id: string; name: string; specialty?: OptionalText; description?: OptionalText; address?: OptionalText }[],
  now: Date,
): Promise<void> {
  const listings = stores.map(({ id, name, specialty, description, address }) => ({
    id,
    storeId: id,
    title: name,
    otherTexts: [specialty, description, address],
  }));
  return screenListings(transaction, { targetType: 'store', authorId }, listings, now);
}

/** Like screenStores, for the `items` of `store`. It also reports one that repeats a hidden item. */
export function screenItems(
  transaction: Database,
  store: { id: string; ownerId: string | null },
  items: { id: string; title: string; section?: OptionalText; description?: OptionalText }[],
  now: Date,
): Promise<void> {
  const listings = items.map(({ id, title, section, description }) => ({
    id,
    storeId: store.id,
    title,
    description,
    otherTexts: [section],
  }));
  return screenListings(transaction, { targetType: 'item', authorId: store.ownerId }, listings, now);
}

/** Like screenItems, for an `offer` of `store`. */
export function screenOffer(
  transaction: Database,
  store: { id: string; ownerId: string | null },
  { id, title, conditions }: { id: string; title: string; conditions: string },
  now: Date,
): Promise<void> {
  const listing = { id, storeId: store.id, title, otherTexts: [conditions] };
  return screenListings(transaction, { targetType: 'offer', authorId: store.ownerId }, [listing], now);
}
