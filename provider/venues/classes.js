import { Tare } from "@tare/ccxt";
import ccxt from "ccxt";

/** The class of that id, with streams if it has any. */
export function classOf(id) {
  if (id === "tare") return Tare;

  return ccxt.exchanges.includes(id) ? (ccxt.pro[id] ?? ccxt[id]) : undefined;
}
