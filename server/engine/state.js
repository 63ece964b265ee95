import { DEFAULT_SETTINGS } from "@tare/rules";
import { Compliance } from "./accounts/compliance.js";
import { createHouseAccounts } from "./accounts/house.js";
import { IdTable } from "./book/id-table.js";
import { Changes } from "./changes.js";
import { HOUSEKEEPING } from "./lanes.js";
import { PagedSet } from "./paged-set.js";
import { LimitReviews } from "./limits/limits.js";
import { CancelTimers } from "./orders/cancel-timers.js";

/** Everything that is live in the exchange. History is only in the database. */
export class State {
  now = 0;

  /** The time up to which all that has fallen due is noted. */
  notedTo = 0;

  changes = new Changes();
  settings = { ...DEFAULT_SETTINGS };
  compliance = new Compliance();
  checkpoints = new Map();

  markets = new Map();
  indexes = new Map();
  closingMarkets = new Set();

  house = createHouseAccounts();
  traders = new Map();
  subaccounts = new Map();
  limitReviews = new LimitReviews();

  orders = new IdTable();
  cancelTimers = new CancelTimers();
  ladders = new Set();
  nextQuoteExpiryAt = Infinity;

  /** By the id of the spot order that armed them. */
  spotStops = new Map();

  positions = new PagedSet();
  withdrawals = new Map();

  /** In the order of their release. */
  unstakes = new Set();

  /** The lanes that may have work due, in the order of their turns. */
  awake = new Set();
  housekeepingResumesAt = 0;

  /** What the running command, or duty, may still spend. Whatever is left undone then waits for a later slice. */
  stepsLeft = 0;

  /** One counter numbers everything, so an id also tells when its record was made. */
  constructor(nextId) {
    this.nextId = nextId;
  }

  newId() {
    return this.nextId++;
  }

  wake(market) {
    this.awake.add(market.symbol);
  }

  wakeAll() {
    this.awake.add(HOUSEKEEPING);
    for (const market of this.markets.values()) this.wake(market);
  }

  setCheckpoint(name, value) {
    this.checkpoints.set(name, value);
    this.changes.put("checkpoints", name, { name, value });
  }

  /** Stored in the batch of its cause. Its texts are under `kind` in the catalogue, and `screen` is a route of the app. */
  notify({ userId, kind, topic, screen = null, params }) {
    const notice = {
      id: this.newId(),
      userId,
      kind,
      topic,
      screen,
      params,
      createdAt: this.now,
    };

    this.changes.records.notices.push(notice);
  }

  alertOperator(kind, params) {
    this.notify({ userId: null, kind, topic: "operator", params });
  }
}
