export function StoreDetailScreen(): null {
  return null;
}
