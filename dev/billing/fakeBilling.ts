// Like a real store, it keeps each purchase across launches until the app finishes it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';

import type {
  Billing,
  PackId,
  PackPrice,
  PurchaseResult,
  StorePurchase,
} from '../../app/services/device/billing/billing';
import { requestPayment } from './paymentRequests';

const STORAGE_KEY = 'fakeBilling.unfinishedPurchases';
const APPROVAL_DELAY_MS = 10_000;
const EURO_PRICES: Record<PackId, number> = { coins_100: 4.99, coins_500: 19.99, coins_1200: 39.99 };

const updateListeners = new Set<() => void>();

function getPackPrice(packId: PackId): PackPrice {
  return { packId, amount: EURO_PRICES[packId], currency: 'EUR' };
}

async function listUnfinishedPurchases(): Promise<StorePurchase[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}

function saveUnfinishedPurchases(purchases: StorePurchase[]): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(purchases));
}

async function purchasePack(packId: PackId, buyerId: string): Promise<PurchaseResult> {
  const status = await requestPayment(getPackPrice(packId));
  if (status === 'cancelled' || status === 'declined') {
    return { status };
  }

  const transactionId = nanoid();
  const storePurchase = { transactionId, buyerId, receipt: `dev:${packId}:${buyerId}:${transactionId}` };
  await saveUnfinishedPurchases([...(await listUnfinishedPurchases()), storePurchase]);
  if (status === 'pending') {
    setTimeout(() => updateListeners.forEach(listener => listener()), APPROVAL_DELAY_MS);
    return { status };
  }
  return { status, ...storePurchase };
}

async function finishPurchase(finishedId: string): Promise<void> {
  const purchases = await listUnfinishedPurchases();
  await saveUnfinishedPurchases(purchases.filter(({ transactionId }) => transactionId !== finishedId));
}

export const fakeBilling: Billing = {
  platform: 'ios',
  canMakePayments: () => Promise.resolve(true),
  listPacks: packIds => Promise.resolve(packIds.map(getPackPrice)),
  purchasePack,
  finishPurchase,
  listUnfinishedPurchases,
  onPurchaseUpdate(listener) {
    updateListeners.add(listener);
    return () => updateListeners.delete(listener);
  },
};
