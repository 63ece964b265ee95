import { existsSync, readFileSync } from "node:fs";
import dotenv from "dotenv";

const FILE = ".env";
const NOT_UTF8 = /[\0\uFFFD]/;

// To a shell this # is part of the value, and to dotenv the start of a comment.
const BARE_HASH = /^\s*(?:export\s+)?(\w+)[ \t]*=(?:[ \t]*[^\s'"`#]\S*)?#/gm;

/** Adds the variables in the working folder's `.env` to those that are set already. */
export function loadEnvironmentFile(environment) {
  if (!existsSync(FILE)) return;

  const text = readFileSync(FILE, "utf8");
  if (NOT_UTF8.test(text)) throw new Error(`Save ${FILE} as UTF-8.`);

  for (const [, name] of text.matchAll(BARE_HASH)) {
    if (name in environment) continue;

    throw new Error(
      `${name} in ${FILE} has a "#". Put the value in single quotes or, if a comment starts there, a space before it.`,
    );
  }

  for (const [name, value] of Object.entries(dotenv.parse(text)))
    environment[name] ??= value;
}
