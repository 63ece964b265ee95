import { createHmac } from "node:crypto";
import { openKeyring, selectKeyring } from "./keyring.js";
import { seal, unseal } from "./sealing.js";

/** Protects what is stored, so that a copy of the database alone gives nothing away. */
export function createVault({ config, db }) {
  let keyring;

  return {
    async open() {
      keyring = await openKeyring(db, config);
    },

    /** False once another process has changed the key. */
    isCurrent: async () => keyring.sealed.equals(await selectKeyring(db)),

    /** The stored form of a code that is short enough to guess from a plain hash. */
    digest: (text) =>
      createHmac("sha256", keyring.digestKey).update(text).digest(),

    encrypt: (plain, ownerId) => seal(keyring.cipherKeys[0], plain, ownerId),

    decrypt(sealed, ownerId) {
      for (const key of keyring.cipherKeys) {
        const plain = unseal(key, sealed, ownerId);
        if (plain) return plain;
      }
      throw new Error("No key of this database opens that value");
    },
  };
}
