import { Refusal } from "@tare/rules";
import { CustodyEvent, EventId } from "../outside/custody.js";
import { parseInput } from "../http/index.js";
import { readCheckpoint, yieldToOtherProcess } from "../sequencer/index.js";
import { readDepositEvent } from "./deposit-events.js";
import { readWithdrawalEvent } from "./withdrawal-events.js";

const FEED_CHECKPOINT = "custody_events";

const MAX_KEPT_CHARACTERS = 10_000;
const NO_EFFECT = { type: "moveCheckpoint" };

// Each gives the engine's command, or null for an event that changes nothing, or throws a Refusal.
const READERS = {
  "deposit.updated": readDepositEvent,
  "withdrawal.updated": readWithdrawalEvent,
};

/** How far the feed has been applied. The count makes each position new, even if the custodian repeats an event's id. */
const parsePosition = (stored) =>
  JSON.parse(stored) ?? { count: 0, eventId: null };

export const lastAppliedEventId = async (db) =>
  parsePosition(await readCheckpoint(db, FEED_CHECKPOINT)).eventId;

async function setAside({ db, clock, alertOperator }, event, problem) {
  await db.query(
    "INSERT INTO unusable_custody_events (content, problem, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [
      JSON.stringify(event).slice(0, MAX_KEPT_CHARACTERS),
      problem,
      new Date(clock.now()),
    ],
  );
  await alertOperator({
    kind: "custody_event_unusable",
    subject: "A custody event could not be applied",
    text: `${problem}\n\nThe feed has moved on. See it, and any others, with: tare admin custody events`,
  });
}

async function effectOf(context, event) {
  try {
    const { type, data } = parseInput(CustodyEvent, event);
    return (await READERS[type](context, data)) ?? NO_EFFECT;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;

    await setAside(context, event, error.reason);
    return NO_EFFECT;
  }
}

/** Each event's effect is committed together with the feed's position, and so happens exactly once. */
async function applyEvents(context, lastEventId) {
  let stored = await readCheckpoint(context.db, FEED_CHECKPOINT);
  let position = parsePosition(stored);

  async function advance(eventId, command) {
    position = { count: position.count + 1, eventId };
    const checkpoint = {
      name: FEED_CHECKPOINT,
      from: stored,
      to: JSON.stringify(position),
    };

    await context.engine.submit({ ...command, checkpoint });
    stored = checkpoint.to;
  }

  while (position.eventId !== lastEventId) {
    const after = position.eventId;
    const { events, next } = await context.custody.getEvents(after);

    for (const event of events) {
      const eventId = EventId.safeParse(event?.id).data ?? position.eventId;
      await advance(eventId, await effectOf(context, event));
      if (eventId === lastEventId) return;
    }

    if (!next || next === after) return;
    if (next !== position.eventId) await advance(next, NO_EFFECT);
  }
}

/** Applies the custodian's new events in order: all of them, or those up to `lastEventId`. */
export const followFeed = (context, lastEventId) =>
  applyEvents(context, lastEventId).catch(yieldToOtherProcess);
