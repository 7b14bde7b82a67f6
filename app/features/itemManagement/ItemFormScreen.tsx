export function ItemFormScreen(): null {
  return null;
}
