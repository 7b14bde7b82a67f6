export function OffersScreen(): null {
  return null;
}
