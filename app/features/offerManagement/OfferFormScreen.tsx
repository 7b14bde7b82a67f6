export function OfferFormScreen(): null {
  return null;
}
