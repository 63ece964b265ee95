import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { audit } from "@tare/server/audit/index.js";
import { toList } from "@tare/server/http/index.js";
import { authenticatorCode } from "../../support/customer.js";
import { catchUpWithCustody } from "../custody.js";
import { catchUpWithMail } from "../mail.js";
import { sandboxRefusal } from "../refusal.js";
import { createUser } from "../users.js";
import { crash } from "./crash.js";
import { readOverview } from "./overview.js";
import * as schemas from "./schemas.js";

// The clock runs on, so a time that was current when its sender read it has passed by the time it arrives.
const CLOCK_SLACK_MS = MINUTE_MS;
const LONGEST_MOVE_DAYS = 4000;

async function readMail(sandbox, { to }) {
  await catchUpWithMail(sandbox);
  return toList(sandbox.mail.messages(to));
}

async function sendDeposit(sandbox, deposit) {
  const { txHash } = await sandbox.custodian.deposit(deposit);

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
    throw sandboxRefusal(
      "clock_backwards",
      `The clock only moves forward, and it is ${readClock()} now.`,
      "now",
    );
  }
  if (now > clock.now() + LONGEST_MOVE_DAYS * DAY_MS) {
    throw sandboxRefusal(
      "clock_too_far",
      `One move is at most ${LONGEST_MOVE_DAYS} days, and it is ${readClock()} now.`,
      "now",
    );
  }

  await market.moveClock(now);
  return { now: readClock() };
}

const runAudit = ({ exchange }) => audit(exchange.context.db);

const approveIdentity = ({ operator }, { email }) =>
  operator.post(`/admin/kyc/${encodeURIComponent(email)}/approve`);

const readCode = ({ clock }, { secret }) => ({
  code: authenticatorCode(secret, clock.now()),
});

async function findApp({ app }) {
  if (!app)
    throw sandboxRefusal(
      "not_found",
      "This sandbox was started with --no-app.",
    );
  if (!(await app.isBuilt))
    throw sandboxRefusal(
      "internal_error",
      "The app's build failed. The terminal says why.",
    );

  return { url: app.url };
}

/** `[method, path, schema of the query or body, handler(sandbox, input)]` */
export const CONTROL_ROUTES = [
  ["post", "/users", schemas.NewUser, createUser],
  ["get", "/mail", schemas.Mailbox, readMail],
  ["post", "/deposits", schemas.Deposit, sendDeposit],
  ["post", "/custody", schemas.Custody, setCustody],
  ["post", "/prices", schemas.Prices, setPrices],
  ["post", "/crash", schemas.Coin, crash],
  ["post", "/clock", schemas.Time, moveClock],
  ["get", "/audit", schemas.Nothing, runAudit],
  ["post", "/kyc", schemas.Applicant, approveIdentity],
  ["post", "/two-factor-code", schemas.Secret, readCode],
  ["get", "/overview", schemas.Nothing, readOverview],
  ["get", "/app", schemas.Nothing, findApp],
];
