import { MINUTE_MS, SECOND_MS } from "@tare/rules";
import { reportHeldDeposits } from "../../../custody/deposit-events.js";
import { followFeed } from "../../../custody/feed.js";
import { reconcile } from "../../../custody/reconciliation.js";
import {
  reportWaitingWithdrawals,
  SENDING_JOB,
  sendWithdrawals,
} from "./sending.js";
import { NUDGE_TOPIC } from "./webhook.js";

const FEED_JOB = "custody-events";
const REPORT_JOB = "waiting-withdrawals";

async function followFeedAndTell(context) {
  await followFeed(context);
  await reportHeldDeposits(context);
}

async function reconcileOrAlert(context) {
  try {
    await reconcile(context);
  } catch (error) {
    await context.alertOperator({
      kind: "custody_unchecked",
      subject: "Custody could not be reconciled",
      text: `${error.message}\n\nIt is tried again every minute. While the bridge is out of reach, deposits and withdrawals wait.`,
    });
    throw error;
  }
}

/** The timers alone are enough; the nudges only spare users the wait for them. */
export function custodyJobs(context) {
  const { bus, custody, engine, jobs } = context;

  bus.subscribe(NUDGE_TOPIC, () => jobs.nudge(FEED_JOB));
  engine.onCommit(({ records }) => {
    for (const { status, underReview } of records.withdrawals) {
      if (status === "pending")
        jobs.nudge(underReview ? REPORT_JOB : SENDING_JOB);
    }
  });

  const inTurn = (work) => () => custody.inTurn(() => work(context));

  const job = (name, everyMs, work) => ({
    name,
    everyMs,
    besideEngine: true,
    run: () => work(context),
  });

  return [
    job(SENDING_JOB, 2 * SECOND_MS, sendWithdrawals),
    job(FEED_JOB, 5 * SECOND_MS, inTurn(followFeedAndTell)),
    job("custody-reconciliation", MINUTE_MS, inTurn(reconcileOrAlert)),
    job(REPORT_JOB, MINUTE_MS, reportWaitingWithdrawals),
  ];
}
