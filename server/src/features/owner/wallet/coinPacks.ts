import type { CoinPack } from './schemas.ts';

/** A pack's id is also its product id in both stores. */
export const COIN_PACKS: Record<CoinPack['id'], CoinPack> = {
  coins_100: { id: 'coins_100', coins: 100, priceAmount: 4.99, currency: 'EUR' },
  coins_500: { id: 'coins_500', coins: 500, priceAmount: 19.99, currency: 'EUR' },
  coins_1200: { id: 'coins_1200', coins: 1200, priceAmount: 39.99, currency: 'EUR' },
};
