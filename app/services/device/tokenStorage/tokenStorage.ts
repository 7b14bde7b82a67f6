/** Secure storage for the bearer token. */
export interface TokenStorage {
  readToken: () => Promise<string | null>;
  /** `null` deletes the stored token. */
  writeToken: (token: string | null) => Promise<void>;
}
