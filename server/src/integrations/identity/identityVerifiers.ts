export type IdentityVerifiers = object;

export const identityConfigShape = {};

export function createIdentityVerifiers(_config: object): IdentityVerifiers {
  return {};
}
