import type { Database } from '../../../database/connection.ts';
import { normalizeText } from '../textSearch/analyzer/normalization.ts';

/** One word, such as "Honey", is also part of many unrelated titles. */
const MIN_CONTAINED_WORD_COUNT = 2;
/** Unrelated items share a shorter description, such as "Fresh every day". */
const MIN_DESCRIPTION_WORD_COUNT = 5;

interface ListingWords {
  titleWords: string[];
  descriptionWords: string[];
}

export interface HiddenOriginal extends ListingWords {
  targetId: string;
  reason: string;
}

function splitWords(title: string, description?: string | null): ListingWords {
  return { titleWords: normalizeText(title).split(' '), descriptionWords: normalizeText(description ?? '').split(' ') };
}

/** Lists what administrators hid of `authorId` and have not restored. The audit log also has what was deleted since. */
export async function listHiddenOriginals(
  database: Database,
  targetType: 'item' | 'offer',
  authorId: string | null,
): Promise<HiddenOriginal[]> {
  if (authorId === null) {
    return [];
  }
  const latestDecisions = await database
    .selectFrom('adminActions')
    .distinctOn('targetId')
    .select(['targetId', 'action', 'targetTitle', 'targetDescription', 'reason'])
    .where(eb => eb.and({ authorId, targetType }))
    .where('action', 'in', ['hide', 'restore'])
    .orderBy('targetId')
    .orderBy('createdAt', 'desc')
    .execute();

  return latestDecisions.flatMap(({ targetId, action, targetTitle, targetDescription, reason }) =>
    action === 'hide' && targetTitle && reason
      ? { targetId, reason, ...splitWords(targetTitle, targetDescription) }
      : [],
  );
}

function hasTitleOf({ titleWords: originalWords }: ListingWords, { titleWords }: ListingWords): boolean {
  const isDistinctive = originalWords.length >= MIN_CONTAINED_WORD_COUNT;
  return (isDistinctive || titleWords.length === 1) && originalWords.every(word => titleWords.includes(word));
}

function hasDescriptionOf(
  { descriptionWords: originalWords }: ListingWords,
  { descriptionWords }: ListingWords,
): boolean {
  return (
    originalWords.length >= MIN_DESCRIPTION_WORD_COUNT && descriptionWords.join(' ').includes(originalWords.join(' '))
  );
}

/** Finds another, hidden listing whose title or description `listing` repeats. */
export function findHiddenOriginal(
  originals: HiddenOriginal[],
  listing: { id: string; title: string; description?: string | null },
): HiddenOriginal | undefined {
  if (originals.length === 0) {
    return undefined;
  }
  const words = splitWords(listing.title, listing.description);
  return originals.find(
    original => original.targetId !== listing.id && (hasTitleOf(original, words) || hasDescriptionOf(original, words)),
  );
}
