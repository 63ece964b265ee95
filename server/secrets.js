import { createHash, randomBytes, randomInt } from "node:crypto";

// No 0, 1, I, L or O, which people mistake for each other.
const READABLE_CHARACTERS = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const randomToken = () => randomBytes(32).toString("base64url");

export const randomCode = (length, characters = READABLE_CHARACTERS) =>
  Array.from({ length }, () => characters[randomInt(characters.length)]).join(
    "",
  );

/** The stored form of a `randomToken`, which is too long to guess and so needs no key or salt. */
export const hashToken = (token) => createHash("sha256").update(token).digest();

/** The first signs, and a token that any of them has signed is good. */
export const tokenSecretsOf = ({ TOKEN_SECRET, PREVIOUS_TOKEN_SECRET }) =>
  [TOKEN_SECRET, PREVIOUS_TOKEN_SECRET].filter(Boolean);
