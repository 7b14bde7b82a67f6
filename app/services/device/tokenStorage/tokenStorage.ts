/** Secure storage for bearer tokens. */
export interface TokenStorage {
  readToken: () => Promise<string | null>;
  /** `null` deletes the stored token. */
  writeToken: (token: string | null) => Promise<void>;
  /** The tokens of sign-outs that have not reached the server. */
  readUnrevokedTokens: () => Promise<string[]>;
  writeUnrevokedTokens: (tokens: string[]) => Promise<void>;
}
