import { formatUnits, ONE, RECOVERY_CODE_LENGTH } from "@tare/rules";
import { digestOfCode } from "../../../users/recovery-codes.js";
import { randomCode } from "../../../secrets.js";
import { waitFor } from "../../support/index.js";
import { nthOrder } from "../../support/load.js";
import { withdrawalOf } from "../../wallet/support.js";

const GIVES_UP_EVERY = 7;
/** The smallest amount of USDT on Tron. */
const AMOUNT_STEP_UNITS = 100n;

/**
 * The `nextRequest` of a load of spot, margin and perp orders, transfers and withdrawals. A deposit arrives with each
 * withdrawal, and is listed in `deposits`.
 */
export function createTraffic({ context, db, custodian }, users) {
  const deposits = [];
  let amountUnits = 10n * ONE;

  const newAmount = () => formatUnits((amountUnits += AMOUNT_STEP_UNITS));
  const order = (terms) => (user, number) => nthOrder(users, number, terms);

  function transfer(user) {
    const amount = newAmount();
    const body = {
      fromSubaccountId: user.subaccountId,
      toSubaccountId: user.savingsId,
      asset: "USDT",
      amount,
    };

    return { user, key: `transfer ${amount}`, path: "/transfers", body };
  }

  // An authenticator gives one code in 30 seconds, which is too few for a load.
  async function newRecoveryCode({ id }) {
    const code = randomCode(RECOVERY_CODE_LENGTH);
    const store = () =>
      db.query(
        "INSERT INTO recovery_codes (user_id, code_digest) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        [id, digestOfCode(context.vault, id, code)],
      );

    await waitFor(() => store().catch(() => null), "PostgreSQL to be back");
    return code;
  }

  async function withdrawal(user) {
    const amount = newAmount();
    const twoFactorCode = await newRecoveryCode(user);
    const body = withdrawalOf(user, amount, { twoFactorCode });
    deposits.push(custodian.deposit({ ...user.depositAddress, amount }));

    return { user, key: `withdrawal ${amount}`, path: "/withdrawals", body };
  }

  const spot = order();
  const margin = order({ mode: "margin", leverage: 3 });
  const perp = order({ mode: "perp", leverage: 10 });
  const trading = [spot, perp, margin, spot, perp, transfer];

  // Its length is prime, so that each kind meets each user, side and price.
  const mix = [withdrawal, ...trading, ...trading, ...trading];

  return {
    deposits,
    nextRequest: async (number) => ({
      ...(await mix[number % mix.length](users[number % users.length], number)),
      givesUp: number % GIVES_UP_EVERY === 0,
    }),
  };
}
