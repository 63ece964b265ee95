import { z } from "zod";
import { closeAnswerKey } from "../../http/kept-answers.js";
import { idempotencyKeySchema } from "../../http/calls.js";
import { closeEngineKey } from "../../sequencer/index.js";

const ASKING = {
  method: "POST",
  body: z.object({ key: idempotencyKeySchema.unwrap() }),
  response: z.object({ applied: z.boolean() }),
};

export const outcomeRoutes = (context) => [
  {
    ...ASKING,
    path: "/outcomes",
    summary:
      "Say whether your write under an idempotency key was applied; if not, it never will be",
    access: "trade",
    async handler({ caller, body: { key } }) {
      const applied =
        (await closeAnswerKey(context, caller, key)) ||
        (await closeEngineKey(context, caller.userId, key));

      return { applied };
    },
  },
  {
    ...ASKING,
    path: "/auth/outcomes",
    summary: "The same for a write that needs no token",
    access: "public",
    rateLimit: "signIn",
    handler: async ({ body: { key } }) => ({
      applied: await closeAnswerKey(context, undefined, key),
    }),
  },
];
