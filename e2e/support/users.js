import { callApi, createClient } from "../../dev/support/api-client.js";
import { TWO_FACTOR_STEP_MS } from "../../dev/support/customer.js";

const codeFor = async (sandbox, secret) =>
  (await sandbox.control.post("/two-factor-code", { secret })).code;

/** Their client signs in again when its token ends. It never refreshes, so the app may be handed the same session. */
function withClient(sandbox, user) {
  const { email, password, deviceToken, twoFactorSecret: secret } = user;
  let { accessToken } = user;

  async function getToken() {
    const { status } = await callApi(`${sandbox.urls.api}/me`, {
      token: accessToken,
    });
    if (status === 401)
      ({ accessToken } = await sandbox.api.post("/auth/login", {
        email,
        password,
        deviceToken,
      }));

    return accessToken;
  }
  const api = createClient(() => sandbox.urls.api, getToken);
  const currentCode = () => codeFor(sandbox, secret);

  return {
    ...user,
    ...api,
    currentCode,
    nextCode: () => sandbox.advanceClock(TWO_FACTOR_STEP_MS).then(currentCode),

    /** A limit order if it has a price, else a market order, in the main subaccount and the symbol's plain mode. */
    order: (order) =>
      api.post("/orders", {
        subaccountId: user.subaccountId,
        mode: order.symbol.startsWith("PERP") ? "perp" : "spot",
        type: order.price ? "limit" : "market",
        ...order,
      }),
  };
}

export const createUser = async (sandbox, options) =>
  withClient(sandbox, await sandbox.control.post("/users", options));

/** Signs in as one of a lively sandbox's test logins: "newcomer", "trader" or "staker". */
export async function signInAs(sandbox, role) {
  const { logins, password } = await sandbox.control.get("/overview");
  const { email, twoFactorSecret } = logins.find((login) =>
    login.email.startsWith(`${role}@`),
  );
  const twoFactorCode =
    twoFactorSecret && (await codeFor(sandbox, twoFactorSecret));

  const { user, ...tokens } = await sandbox.api.post("/auth/login", {
    email,
    password,
    twoFactorCode,
  });
  const { subaccounts } = await sandbox.operator.get(`/admin/users/${user.id}`);

  return withClient(sandbox, {
    ...user,
    ...tokens,
    password,
    twoFactorSecret,
    subaccountId: subaccounts[0].id,
  });
}
