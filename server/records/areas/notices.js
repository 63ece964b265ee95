import { z } from "zod";
import { formatJson } from "../../formats.js";
import { describeTable } from "../table.js";
import { derive, flag, id, json, time, uuid, word } from "../types.js";

// A kind has no schema, so that its sender and its texts are all there is to it. Senders name ids `id` or `…Id`.
const idsAsText = (name, value) =>
  typeof value === "number" && /^id$|Id$/.test(name) ? String(value) : value;

export const notices = describeTable("notices", {
  title: "Notice",
  shown: {
    id,
    kind: word,
    topic: word,
    screen: word.nullable().describe("The screen of the app that it opens"),
    createdAt: time,
  },
  kept: { userId: uuid, params: json() },
  derived: {
    params: derive(z.looseObject({}), ({ params }) =>
      JSON.parse(formatJson(params), idsAsText),
    ),
    read: derive(flag, ({ read = false }) => read),
  },
});
