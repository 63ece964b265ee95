import { randomUUID } from "node:crypto";
import { registerUser } from "../../../dev/sandbox/registration.js";
import {
  addAuthenticator,
  authenticatorCode,
  codeInMail,
  IDENTITY,
  TWO_FACTOR_STEP_MS,
} from "../../../dev/support/customer.js";
import { hashPassword } from "../../users/passwords.js";

export { IDENTITY };

export const PASSWORD = "correct horse 42";

export const newEmail = () => `${randomUUID()}@example.com`;

/** The code in the newest mail to that address. */
export async function mailedCode(exchange, email) {
  const [newest] = await exchange.mailTo(email);
  return codeInMail(newest);
}

async function turnOnTwoFactor({ context, clock }, user) {
  const { secret, recoveryCodes } = await addAuthenticator(
    context,
    user.accessToken,
  );
  const currentCode = () => authenticatorCode(secret, clock.now());

  function nextCode() {
    clock.advance(TWO_FACTOR_STEP_MS);
    return currentCode();
  }
  return { twoFactorSecret: secret, recoveryCodes, currentCode, nextCode };
}

/** Signs up through the API. The result is an API client whose token outlasts any move of the clock. */
export async function createUser(
  exchange,
  {
    email = newEmail(),
    password = PASSWORD,
    referralCode,
    device,
    ...extras
  } = {},
) {
  const credentials = { email, password };
  await exchange.api.post("/auth/signup", {
    ...credentials,
    country: "PT",
    referralCode,
  });

  const code = await mailedCode(exchange, email);
  const signedIn = await exchange.api.post("/auth/verify-email", {
    ...credentials,
    code,
    device,
  });

  return equip(exchange, { ...credentials, ...signedIn }, extras);
}

let usualHash;

/** The same without the sign-up, whose mail and two password hashes cost more than most of what a trader then does. */
export async function addUser(
  exchange,
  { email = newEmail(), referralCode, ...extras } = {},
) {
  const signedIn = await registerUser(exchange.context, {
    email,
    referralCode,
    address: "127.0.0.1",
    passwordHash: await (usualHash ??= hashPassword(PASSWORD)),
  });

  return equip(exchange, { email, password: PASSWORD, ...signedIn }, extras);
}

async function equip(
  exchange,
  { user: profile, ...session },
  { kyc, twoFactor },
) {
  const caller = exchange.context.tokens.verify(session.accessToken);
  const freshToken = () => exchange.context.tokens.issue(caller);
  const main = await exchange.context.db.row(
    "SELECT id::text FROM subaccounts WHERE user_id = $1",
    [profile.id],
  );

  const user = {
    ...exchange.client(freshToken),
    ...session,
    id: profile.id,
    referralCode: profile.referralCode,
    subaccountId: main.id,
    freshToken,
  };

  if (twoFactor) Object.assign(user, await turnOnTwoFactor(exchange, user));
  if (kyc) {
    await user.post("/kyc", IDENTITY);
    await exchange.operator.post(`/admin/kyc/${user.id}/approve`);
  }
  return user;
}

/** An API key of a user with 2FA, as an API client. The operator grants the provider scopes. */
export async function createApiKey(
  exchange,
  user,
  { scopes = ["read", "trade"], grant, subaccountId = user.subaccountId } = {},
) {
  const request = {
    subaccountId,
    name: "Bot",
    scopes,
    twoFactorCode: user.recoveryCodes.pop(),
  };
  const { id, secret } = await user.post("/api-keys", request);
  if (grant)
    await exchange.operator.post(`/admin/api-keys/${id}/scopes`, {
      scopes: grant,
    });

  const { accessToken } = await exchange.api.post("/auth/token", {
    keyId: id,
    secret,
  });
  const caller = exchange.context.tokens.verify(accessToken);
  const freshToken = () => exchange.context.tokens.issue(caller);

  return {
    ...exchange.client(freshToken),
    id,
    secret,
    accessToken,
    freshToken,
  };
}
