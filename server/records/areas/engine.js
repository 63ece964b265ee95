import { describeTable } from "../table.js";
import { amount, integer, text, time, uuid, word } from "../types.js";

export const settings = describeTable("settings", {
  key: ["name"],
  live: "true",
  kept: { name: word, value: amount },
});

export const checkpoints = describeTable("checkpoints", {
  key: ["name"],
  live: "true",
  kept: { name: text, value: text },
});

export const idempotencyKeys = describeTable("idempotencyKeys", {
  kept: { id: uuid, fingerprint: uuid, createdAt: time, result: text },
});

export const batchKeys = describeTable("batchKeys", {
  key: ["slot"],
  kept: { slot: integer, sequence: integer, leaseId: uuid, keys: text },
});
