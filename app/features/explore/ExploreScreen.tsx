export function ExploreScreen(): null {
  return null;
}
