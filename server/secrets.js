import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  randomInt,
} from "node:crypto";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

// No 0, 1, I, L or O, which people mistake for each other.
const READABLE_CHARACTERS = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const randomToken = () => randomBytes(32).toString("base64url");

export const randomCode = (length, characters = READABLE_CHARACTERS) =>
  Array.from({ length }, () => characters[randomInt(characters.length)]).join(
    "",
  );

/** The stored form of a `randomToken`, which is too long to guess and so needs no key or salt. */
export const hashToken = (token) => createHash("sha256").update(token).digest();

/** Protects what is stored, so that a copy of the database alone gives nothing away. */
export function createVault(masterKey) {
  const deriveKey = (purpose) =>
    Buffer.from(hkdfSync("sha256", masterKey, "", purpose, 32));
  const cipherKey = deriveKey("encrypt");
  const digestKey = deriveKey("digest");

  return {
    /** The stored form of a code that is short enough to guess from a plain hash. */
    digest: (text) => createHmac("sha256", digestKey).update(text).digest(),

    /** The result opens only for the same `ownerId`, so it cannot be moved to another user's row. */
    encrypt(plain, ownerId) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, cipherKey, nonce).setAAD(
        Buffer.from(ownerId),
      );
      return Buffer.concat([
        nonce,
        cipher.update(plain),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },

    decrypt(sealed, ownerId) {
      const decipher = createDecipheriv(
        CIPHER,
        cipherKey,
        sealed.subarray(0, NONCE_BYTES),
      )
        .setAAD(Buffer.from(ownerId))
        .setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]);
    },
  };
}
