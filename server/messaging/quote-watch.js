// A gateway ends a provider's quotes when its socket closes, but not if it dies or that command is lost. So it
// keeps vouching for the connections that quote, and the engine ends the quotes of those that nobody vouches for.

import { SECOND_MS } from "@tare/rules";

const TOPIC = "connections-quoting";
const ROUND_MS = SECOND_MS;

/** Counted in rounds and not in time, so that a pause of the engine's own ends nothing. */
const MAX_SILENT_ROUNDS = 3;

function everyRound(work) {
  let timer;

  return {
    start() {
      timer = setInterval(work, ROUND_MS);
    },
    stop: () => clearInterval(timer),
  };
}

/** The gateway's side. `note` is shown every command. */
export function createQuoteVoucher({ bus }) {
  const connectionIds = new Set();

  function vouch() {
    if (connectionIds.size > 0) bus.tellOthers(TOPIC, [...connectionIds]);
  }

  return {
    ...everyRound(vouch),

    note({ type, connectionId, symbol }) {
      if (type === "replaceQuotes") connectionIds.add(connectionId);
      if (type === "endQuotes" && !symbol) connectionIds.delete(connectionId);
    },
  };
}

/** The engine's side. `note` is shown every command. */
export function createQuoteWatch({ bus, log }, sequencer) {
  const silentRounds = new Map();
  const hearOf = (connectionId) => silentRounds.set(connectionId, 0);

  function endQuotes(connectionId) {
    silentRounds.delete(connectionId);
    if (!sequencer.isActive()) return;

    sequencer
      .submit({ type: "endQuotes", connectionId })
      .catch((err) => log.warn({ err }, "Quotes left to expire"));
  }

  function endOrphanedQuotes() {
    for (const [connectionId, rounds] of silentRounds) {
      if (rounds === MAX_SILENT_ROUNDS) endQuotes(connectionId);
      else silentRounds.set(connectionId, rounds + 1);
    }
  }

  bus.subscribe(TOPIC, (connectionIds) => connectionIds.forEach(hearOf));

  return {
    ...everyRound(endOrphanedQuotes),

    note({ type, connectionId }) {
      if (type === "replaceQuotes") hearOf(connectionId);
    },
  };
}
