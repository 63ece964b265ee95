// What makes a request valid, beyond what its schema can say.

import { authenticatorCode } from "../../../../dev/support/customer.js";
import {
  IDENTITY,
  mailedCode,
  newEmail,
  PASSWORD,
} from "../../support/index.js";
import { SPOT } from "../../support/trading.js";
import { ADDRESSES } from "../../wallet/support.js";
import { buildInput } from "./operations.js";

const BY_FIELD = {
  ...IDENTITY,
  symbol: SPOT,
  quantity: "0.5",
  price: "99",
  amount: "20",
  cap: "5000000",
  asset: "USDT",
  network: "tron",
  address: ADDRESSES.tron,
  name: "Sample",
  reason: "A sample",
  country: "PT",
  blockedCountries: ["KP"],
  title: "A sample",
  submissionId: "1",
  text: ADDRESSES.ethereum,
  password: PASSWORD,
  currentPassword: PASSWORD,
  newPassword: "another horse 43",
  phrase: "Blue kettle",
  addresses: ["203.0.113.0/24"],
  emailCode: "123456",
  code: "123456",
  ids: ["1"],
  enabled: true,
  secret: "unknown",
  invitation: "unknown",
  key: "never-sent",
  timeoutMs: 600_000,
  tickSize: "0.01",
  lotSize: "0.001",
  minNotional: "10",
  withdrawalFee: "1",
  minWithdrawal: "10",
  decimals: 6,
  confirmations: 2,
};

const CONVERSION = { from: "USDT", to: "SOL", minReceive: "0.1" };

const BY_OPERATION = {
  "POST /conversions": () => CONVERSION,
  "POST /conversions/batch": () => CONVERSION,
  "POST /recurring-buys": () => ({ asset: "SOL", amount: "900000" }),
  "PATCH /recurring-buys/{id}": () => ({ paused: true }),
  "PATCH /orders/{id}": () => ({ triggerPrice: "121", price: undefined }),
  "GET /subaccounts/{id}/limits": ({ subaccountId }) => ({ id: subaccountId }),
  "POST /orders/batch": ({ ids }) => ({ cancel: [ids["/orders"]] }),
  "POST /positions/close": ({ ids }) => ({
    positions: [{ id: ids["/positions"] }],
  }),
  "POST /positions/{id}/stops": () => ({ triggerPrice: "90" }),
  "GET /positions/{id}/liquidation": ({ liquidatedId }) => ({
    id: liquidatedId,
  }),
  "POST /admin/house/transfers": () => ({ to: "insurance" }),
  "POST /admin/deposits/{id}/resolve": () => ({ to: "insurance" }),
  "PUT /admin/settings/{name}": () => ({ name: "stakingApr", value: "0.05" }),
};

export function validInput(operation, user) {
  const { ids = {} } = user;
  const collection = operation.path.match(/(\/[\w-]+)\/\{id\}/)?.[1];

  const values = {
    ...BY_FIELD,
    id: ids[collection] ?? "1",
    user: user.id,
    email: user.email,
    newEmail: newEmail(),
    refreshToken: user.refreshToken,
    subaccountId: user.subaccountId,
    fromSubaccountId: user.subaccountId,
    toSubaccountId: ids["/subaccounts"],
    orderId: ids["/orders"] ?? "1",
    keyId: ids["/api-keys"],
    twoFactorCode: user.recoveryCodes?.at(-1),
    ...user.values,
    ...BY_OPERATION[operation.name]?.(user),
  };
  return buildInput(operation, values);
}

/** For the operations that an established customer has left behind: a user who can carry them out. */
export const NEWCOMERS = {
  "POST /kyc": (exchange) => exchange.createUser(),
  "DELETE /me": (exchange) => exchange.createUser(),
  "POST /auth/2fa/setup": (exchange) => exchange.createUser(),

  async "POST /auth/2fa/verify"(exchange) {
    const user = await exchange.createUser();
    const { secret } = await user.post("/auth/2fa/setup", {
      password: PASSWORD,
    });
    const code = authenticatorCode(secret, exchange.clock.now());
    const emailCode = await mailedCode(exchange, user.email);

    return { ...user, values: { code, emailCode } };
  },

  async "POST /auth/email/change"(exchange) {
    const user = await exchange.createUser({ twoFactor: true });
    const wanted = { newEmail: newEmail() };
    await user.post("/auth/email/request", { ...wanted, password: PASSWORD });
    const code = await mailedCode(exchange, wanted.newEmail);

    return { ...user, values: { ...wanted, code } };
  },
};
