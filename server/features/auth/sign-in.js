import { notFound, Refusal } from "@tare/rules";
import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { distrustSessionDevice, isTrustedDevice } from "../../users/devices.js";
import { endSessions } from "../../users/ending.js";
import { tryPassword } from "../../users/passwords.js";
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

async function checkCredentials(context, { email, password }) {
  const login = await findLogin(context.db, email);
  if (
    await tryPassword(context, {
      email,
      password,
      passwordHash: login?.passwordHash,
    })
  )
    return login;

  // Anyone can start a sign-up for any address, so its password has still counted as a wrong one.
  if (!(await findSignup(context, { email, password })))
    throw invalidCredentials();

  await resendCodeIfExpired(context, email);
  throw new Refusal("email_not_verified");
}

async function signIn(
  context,
  { twoFactorCode, deviceToken, device, ...credentials },
  address,
) {
  const login = await checkCredentials(context, credentials);
  await ensureMainSubaccount(context, login.id);

  if (await isTrustedDevice(context, login.id, deviceToken)) {
    return startSession(context, login, { device, address, deviceToken });
  }

  await spendTwoFactorCodeIfOn(context, {
    userId: login.id,
    code: twoFactorCode,
  });
  return startSession(context, login, { device, address });
}

// The device may be lost with the password saved on it, so it must show a 2FA code again.
const signOutDevice = (context, userId, sessionId) =>
  context.db.transaction(async (tx) => {
    const endedCount = await endSessions(context, tx, { userId, sessionId });
    if (endedCount === 0) throw notFound("session");
    await distrustSessionDevice(tx, sessionId);
  });

export const signInRoutes = (context) => [
  {
    method: "POST",
    path: "/auth/login",
    summary: "Sign in",
    access: "public",
    rateLimit: "signIn",
    body: z.object({
      email: fields.email,
      password: fields.password,
      twoFactorCode: input.optionalCode,
      deviceToken: fields.token.nullish(),
      device: fields.device,
    }),
    response: SignedIn,
    handler: ({ body, address }) => signIn(context, body, address),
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
    params: z.object({ id: input.uuid }),
    response: output.nothing,
    handler: ({ caller, params }) =>
      signOutDevice(context, caller.userId, params.id),
  },
];
