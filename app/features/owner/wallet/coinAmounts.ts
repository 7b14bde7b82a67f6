import { isolateLtr } from '../../../i18n/bidi';

export function formatCoinChange(coins: number): string {
  return isolateLtr(coins < 0 ? `−${-coins}` : `+${coins}`);
}

export function formatCoinBalance(coins: number): string {
  return coins < 0 ? formatCoinChange(coins) : String(coins);
}
