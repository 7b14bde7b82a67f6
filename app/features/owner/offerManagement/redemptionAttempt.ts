// A confirmation is stored until its outcome has been shown, so that a retry, also from a new scan or launch, can tell
// this cashier's redemption from someone else's.
import { millisecondsInMinute } from 'date-fns/constants';

import { readMemberValue, removeMemberValue, writeMemberValue } from '../../common/session/memberStorage';

/** After this time, the code is taken to be shown for a second purchase. */
const RECOVERY_PERIOD_MS = 10 * millisecondsInMinute;

interface RedemptionAttempt {
  idempotencyKey: string;
  sentAtMs: number;
}

function getStorageName(claimId: string): string {
  return `redemption.${claimId}`;
}

/** Returns the idempotency key for redeeming the claim: that of an open attempt, or else `newKey`. */
export async function openAttempt(userId: string, claimId: string, newKey: string): Promise<string> {
  const earlierAttempt = await readMemberValue<RedemptionAttempt>(userId, getStorageName(claimId));
  const idempotencyKey = earlierAttempt?.idempotencyKey ?? newKey;
  await writeMemberValue(userId, getStorageName(claimId), { idempotencyKey, sentAtMs: Date.now() });
  return idempotencyKey;
}

export async function findRecentAttemptKey(userId: string, claimId: string): Promise<string | null> {
  const attempt = await readMemberValue<RedemptionAttempt>(userId, getStorageName(claimId));
  return attempt && Date.now() - attempt.sentAtMs < RECOVERY_PERIOD_MS ? attempt.idempotencyKey : null;
}

export function closeAttempt(userId: string, claimId: string): Promise<void> {
  return removeMemberValue(userId, getStorageName(claimId));
}
