import { normalizeName, phraseProblem } from "@tare/rules";
import { z } from "zod";
import { input, output, paging } from "../../http/index.js";
import { pageOfPeriod } from "../../periods.js";
import {
  changeAccount,
  confirmOwner,
  fields,
  loadUser,
  lockAccount,
  reportSecurityEvent,
  User,
} from "../../users/index.js";

const SecurityEvent = z
  .object({
    id: output.id,
    kind: z.string(),
    params: z.record(z.string(), z.unknown()),
    device: z.string().nullable(),
    address: z.string().nullable(),
    byOperator: z.boolean(),
    createdAt: output.time,
  })
  .meta({ id: "SecurityEvent" });

const listEvents = (db, userId, { group, ...query }) =>
  pageOfPeriod(db, query, {
    rows: "security_events WHERE user_id = $1",
    owner: userId,
    filter: "($2::boolean IS NULL OR is_sign_in = $2)",
    values: [group && group === "sign_ins"],
  });

async function setPhrase(context, call) {
  const { phrase, ...proof } = call.body;
  await confirmOwner(context, { ...proof, ...call.caller });

  return changeAccount(call, async (tx, actor) => {
    await tx.query("UPDATE users SET anti_phishing_phrase = $2 WHERE id = $1", [
      actor.userId,
      phrase,
    ]);
    await reportSecurityEvent(
      context,
      tx,
      actor,
      phrase ? "phrase_set" : "phrase_removed",
    );
    return loadUser(context, actor.userId, tx);
  });
}

export const protectionRoutes = (context) => [
  {
    method: "GET",
    path: "/security-log",
    summary:
      "List sign-ins and changes to the account's security, newest first",
    access: "session",
    query: z.object({
      group: z.enum(["sign_ins", "changes"]).optional(),
      ...input.period,
      ...paging(),
    }),
    response: output.list(SecurityEvent),
    handler: ({ caller, query }) =>
      listEvents(context.db, caller.userId, query),
  },
  {
    method: "PUT",
    path: "/me/anti-phishing-phrase",
    summary:
      "Set the phrase that every mail shows, or remove it with null. No route gives it back",
    access: "session",
    rateLimit: "heavy",
    keepsAnswer: true,
    body: z.object({
      phrase: input.ruled(phraseProblem, normalizeName).nullable(),
      password: fields.password,
      twoFactorCode: input.optionalCode,
    }),
    response: User,
    handler: (call) => setPhrase(context, call),
  },
  {
    // It asks for no proof: its user may have just lost the authenticator, and a lock takes nothing out.
    method: "POST",
    path: "/me/lock",
    summary:
      "End all sessions and API keys and stop withdrawals, until an operator unlocks the account",
    access: "session",
    rateLimit: "lock",
    keepsAnswer: true,
    response: output.nothing,
    handler: (call) =>
      changeAccount(call, (tx, actor) => lockAccount(context, tx, actor)),
  },
];
