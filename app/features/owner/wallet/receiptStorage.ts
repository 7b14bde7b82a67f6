// The queue is not a Redux slice, because a write has to be awaited before its receipt is sent. Each receipt has its
// own key, so concurrent writes cannot overwrite one another.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorePurchase } from '../../../services/device/billing/billing';

const KEY_PREFIX = 'receipt.';

export interface QueuedReceipt extends StorePurchase {
  /** Absent for a purchase that is known only from `Billing.listUnfinishedPurchases`. */
  orderId?: string;
}

function getKeyPrefix(buyerId: StorePurchase['buyerId']): string {
  return `${KEY_PREFIX}${buyerId}.`;
}

function getKey({ buyerId, transactionId }: StorePurchase): string {
  return getKeyPrefix(buyerId) + transactionId;
}

/** Keeps an entry that is already queued, along with its `orderId`. */
export async function saveReceipt(queuedReceipt: QueuedReceipt): Promise<void> {
  const key = getKey(queuedReceipt);
  if ((await AsyncStorage.getItem(key)) === null) {
    await AsyncStorage.setItem(key, JSON.stringify(queuedReceipt));
  }
}

export function removeReceipt(queuedReceipt: QueuedReceipt): Promise<void> {
  return AsyncStorage.removeItem(getKey(queuedReceipt));
}

export async function listReceipts(buyerId: string): Promise<QueuedReceipt[]> {
  const keys = await AsyncStorage.getAllKeys();
  const valuesByKey = await AsyncStorage.getMany(keys.filter(key => key.startsWith(getKeyPrefix(buyerId))));
  return Object.values(valuesByKey).flatMap(value => (value === null ? [] : (JSON.parse(value) as QueuedReceipt)));
}
