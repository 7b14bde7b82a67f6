export function createNativeIdentityProviders(): object {
  return {};
}
