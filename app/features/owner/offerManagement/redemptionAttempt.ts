// A confirmation is stored until its outcome has been shown, so that a retry, also from a new scan or launch, can tell
// this cashier's redemption from someone else's.
import { nanoid } from '@reduxjs/toolkit';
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

/** Returns the idempotency key for redeeming the claim, which is that of an open attempt if there is one. */
export async function openAttempt(userId: string, claimId: string): Promise<string> {
  const earlierAttempt = await readMemberValue<RedemptionAttempt>(userId, getStorageName(claimId));
  const attempt: RedemptionAttempt = {
    idempotencyKey: earlierAttempt?.idempotencyKey ?? nanoid(),
    sentAtMs: Date.now(),
  };
  await writeMemberValue(userId, getStorageName(claimId), attempt);
  return attempt.idempotencyKey;
}

export async function hasRecentAttempt(userId: string, claimId: string): Promise<boolean> {
  const attempt = await readMemberValue<RedemptionAttempt>(userId, getStorageName(claimId));
  return attempt !== null && Date.now() - attempt.sentAtMs < RECOVERY_PERIOD_MS;
}

export function closeAttempt(userId: string, claimId: string): Promise<void> {
  return removeMemberValue(userId, getStorageName(claimId));
}
