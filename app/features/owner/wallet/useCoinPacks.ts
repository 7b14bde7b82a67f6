import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ApiClient, useApi } from '../../../services/api/apiClient';
import type { Billing, PackPrice } from '../../../services/device/billing/billing';

export interface PricedPack extends PackPrice {
  coins: number;
}

async function fetchPricedPacks(api: ApiClient, billing: Billing): Promise<PricedPack[]> {
  const { data: packs, platforms } = await api.get('/wallet/packs', {});
  if (!platforms.includes(billing.platform)) {
    return [];
  }

  const prices = await billing.listPacks(packs.map(pack => pack.id));
  return packs.flatMap(({ id, coins }) => {
    const price = prices.find(({ packId }) => packId === id);
    return price ? { ...price, coins } : [];
  });
}

/** The server's packs at the store's prices. The list is empty if either of them does not sell on this device. */
export function useCoinPacks(billing: Billing): UseQueryResult<PricedPack[]> {
  const api = useApi();

  return useQuery({
    queryKey: ['pricedPacks'],
    queryFn: () => fetchPricedPacks(api, billing),
    subscribed: useIsFocused(),
  });
}

export function isBestValue(pack: PricedPack, packs: PricedPack[]): boolean {
  const otherPacks = packs.filter(otherPack => otherPack !== pack);
  return otherPacks.length > 0 && otherPacks.every(({ amount, coins }) => pack.amount / pack.coins < amount / coins);
}

/** For `missingCoins` above 0, the smallest pack that covers them, or else the largest. `packs` ascend in size. */
export function getDefaultPack(packs: PricedPack[], missingCoins: number): PricedPack | undefined {
  if (missingCoins === 0) {
    return packs.find(pack => pack.packId === 'coins_500') ?? packs[0];
  }
  return packs.find(pack => pack.coins >= missingCoins) ?? packs.at(-1);
}
