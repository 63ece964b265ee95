import { formatUnits, parseUnits } from "@tare/rules";

/** Copies plain data, and converts each value of one type in it. */
function converted(value, type, convert) {
  if (typeof value === type) return convert(value);
  if (!(value instanceof Object)) return value;

  const copy = (inner) => converted(inner, type, convert);
  if (Array.isArray(value)) return value.map(copy);

  return Object.fromEntries(
    Object.entries(value).map(([name, inner]) => [name, copy(inner)]),
  );
}

// The lists are stored as JSON. They hold no text, so every string in it is an amount.
const toJson = (list) => converted(list, "bigint", formatUnits);
const fromJson = (list) => converted(list, "string", parseUnits);

/** What a market has begun and not finished, and what it has cost the insurance fund. A reload goes on from here. */
export class MarketRisk {
  /** The marks that have reached positions which are not yet liquidated, oldest first. */
  breaches = [];

  /** The funding or interest that not every position has paid yet, oldest first. */
  charges = [];
  fundingInClearing = 0n;

  /** `{ at, amount }` for each hour in which the fund paid. */
  losses = [];

  /** Until when stops and the fund wait for the book to refill, or null. */
  reopensAt = null;

  /** The index, summed over each millisecond of a closing market's last half hour. */
  indexSum = 0n;
  indexSummedTo = null;

  /** The kind of notice that holders are being sent, and the last subaccount that has it. */
  announcement = null;
  announcedTo = 0;

  /** The tick and lot that the orders are still being moved from. */
  formerTickSize = null;
  formerLotSize = null;

  isWindingUp = false;

  /** After a fault, none of the market's work runs until the operator resumes it. This is the first hour to charge then. */
  suspendedFrom = null;

  changed = false;

  constructor(symbol) {
    this.symbol = symbol;
  }

  /** Whether some position may be due for liquidation, or owe a charge. */
  get isBehind() {
    return this.breaches.length + this.charges.length > 0;
  }

  get isSuspended() {
    return this.suspendedFrom !== null;
  }

  get isRefitting() {
    return this.formerTickSize !== null;
  }

  restore(record) {
    Object.assign(this, record, {
      breaches: fromJson(record.breaches),
      charges: fromJson(record.charges),
      losses: fromJson(record.losses),
    });
  }

  get table() {
    return "marketRisks";
  }

  toRecord() {
    const { changed, ...fields } = this;

    return {
      ...fields,
      breaches: toJson(this.breaches),
      charges: toJson(this.charges),
      losses: toJson(this.losses),
    };
  }
}

export function changeRisk(state, { risk }, fields) {
  state.changes.touch(Object.assign(risk, fields));
}
