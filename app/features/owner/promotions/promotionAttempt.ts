// A member has at most one attempt on the device, and it stays until they have been shown its promotion. Every request
// until then has the same Idempotency-Key, so together they can spend coins only once.
import { nanoid } from '@reduxjs/toolkit';

import type { ApiClient } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { readMemberValue, removeMemberValue, writeMemberValue } from '../../common/session/memberStorage';

const STORAGE_NAME = 'promotionAttempt';

interface PromotionAttempt {
  idempotencyKey: string;
}

/** Resolves to the stored attempt, which is created if there is none. */
export async function openAttempt(userId: string): Promise<PromotionAttempt> {
  const attempt = (await readMemberValue<PromotionAttempt>(userId, STORAGE_NAME)) ?? { idempotencyKey: nanoid() };
  await writeMemberValue(userId, STORAGE_NAME, attempt);
  return attempt;
}

export function closeAttempt(userId: string): Promise<void> {
  return removeMemberValue(userId, STORAGE_NAME);
}

/** Resolves to `null` if there is no attempt, or if it has bought nothing. */
export async function fetchAttemptPromotion(api: ApiClient, userId: string): Promise<Schemas['Promotion'] | null> {
  const attempt = await readMemberValue<PromotionAttempt>(userId, STORAGE_NAME);
  return attempt && (await api.get('/promotions/outcome', { query: attempt })).promotion;
}
