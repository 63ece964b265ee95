// With the allowlist on, withdrawals go only to saved addresses. Whatever loosens it takes a day and is mailed, so
// that the owner hears of it while the money is still there.

import { ALLOWLIST_DELAY_MS } from "@tare/rules";
import { z } from "zod";
import { input, output } from "../../../http/index.js";
import {
  changeAccount,
  reportSecurityEvent,
  spendTwoFactorCodeIfOn,
} from "../../../users/index.js";

const Allowlist = z
  .object({
    enabled: z.boolean(),
    endsAt: output.time.nullable().describe("Once it has been turned off"),
  })
  .meta({ id: "Allowlist" });

export const reportChange = (context, tx, actor, kind, params) =>
  reportSecurityEvent(context, tx, actor, kind, params, "AddressBook");

export async function readAllowlist({ db, clock }, userId, tx = db) {
  const row = await tx.row(
    "SELECT ends_at FROM allowlists WHERE user_id = $1 AND (ends_at IS NULL OR ends_at > $2)",
    [userId, new Date(clock.now())],
  );

  return { enabled: Boolean(row), endsAt: row?.endsAt ?? null };
}

async function turnOn(context, tx, actor) {
  const changed = await tx.row(
    `INSERT INTO allowlists (user_id) VALUES ($1)
     ON CONFLICT (user_id) DO UPDATE SET ends_at = NULL WHERE allowlists.ends_at IS NOT NULL
     RETURNING user_id`,
    [actor.userId],
  );

  if (changed) await reportChange(context, tx, actor, "allowlist_on");
}

async function turnOff(context, tx, actor) {
  const endsAt = new Date(
    context.clock.now() + ALLOWLIST_DELAY_MS,
  ).toISOString();
  const changed = await tx.row(
    "UPDATE allowlists SET ends_at = $2 WHERE user_id = $1 AND ends_at IS NULL RETURNING user_id",
    [actor.userId, endsAt],
  );

  if (changed)
    await reportChange(context, tx, actor, "allowlist_off", { endsAt });
}

export const allowlistRoutes = (context) => [
  {
    method: "GET",
    path: "/allowlist",
    summary: "Show whether withdrawals go only to your address book",
    access: "session",
    response: Allowlist,
    handler: ({ caller }) => readAllowlist(context, caller.userId),
  },
  {
    method: "PUT",
    path: "/allowlist",
    summary:
      "Turn the allowlist on at once or, with a 2FA code, off in 24 hours",
    access: "session",
    keepsAnswer: true,
    body: z.object({ enabled: z.boolean(), twoFactorCode: input.optionalCode }),
    response: Allowlist,
    async handler(call) {
      const { enabled, twoFactorCode: code } = call.body;
      if (!enabled)
        await spendTwoFactorCodeIfOn(context, { ...call.caller, code });

      return changeAccount(call, async (tx, actor) => {
        await (enabled ? turnOn : turnOff)(context, tx, actor);
        return readAllowlist(context, actor.userId, tx);
      });
    },
  },
];
