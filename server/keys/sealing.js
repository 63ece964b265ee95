import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The result opens only for the same `ownerId`, so it cannot be moved to another user's row. */
export function seal(key, plain, ownerId) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(
    Buffer.from(ownerId),
  );

  return Buffer.concat([
    nonce,
    cipher.update(plain),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Gives null if it was sealed with another key, or for another owner. */
export function unseal(key, sealed, ownerId) {
  const decipher = createDecipheriv(
    CIPHER,
    key,
    sealed.subarray(0, NONCE_BYTES),
  )
    .setAAD(Buffer.from(ownerId))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));

  try {
    return Buffer.concat([plain, decipher.final()]);
  } catch {
    return null;
  }
}
