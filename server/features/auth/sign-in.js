import { notFound, Refusal } from "@tare/rules";
import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { limitGuesses } from "../../users/attempts.js";
import { changeAccount } from "../../users/changes.js";
import { distrustSessionDevice, isTrustedDevice } from "../../users/devices.js";
import { endSessions } from "../../users/ending.js";
import { isRightPassword, passwordCounter } from "../../users/passwords.js";
import { accountLocked } from "../../users/safeguards.js";
import {
  logSecurityEvent,
  reportSecurityEvent,
} from "../../users/security-log.js";
import { fields, SignedIn, Tokens } from "../../users/schemas.js";
import {
  invalidCredentials,
  listSessions,
  refreshSession,
  startSession,
} from "./sessions.js";
import { findSignup, resendCodeIfExpired } from "./sign-up.js";
import { spendTwoFactorCodeIfOn } from "../../users/two-factor-codes.js";
import { ensureMainSubaccount, findLogin } from "../../users/users.js";

const Session = z
  .object({
    id: output.uuid,
    device: z.object({
      name: z.string().nullable(),
      os: z.string().nullable(),
      rooted: z.boolean(),
    }),
    address: z.string().nullable(),
    current: z.boolean(),
    createdAt: output.time,
    lastSeenAt: output.time,
  })
  .meta({ id: "Session" });

async function judgePassword(context, login, credentials) {
  if (await isRightPassword(login?.passwordHash, credentials.password))
    return "right";

  // Anyone can start a sign-up for any address, so its password neither counts as wrong nor clears the count.
  return (await findSignup(context, credentials)) ? "unverified" : "wrong";
}

async function checkCredentials(context, { email, password }, origin) {
  const login = await findLogin(context.db, email);
  const verdict = await judgePassword(context, login, { email, password });

  await limitGuesses(context, passwordCounter(email), async (tx) => {
    if (verdict === "wrong")
      await logSecurityEvent(
        context,
        tx,
        { ...origin, userId: login?.id },
        "wrong_password",
      );
    return verdict;
  });

  if (verdict === "wrong") throw invalidCredentials();
  if (verdict === "unverified") {
    await resendCodeIfExpired(context, email);
    throw new Refusal("email_not_verified");
  }
  if (login.lockedAt) throw accountLocked(context);
  return login;
}

async function checkTwoFactorCode(context, actor, code) {
  try {
    await spendTwoFactorCodeIfOn(context, { ...actor, code });
  } catch (error) {
    if (error.code === "two_factor_invalid")
      await logSecurityEvent(
        context,
        context.db,
        actor,
        "wrong_two_factor_code",
      );
    throw error;
  }
}

async function signIn(context, { body, address, commit }) {
  const { twoFactorCode, deviceToken, device } = body;
  const login = await checkCredentials(context, body, { device, address });
  const actor = { userId: login.id, device, address };
  await ensureMainSubaccount(context, login.id);

  if (await isTrustedDevice(context, login.id, deviceToken)) {
    return commit(async (tx) => {
      await logSecurityEvent(context, tx, actor, "signed_in");
      return startSession(context, tx, login, { ...actor, deviceToken });
    });
  }

  await checkTwoFactorCode(context, actor, twoFactorCode);
  return commit(async (tx) => {
    // The device's name is the intruder's own text, so it stays out of the mail.
    await reportSecurityEvent(context, tx, actor, "new_device", { address });
    return startSession(context, tx, login, actor);
  });
}

// The device may be lost with the password saved on it, so it must show a 2FA code again.
const signOutDevice = (context, call) =>
  changeAccount(call, async (tx, actor) => {
    const sessionId = call.params.id;
    const [ended] = await endSessions(context, tx, {
      userId: actor.userId,
      sessionId,
    });
    if (!ended) throw notFound("session");

    await distrustSessionDevice(tx, sessionId);
    await logSecurityEvent(context, tx, actor, "device_signed_out");
  });

export const signInRoutes = (context) => [
  {
    method: "POST",
    path: "/auth/login",
    summary: "Sign in",
    access: "public",
    rateLimit: "signIn",
    keepsAnswer: true,
    body: z.object({
      email: fields.email,
      password: fields.password,
      twoFactorCode: input.optionalCode,
      deviceToken: fields.token.nullish(),
      device: fields.device,
    }),
    response: SignedIn,
    handler: (call) => signIn(context, call),
  },
  {
    method: "POST",
    path: "/auth/refresh",
    summary: "Swap a refresh token for new tokens",
    access: "public",
    body: z.object({ refreshToken: z.string() }),
    response: Tokens,
    handler: ({ body, address }) =>
      refreshSession(context, { ...body, address }),
  },
  {
    method: "POST",
    path: "/auth/logout",
    summary: "Sign out",
    access: "session",
    response: output.nothing,
    async handler({ caller }) {
      await endSessions(context, context.db, caller);
    },
  },
  {
    method: "GET",
    path: "/sessions",
    summary: "List the signed-in devices",
    access: "session",
    response: output.list(Session),
    handler: async ({ caller }) => toList(await listSessions(context, caller)),
  },
  {
    method: "DELETE",
    path: "/sessions/{id}",
    summary: "Sign a device out",
    access: "session",
    keepsAnswer: true,
    params: z.object({ id: input.uuid }),
    response: output.nothing,
    handler: (call) => signOutDevice(context, call),
  },
];
