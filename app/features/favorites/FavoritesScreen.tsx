export function FavoritesScreen(): null {
  return null;
}
