import type { TFunction } from 'i18next';

/** The sentence, if any, that says what an action does to open claims. An unknown `count` is `null`, and gets one. */
export function listOpenClaimWarnings(
  t: TFunction,
  effect: 'invalidation' | 'unavailability',
  count: number | null,
): string[] {
  if (count === null) {
    return [t(`claims.${effect}Warning.unknownCount`)];
  }
  return count > 0 ? [t(`claims.${effect}Warning.count`, { count })] : [];
}
