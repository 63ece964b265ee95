import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { openMemory } from "./memory.js";

/**
 * The sandbox's own part of the data folder, which is another for each kind of custody. A first start that was cut
 * short served nobody, and is begun again.
 */
export function openStateFolder(dataDirectory, isOnChain) {
  const name = isOnChain ? "tare-chain-state" : "tare-state";
  const directory = path.join(dataDirectory, name);
  if (openMemory(directory, "sandbox").saved.isHalfMade)
    fs.rmSync(directory, { recursive: true, maxRetries: 5 });

  const isNew = fs.mkdirSync(directory, { recursive: true }) !== undefined;
  const memory = openMemory(directory, "sandbox");
  if (isNew)
    memory.save({
      isHalfMade: true,
      secrets: { TOKEN_SECRET: randomUUID(), ENCRYPTION_KEY: randomUUID() },
    });

  return { directory, memory };
}
