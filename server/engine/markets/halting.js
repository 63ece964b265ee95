import { saveInstrument } from "./listing.js";

export function suspendMarket(state, { symbol, risk }) {
  risk.isSuspended = true;
  saveInstrument(state, { instrument: { symbol, status: "halted" } });
}
