export function ManageOffersScreen(): null {
  return null;
}
