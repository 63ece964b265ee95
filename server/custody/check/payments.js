import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { abs, formatUnits, SECOND_MS } from "@tare/rules";
import { CustodyEvent } from "../../outside/custody.js";
import { askForAddress, placeOf } from "./addresses.js";
import { readFeed } from "./feed.js";

const POLL_MS = 250;

/** The data of the well-formed events that follow `after`, each with its `eventId`. */
const readReports = async (custody, after) =>
  (await readFeed(custody, after))
    .flatMap((event) => CustodyEvent.safeParse(event).data ?? [])
    .map(({ id, data }) => ({ ...data, eventId: id }));

async function awaitReport({ custody, waitMs }, before, what, isAwaited) {
  const endMs = performance.now() + waitMs;

  for (;;) {
    const found = (await readReports(custody, before.cursor)).find(isAwaited);
    if (found) return found;
    if (performance.now() >= endMs)
      throw new Error(`No event ${what} within ${waitMs / SECOND_MS} s`);

    await delay(POLL_MS);
  }
}

/** Since `before`, the total must have gained the confirmed deposits, and lost only what was `paid`. */
async function compareTotals({ custody, coin, breach }, before, paid) {
  const { asset } = coin;
  const now = await custody.getBalances();
  const reports = await readReports(custody, before.cursor);

  const credits = new Map(
    reports
      .slice(0, reports.findIndex(({ eventId }) => eventId === now.cursor) + 1)
      .filter((each) => each.status === "confirmed" && each.asset === asset)
      .map((each) => [`${each.txHash} ${each.outputIndex}`, each.amount]),
  );
  const expected = [...credits.values()].reduce((a, b) => a + b, -paid);
  const change = (now.balances[asset] ?? 0n) - (before.balances[asset] ?? 0n);

  // Each deposit has lost its decimals beyond the eighth, which the total may have added up.
  if (abs(change - expected) > BigInt(credits.size))
    breach(
      `The ${asset} balance changed by ${formatUnits(change)}, not by ${formatUnits(expected)}.`,
    );
}

export async function checkDeposit(check) {
  const { custody, coin, tell, breach } = check;
  const place = placeOf(await askForAddress(check, 1), coin);
  const before = await custody.getBalances();

  await tell(`Send a little ${coin.asset} on ${coin.network} to ${place}`);
  const { asset, network } = await awaitReport(
    check,
    before,
    "confirmed the deposit",
    (each) => each.status === "confirmed" && placeOf(each, coin) === place,
  );

  if (asset !== coin.asset || network !== coin.network)
    breach(`The deposit was reported as ${asset} on ${network}.`);
  await compareTotals(check, before, 0n);
}

/** Sends it as Tare may after lost answers: twice at once, and again when it has ended. */
async function withdraw(check, request) {
  const { custody, coin } = check;
  const id = `check-${randomUUID()}`;
  const put = () => custody.putWithdrawal(id, { ...coin, ...request });
  const before = await custody.getBalances();

  await Promise.all([put(), put()]);
  const startMs = performance.now();
  const ending = await awaitReport(
    check,
    before,
    `ended withdrawal ${id}`,
    (each) => each.id === id && each.status !== "processing",
  );

  // A second payment would take about as long as the first.
  const tookMs = performance.now() - startMs;
  await put();
  await delay(tookMs * 1.5);

  const paid = ending.status === "completed" ? request.amount : 0n;
  await compareTotals(check, before, paid);
  return ending;
}

export async function checkWithdrawal(check) {
  const { status, reason } = await withdraw(check, check.withdrawal);

  if (status === "failed") check.breach(`It was not paid: ${reason}`);
}

/** Nobody holds this asset, so the bridge can only refuse, and must do that through the feed. */
export async function checkRefusal(check) {
  const request = { ...check.withdrawal, asset: "NOSUCHCOIN" };
  const { status } = await withdraw(check, request);

  if (status === "completed")
    check.breach("A withdrawal of an asset that does not exist was completed.");
}
