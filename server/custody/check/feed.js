import { isDeepStrictEqual } from "node:util";
import { NETWORKS, readAddress } from "@tare/rules";
import { CustodyEvent } from "../../outside/custody.js";
import { placeOf } from "./addresses.js";
import { describeIssues } from "./failures.js";

/** The events that follow `after`, to the feed's end. */
export async function readFeed(custody, after = null) {
  const all = [];
  const asked = new Set();

  do {
    if (asked.has(after))
      throw new Error(`The feed never ends: next is ${after} again`);
    asked.add(after);

    const { events, next } = await custody.getEvents(after);
    for (const event of events) all.push(event);
    after = next;
  } while (after);

  return all;
}

const hasId = (id) => (event) => event?.id === id;

function findDepositFault(deposit, credits) {
  const { network, txHash, outputIndex, asset, address, amount } = deposit;
  if (!NETWORKS.includes(network))
    return `is on an unknown network, ${network}`;
  if (readAddress(address, { network }).refusal)
    return `has no good ${network} address`;

  const key = `${network} ${txHash} ${outputIndex}`;
  const credit = `${amount} ${asset} ${placeOf(deposit, deposit)}`;
  if (!credits.has(key)) {
    if (deposit.status === "confirmed") credits.set(key, credit);
    return null;
  }

  if (credits.get(key) !== credit)
    return "has the txHash and outputIndex of another confirmed deposit, and would not be credited";
  return deposit.status === "failed" && "takes a confirmed deposit back";
}

function findWithdrawalFault({ id, status, txHash, reason }, endings) {
  if (status === "processing") return null;
  if (status === "completed" && !txHash) return "completes without a txHash";
  if (status === "failed" && !reason)
    return "fails without a reason of at most 500 characters";

  const ending = status === "completed" ? `completed in ${txHash}` : status;
  if (!endings.has(id)) endings.set(id, ending);

  const first = endings.get(id);
  return first !== ending && `says that ${id} ${ending}, but it had ${first}`;
}

function checkContents(events, breach) {
  const [ids, credits, endings] = [new Set(), new Map(), new Map()];

  function findFault(event) {
    const { data: read, error } = CustodyEvent.safeParse(event);
    if (error) return `is malformed: ${describeIssues(error)}`;
    if (ids.has(read.id)) return "is in the feed twice";

    ids.add(read.id);
    if (read.type === "withdrawal.updated")
      return findWithdrawalFault(read.data, endings);
    if (typeof (event.data.memo ?? "") !== "string")
      return "has a memo that is no string";
    return findDepositFault(read.data, credits);
  }

  for (const event of events) {
    const fault = findFault(event);
    if (fault) breach(`Event ${event?.id} ${fault}.`);
  }
}

/** The feed may grow meanwhile, so each later reading need only begin with what the first one gave. */
export async function checkFeed({ custody, breach }) {
  // A fault of the balances is for their own check to name.
  const { cursor } = await custody.getBalances().catch(() => ({}));
  const events = await readFeed(custody);
  checkContents(events, breach);

  const lastId = events.at(-1)?.id;
  if (cursor && (await readFeed(custody, lastId)).some(hasId(cursor)))
    breach(`The feed ends at ${lastId}, though ${cursor} was there already.`);

  for (const start of new Set([0, events.length >> 1, events.length])) {
    const after = events[start - 1]?.id;
    const earlier = new Set(events.slice(0, start).map((event) => event?.id));
    const again = await readFeed(custody, after);
    const place = after ? `after ${after}` : "from the beginning";

    const moved = events
      .slice(start)
      .find((event, index) => !isDeepStrictEqual(event, again[index]));
    if (again.some((event) => earlier.has(event?.id)))
      breach(`Read ${place}, the feed gives events that do not follow it.`);
    else if (moved)
      breach(`Read again ${place}, event ${moved.id} has changed or moved.`);
  }
}

export async function checkBalances({ custody, breach }) {
  const newest = (await readFeed(custody)).at(-1)?.id ?? null;
  const { cursor } = await custody.getBalances();
  const since = await readFeed(custody, newest);

  if (cursor !== newest && !since.some(hasId(cursor)))
    breach(`The cursor is ${cursor}, but the newest event is ${newest}.`);
}
