export function buildSearchPath(resource: 'stores' | 'ratings', searchText: string): string {
  return `/${resource}?${new URLSearchParams({ filter: JSON.stringify({ q: searchText }) })}`;
}
