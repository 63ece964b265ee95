import { authenticatorCode } from "../../support/customer.js";
import { COINS } from "../listings.js";
import { PASSWORD } from "../users.js";

const SHOWN_ADDRESSES = 50;

function customerAddresses({ exchange, memory }) {
  const { providers, traders = [] } = memory.saved;

  return exchange.context.db.rows(
    `SELECT email, asset, network, address, memo
     FROM deposit_addresses
       JOIN subaccounts ON subaccounts.id = account_id
       JOIN users ON users.id = user_id
     WHERE user_id <> ALL($1)
     ORDER BY account_id DESC, asset DESC, network LIMIT $2`,
    [[...providers, ...traders].map(({ userId }) => userId), SHOWN_ADDRESSES],
  );
}

/** All that the preview's panel shows, but for the mail. */
export async function readOverview(sandbox) {
  const { clock, custodian, exchange, market, memory } = sandbox;

  return {
    now: new Date(clock.now()).toISOString(),
    api: exchange.url,
    admin: exchange.adminUrl,
    prices: Object.fromEntries(
      COINS.map(({ asset }) => [asset, market.prices[asset] ?? null]),
    ),
    withdrawals: custodian.withdrawalMode(),
    chain: sandbox.chain,
    logins: memory.saved.logins ?? [],
    password: PASSWORD,
    operators: memory.saved.operators.map((login) => ({
      ...login,
      code: authenticatorCode(login.twoFactorSecret, clock.now()),
    })),
    operatorToken: memory.saved.operatorToken,
    addresses: await customerAddresses(sandbox),
    identities: await exchange.context.db.rows(
      "SELECT email FROM users WHERE kyc_status = 'pending' ORDER BY email",
    ),
  };
}
