// `tare custody check`: the contract of docs/custody.md, tried through the client that the exchange itself uses.

import { randomUUID } from "node:crypto";
import { askBridge, createCustody } from "../../outside/custody.js";
import { checkAddresses } from "./addresses.js";
import { describeFailure } from "./failures.js";
import { checkBalances, checkFeed } from "./feed.js";
import { checkDeposit, checkRefusal, checkWithdrawal } from "./payments.js";

// The writes have an empty body, so that nothing comes of them even if they are let in.
const ROUTES = [
  ["PUT", "/v1/addresses/check-token", {}],
  ["PUT", "/v1/withdrawals/check-token", {}],
  ["GET", "/v1/events?after="],
  ["GET", "/v1/balances"],
];

async function checkToken({ config, breach }) {
  const strangers = { "no token": undefined, "a wrong token": randomUUID() };

  for (const [method, path, body] of ROUTES) {
    for (const [which, CUSTODY_TOKEN] of Object.entries(strangers)) {
      const stranger = { ...config, CUSTODY_TOKEN };
      const { status } = await askBridge(stranger, method, path, body);

      if (![401, 403].includes(status))
        breach(
          `${method} ${path} answers ${status} to ${which}, not 401 or 403.`,
        );
    }
  }
}

function listChecks({ coin, deposit, withdrawal }) {
  return Object.entries({
    token: checkToken,
    addresses: coin && checkAddresses,
    deposit: deposit && checkDeposit,
    withdrawal: withdrawal && checkWithdrawal,
    refusal: withdrawal && checkRefusal,
    // These come last, and so also read what the payments have added.
    feed: checkFeed,
    balances: checkBalances,
  });
}

/**
 * Gives `{ ok, checks }`, each check with its `name`, whether it `ran`, and its `breaches`.
 * The `plan` may have a `coin` (`{ asset, network }`), and with it `deposit` and a `withdrawal` to try. `tell` takes
 * what a person must do, and `waitMs` is how long each payment may take.
 */
export async function checkBridge(config, plan) {
  const custody = createCustody(config);
  const checks = [];

  for (const [name, check] of listChecks(plan)) {
    const breaches = new Set();
    const breach = (text) => breaches.add(text);

    if (check)
      await check({ ...plan, config, custody, breach }).catch((error) =>
        breach(describeFailure(error)),
      );
    checks.push({ name, ran: Boolean(check), breaches: [...breaches] });
  }

  return { ok: checks.every(({ breaches }) => breaches.length === 0), checks };
}
