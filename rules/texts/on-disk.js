import { readdirSync, readFileSync } from "node:fs";

const FOLDER = new URL(".", import.meta.url);

export const textFiles = readdirSync(FOLDER, { recursive: true })
  .filter((path) => path.endsWith(".json"))
  .map((path) => [path, JSON.parse(readFileSync(new URL(path, FOLDER)))]);
