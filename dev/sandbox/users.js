import { randomBytes } from "node:crypto";
import { hashPassword } from "@tare/server/users/passwords.js";
import {
  addAuthenticator,
  authenticatorCode,
  IDENTITY,
} from "../support/customer.js";
import { clientWithToken } from "./clients.js";
import { fund } from "./custody.js";
import { registerUser } from "./registration.js";

export const PASSWORD = "sandbox-pass-1";

/** A signed-in user with a verified email, funded through deposits. */
export async function createUser(
  sandbox,
  {
    email = `user-${randomBytes(6).toString("hex")}@example.com`,
    balances = {},
    kyc,
    twoFactor,
    referralCode,
    notifications,
  },
) {
  const { exchange, operator } = sandbox;
  const form = {
    email,
    passwordHash: await hashPassword(PASSWORD),
    referralCode,
  };
  const { user, accessToken, refreshToken, deviceToken } = await registerUser(
    exchange.context,
    form,
  );

  const api = clientWithToken(sandbox, accessToken);
  const subaccounts = await api.get("/subaccounts");
  const subaccountId = subaccounts.items[0].id;

  if (notifications) await api.patch("/me", { notifications });
  await fund(sandbox, balances, (coin) =>
    api.post("/deposit-addresses", { subaccountId, ...coin }),
  );
  if (kyc) {
    await api.post("/kyc", IDENTITY);
    await operator.post(`/admin/kyc/${user.id}/approve`);
  }
  const authenticator =
    twoFactor && (await addAuthenticator(exchange.context, accessToken));

  return {
    id: user.id,
    email: user.email,
    password: PASSWORD,
    referralCode: user.referralCode,
    subaccountId,
    accessToken,
    refreshToken,
    deviceToken,
    twoFactorSecret: twoFactor ? authenticator.secret : null,
  };
}

/** A funded account that a program trades through, with an API key. */
export async function createBot(sandbox, name, balances) {
  const user = await createUser(sandbox, {
    balances,
    twoFactor: true,
    notifications: { funds: { mail: false }, risk: { mail: false } },
  });
  const { subaccountId } = user;

  const api = clientWithToken(sandbox, user.accessToken);
  const { id, secret } = await api.post("/api-keys", {
    subaccountId,
    name,
    scopes: ["read", "trade"],
    twoFactorCode: authenticatorCode(user.twoFactorSecret, sandbox.clock.now()),
  });
  return { userId: user.id, subaccountId, key: { keyId: id, secret } };
}
