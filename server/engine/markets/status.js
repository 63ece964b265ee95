import { Refusal } from "@tare/rules";

/**
 * Where each event takes a market. The operator sends `halt`, `resume`, `close`, `keep` and `list`; a fault also
 * halts. `empty` and `refill` are the book's, and `end` the clock's.
 */
const TRANSITIONS = {
  trading: {
    halt: "halted",
    resume: "trading",
    empty: "reopening",
    refill: "trading",
    close: "closing",
  },
  reopening: {
    halt: "halted",
    resume: "reopening",
    empty: "reopening",
    refill: "trading",
    close: "closing",
  },
  halted: {
    halt: "halted",
    resume: "reopening",
    close: "closing",
    keep: "halted",
  },
  closing: {
    halt: "halted",
    resume: "closing",
    empty: "closing",
    refill: "closing",
    close: "closing",
    keep: "reopening",
    end: "delisted",
  },
  delisted: { list: "trading" },
};

export function setInstrument(state, market, fields) {
  market.instrument = { ...market.instrument, ...fields };
  market.pricesChanged = true;
  market.renewPositionCap();
  state.changes.put("instruments", market.symbol, market.instrument);
  state.wake(market);
}

/** The only way in which a status changes. `fields` of the instrument change with it. */
export function transition(state, market, event, fields) {
  const before = market.instrument.status;
  const status = TRANSITIONS[before][event];
  if (!status)
    throw new Refusal(
      before === "delisted" ? "market_delisted" : "not_closing",
    );

  if (status === "closing") state.closingMarkets.add(market);
  else state.closingMarkets.delete(market);

  if (fields || status !== before)
    setInstrument(state, market, { ...fields, status });
}
