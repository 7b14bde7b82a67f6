import { buildConfig } from '../../config/buildConfig';
import type { IdentityProviders } from './identity';
import { createNativeAppleProvider } from './nativeAppleProvider';
import { createNativeGoogleProvider } from './nativeGoogleProvider';

export function createNativeIdentityProviders(): IdentityProviders {
  return { apple: createNativeAppleProvider(buildConfig), google: createNativeGoogleProvider(buildConfig) };
}
