export function MyClaimsScreen(): null {
  return null;
}
