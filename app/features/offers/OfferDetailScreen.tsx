export function OfferDetailScreen(): null {
  return null;
}
