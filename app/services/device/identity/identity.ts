export interface GoogleCredential {
  idToken: string;
}

export interface AppleCredential {
  idToken: string;
  /** The raw value; `idToken` holds its SHA-256. */
  nonce: string;
  authorizationCode: string;
  /** Empty except at the first sign-in. */
  displayName: string;
}

export interface IdentityProvider<Credential> {
  /** Shows the provider's own dialog. Resolves to `null` if the user cancels it. */
  requestCredential: () => Promise<Credential | null>;
}

/** A provider is absent if this build is not configured for it or this device does not support it. */
export interface IdentityProviders {
  apple?: IdentityProvider<AppleCredential>;
  google?: IdentityProvider<GoogleCredential>;
}
