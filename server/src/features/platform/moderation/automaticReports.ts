import type { Database } from '../../../database/connection.ts';
import { readEvidence } from './reportEvidence.ts';
import type { ModerationTarget } from './targets.ts';

export const AUTOMATIC_REASONS = ['link', 'listed_word', 'rating_burst', 'hidden_copy'] as const;

interface AutomaticReport extends ModerationTarget {
  reason: (typeof AUTOMATIC_REASONS)[number];
  /** Shown untranslated, such as the word that matched. */
  note?: string;
}

/** Reports a target in the server's name, after the write that stores it. A target has one open report per reason. */
export async function raiseReport(
  transaction: Database,
  { reason, note, ...target }: AutomaticReport,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('reports')
    .values({ ...(await readEvidence(transaction, target)), reason, note, isAutomatic: true, createdAt: now })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
