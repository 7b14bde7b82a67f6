import { compactDecrypt, CompactEncrypt } from 'jose';

/** A JWE has dots, and a Base32 secret has none. */
function isEncrypted(storedSecret: string): boolean {
  return storedSecret.includes('.');
}

/** Returns the value for `second_factors.secret`: a JWE, or `secret` itself if there is no `encryptionKey`. */
export async function encryptSecret(secret: string, encryptionKey: Uint8Array | undefined): Promise<string> {
  if (!encryptionKey) {
    return secret;
  }
  return new CompactEncrypt(Buffer.from(secret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(encryptionKey);
}

/** Also reads a secret that was stored before `encryptionKey` was set. */
export async function decryptSecret(storedSecret: string, encryptionKey: Uint8Array | undefined): Promise<string> {
  if (!isEncrypted(storedSecret)) {
    return storedSecret;
  }
  if (!encryptionKey) {
    throw new Error('The TOTP secret is encrypted, and TOTP_ENCRYPTION_KEY is not set');
  }
  const { plaintext } = await compactDecrypt(storedSecret, encryptionKey).catch((cause: unknown) => {
    throw new Error('The TOTP secret was encrypted with another TOTP_ENCRYPTION_KEY', { cause });
  });
  return Buffer.from(plaintext).toString();
}
