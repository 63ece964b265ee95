import { createHmac } from "node:crypto";
import { deriveKey, openKeyring, selectKeyring } from "./keyring.js";
import { seal, unseal } from "./sealing.js";

const hmac = (key, data) => createHmac("sha256", key).update(data).digest();

export class UnreadableValue extends Error {}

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
    digest: (text) => hmac(keyring.digestKey, text),

    keyCount: () => keyring.cipherKeys.length,

    /**
     * A digest cannot be made anew, so one that lasts is hashed again with each later key. Gives all its forms, from
     * the one that has been through `keyCount` keys to the newest.
     */
    formsOf(digest, keyCount = 1) {
      const forms = [digest];
      for (const key of keyring.cipherKeys.toReversed().slice(keyCount))
        forms.push(hmac(deriveKey(key, "digest"), forms.at(-1)));

      return forms;
    },

    encrypt: (plain, ownerId) => seal(keyring.cipherKeys[0], plain, ownerId),

    decrypt(sealed, ownerId) {
      for (const key of keyring.cipherKeys) {
        const plain = unseal(key, sealed, ownerId);
        if (plain) return plain;
      }
      throw new UnreadableValue("No key of this database opens that value");
    },
  };
}
