import {
  DAY_MS,
  formatUnits,
  MINUTE_MS,
  normalizeCode,
  normalizeEmail,
  Refusal,
} from "@tare/rules";
import { audit } from "@tare/server/audit/index.js";
import { input, toList } from "@tare/server/http/index.js";
import { z } from "zod";
import { catchUpWithCustody } from "../custody.js";
import { ASSETS, COINS, NETWORKS } from "../listings.js";
import { timeMs } from "../options.js";
import { createUser, twoFactorCode } from "../users.js";
import { readOverview } from "./overview.js";

// The clock runs on, so a time that was current when its sender read it has passed by the time it arrives.
const CLOCK_SLACK_MS = MINUTE_MS;
const LONGEST_MOVE_DAYS = 4000;

const amountsOf = (assets, decimal) =>
  z.strictObject(
    Object.fromEntries(
      assets.map(({ asset }) => [
        asset,
        decimal.transform(formatUnits).optional(),
      ]),
    ),
  );

// A chain takes any asset, address and precision. What the exchange makes of an odd one is worth trying.
const Deposit = z.object({
  asset: input.text(32).trim().min(1),
  network: z.enum(NETWORKS),
  address: input.text(200).trim().min(1),
  memo: input.text(200).nullish(),
  amount: z
    .string()
    .regex(
      /^(?=.*[1-9])\d{1,12}(\.\d{1,18})?$/,
      'must be a decimal string above zero, such as "12.5"',
    ),
});

const NewUser = z.object({
  email: z.string().optional(),
  balances: amountsOf(ASSETS, input.decimal).optional(),
  kyc: z.boolean().optional(),
  twoFactor: z.boolean().optional(),
  referralCode: z.string().nullish(),
});

const base32 = z
  .string()
  .transform(normalizeCode)
  .pipe(
    z
      .string()
      .regex(
        /^[A-Z2-7]{16,}=*$/,
        "must be the key that the app shows: 16 or more of A to Z and 2 to 7",
      ),
  );

async function readMail({ exchange, mail }, { to }) {
  const { jobs, mail: outbox } = exchange.context;

  // One run sends one batch. A backlog that stops shrinking is waiting for a retry, not for us.
  for (
    let before = Infinity, left = await outbox.backlog();
    left > 0 && left < before;
  ) {
    await jobs.runNow("mail");
    [before, left] = [left, await outbox.backlog()];
  }
  return toList(mail.messages(to));
}

async function sendDeposit(sandbox, deposit) {
  const { txHash } = sandbox.custodian.deposit(deposit);

  await catchUpWithCustody(sandbox);
  return { txHash };
}

async function setCustody(sandbox, { withdrawals }) {
  sandbox.custodian.setWithdrawalMode(withdrawals);

  await catchUpWithCustody(sandbox);
  return { withdrawals };
}

async function setPrices({ market }, prices) {
  await market.setPrices(prices);
  return prices;
}

async function moveClock({ clock, market }, { now }) {
  const readClock = () => new Date(clock.now()).toISOString();
  if (now < clock.now() - CLOCK_SLACK_MS) {
    throw new Refusal(
      "clock_backwards",
      `The clock only moves forward, and it is ${readClock()} now.`,
      "now",
    );
  }
  if (now > clock.now() + LONGEST_MOVE_DAYS * DAY_MS) {
    throw new Refusal(
      "clock_too_far",
      `One move is at most ${LONGEST_MOVE_DAYS} days, and it is ${readClock()} now.`,
      "now",
    );
  }

  await market.moveClock(now);
  return { now: readClock() };
}

/** `[method, path, schema of the query or body, handler(sandbox, input)]` */
export const CONTROL_ROUTES = [
  ["post", "/users", NewUser, createUser],
  [
    "get",
    "/mail",
    z.object({ to: z.string().transform(normalizeEmail).optional() }),
    readMail,
  ],
  ["post", "/deposits", Deposit, sendDeposit],
  [
    "post",
    "/custody",
    z.object({ withdrawals: z.enum(["complete", "fail", "hang"]) }),
    setCustody,
  ],
  ["post", "/prices", amountsOf(COINS, input.positiveDecimal), setPrices],
  ["post", "/clock", z.object({ now: timeMs }), moveClock],
  ["get", "/audit", z.object({}), ({ exchange }) => audit(exchange.context.db)],
  [
    "post",
    "/kyc",
    z.object({ email: z.string().min(1) }),
    ({ operator }, { email }) =>
      operator.post(`/admin/kyc/${encodeURIComponent(email)}/approve`),
  ],
  [
    "post",
    "/two-factor-code",
    z.object({ secret: base32 }),
    ({ clock }, { secret }) => ({ code: twoFactorCode(secret, clock.now()) }),
  ],
  ["get", "/overview", z.object({}), readOverview],
];
