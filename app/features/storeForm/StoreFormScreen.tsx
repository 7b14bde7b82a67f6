export function StoreFormScreen(): null {
  return null;
}
