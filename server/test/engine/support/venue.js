import assert from "node:assert/strict";
import { attempt } from "@tare/rules";
import { Engine, HOUSE_ACCOUNT_IDS } from "../../../engine/index.js";
import { Customer } from "./customer.js";
import { toDecimals, toUnits } from "./decimals.js";
import { PERP_SOL, SPOT_SOL, SPOT_TARE } from "./instruments.js";
import { journalCheck } from "./journal-check.js";
import { assertReadsWell } from "./notice-texts.js";
import { Tables } from "./tables.js";

/** An engine with SOL and TARE listed, seen only through its commands and records. */
export class Venue {
  nowMs = Date.parse("2027-01-06T09:30:00Z");

  /** Turned off, due work waits for the test's own `work` commands. */
  finishesWork = true;

  /** In place of the engine's own number. */
  stepsPerCommand;

  #tables;
  #engine;
  #checkJournal = journalCheck();
  #batches = [];
  #userCount = 0;

  constructor({
    index = "100",
    insurance = "1000",
    lending = { USDT: "10000", SOL: "100" },
    tables = new Tables(),
  } = {}) {
    this.#tables = tables;
    this.#engine = new Engine(tables.snapshot());

    for (const instrument of [SPOT_SOL, PERP_SOL, SPOT_TARE])
      this.send("saveInstrument", { instrument });
    if (index !== null) this.setIndex(index);

    this.deposit(HOUSE_ACCOUNT_IDS.insurance, { USDT: insurance });
    this.deposit(HOUSE_ACCOUNT_IDS.lending, lending);
    this.dealer = this.customer({ USDT: "10000000", SOL: "100000" });
  }

  send(type, { checkpoint, ...fields } = {}) {
    const command = {
      type,
      checkpoint,
      steps: this.stepsPerCommand,
      ...toUnits(fields),
    };
    const { result, refusal } = attempt(() =>
      this.#engine.apply(command, this.nowMs),
    );

    while (this.finishesWork && this.#engine.hasDueWork)
      this.#engine.apply({ type: "work" }, this.nowMs);

    const changes = this.#engine.takeChanges();
    this.#tables.store(changes);
    this.#batches.push(changes.records);
    changes.records.notices.forEach(assertReadsWell);
    this.#checkJournal(changes);
    if (refusal) throw refusal;

    return toDecimals(result);
  }

  /** One step of each kind of due work. */
  step() {
    this.send("work", { steps: 1 });
  }

  finishWork() {
    this.finishesWork = true;
    this.send("work");
  }

  /** Asserts that the action is refused with this code and stores nothing. Gives the refusal. */
  refuses(code, action) {
    const before = this.#tables.snapshot();
    const { refusal } = attempt(action);

    assert.equal(refusal?.code, code);
    assert.deepEqual(this.#tables.snapshot(), before);

    return refusal;
  }

  customer(balances = { USDT: "1000" }) {
    this.#userCount += 1;
    const userId = `user-${this.#userCount}`;
    const { id } = this.send("openAccount", { userId });
    this.deposit(id, balances);

    return new Customer(this, userId, id);
  }

  deposit(accountId, balances) {
    for (const [asset, amount] of Object.entries(balances)) {
      this.send("recordDeposit", {
        deposit: { accountId, asset, amount },
        isConfirmed: true,
      });
    }
  }

  publish(userId, price) {
    this.send("publishIndex", { userId, prices: { SOL: price } });
  }

  setIndex(price) {
    for (const provider of ["north", "south", "west"])
      this.publish(provider, price);
  }

  wait(ms) {
    this.nowMs += ms;
    this.send("tick");
  }

  waitUntil(utcTime) {
    this.wait(Date.parse(`${utcTime}Z`) - this.nowMs);
  }

  letIndexGoStale() {
    this.wait(30_001);
  }

  /** Makes the engine anew from its tables, and no more. */
  reload() {
    this.#engine = new Engine(this.#tables.snapshot());
  }

  restart() {
    this.reload();
    this.send("reopenMarkets");
    this.send("tick");
  }

  /** What the last command stored. */
  get lastRecords() {
    return toDecimals(this.#batches.at(-1));
  }

  /** A table's rows, oldest first, each in its latest state. */
  rows(table) {
    const written = this.#batches.flatMap((records) => records[table]);
    const byId = new Map(
      written.map((row) => [row.id ?? row.positionId ?? row.userId, row]),
    );

    return toDecimals([...byId.values()]);
  }

  latest(order) {
    return this.rows("orders").find(({ id }) => id === order.id);
  }

  balance(accountId, asset) {
    const { available, locked } = this.#tables.balance(accountId, asset);

    return toDecimals({ available, locked });
  }

  house(name, asset = "USDT") {
    return this.balance(HOUSE_ACCOUNT_IDS[name], asset).available;
  }

  /** The params of what the operator, or else the user named, has been told. */
  notices(kind, userId = null) {
    return this.rows("notices")
      .filter((notice) => notice.kind === kind && notice.userId === userId)
      .map(({ params }) => params);
  }

  book(instrument = SPOT_SOL) {
    const { bids, asks } = this.#marketPart("levels", instrument);

    return { bids, asks };
  }

  prices(instrument = SPOT_SOL) {
    return this.#marketPart("prices", instrument);
  }

  instrument(instrument) {
    return this.#marketPart("instruments", instrument);
  }

  #marketPart(part, instrument) {
    return this.send("readMarkets")[part].find(
      ({ symbol }) => symbol === instrument.symbol,
    );
  }
}
