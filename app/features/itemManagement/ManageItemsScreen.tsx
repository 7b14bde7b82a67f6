export function ManageItemsScreen(): null {
  return null;
}
