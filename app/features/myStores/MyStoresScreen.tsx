export function MyStoresScreen(): null {
  return null;
}
