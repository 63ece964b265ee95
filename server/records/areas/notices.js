import { describeTable } from "../table.js";
import { id, json, time, uuid, word } from "../types.js";

export const notices = describeTable("notices", {
  kept: { id, userId: uuid, kind: word, details: json(), createdAt: time },
});
