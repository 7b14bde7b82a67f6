export function ItemDetailScreen(): null {
  return null;
}
