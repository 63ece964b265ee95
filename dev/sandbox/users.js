import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { SECOND_MS } from "@tare/rules";
import { registerUser } from "@tare/server/features/auth/index.js";
import { TOTP } from "otpauth";
import { createClient } from "./api.js";
import { fund } from "./custody.js";

export const PASSWORD = "sandbox-pass-1";

const TWO_FACTOR_STEP_MS = 30 * SECOND_MS;
const { data: PHOTO } = JSON.parse(
  readFileSync(new URL("../app/standIns/specimenPhoto.json", import.meta.url)),
);
const IDENTITY = {
  legalName: "Sandbox Customer",
  dateOfBirth: "1980-01-01",
  documentType: "passport",
  photos: { front: PHOTO, selfie: PHOTO },
};

export const twoFactorCode = (secret, timestamp) =>
  new TOTP({ secret }).generate({ timestamp });

async function turnOnTwoFactor({ clock }, api) {
  const { secret } = await api.post("/auth/2fa/setup");

  // The previous step's code is still good, and leaves the current one unspent. It fails if a step ends on the way.
  const verify = () =>
    api.post("/auth/2fa/verify", {
      code: twoFactorCode(secret, clock.now() - TWO_FACTOR_STEP_MS),
    });
  await verify().catch(verify);

  return secret;
}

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
  const form = { email, password: PASSWORD, country: "PT", referralCode };
  const { user, accessToken, refreshToken, deviceToken } = await registerUser(
    exchange.context,
    form,
  );

  const api = createClient(
    () => exchange.url,
    () => accessToken,
  );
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
  const twoFactorSecret = twoFactor
    ? await turnOnTwoFactor(sandbox, api)
    : null;

  return {
    id: user.id,
    email: user.email,
    password: PASSWORD,
    referralCode: user.referralCode,
    subaccountId,
    accessToken,
    refreshToken,
    deviceToken,
    twoFactorSecret,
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

  const { id, secret } = await createClient(
    () => sandbox.exchange.url,
    () => user.accessToken,
  ).post("/api-keys", {
    subaccountId,
    name,
    scopes: ["read", "trade"],
    twoFactorCode: twoFactorCode(user.twoFactorSecret, sandbox.clock.now()),
  });
  return { userId: user.id, subaccountId, key: { keyId: id, secret } };
}
