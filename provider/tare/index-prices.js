import { SECOND_MS, formatUnits } from "@tare/rules";
import { repeat } from "../loops.js";

/** Each second, publishes every asset's median and the venues behind it. An asset with too few is left to lapse. */
export function publishIndex({ send, signal, problems, explain }, markets) {
  const hasSpot = (asset) =>
    markets.some(({ type, base }) => type === "spot" && base === asset);

  // A perpetual trades at a premium, so it counts only where no spot market is followed.
  const sources = markets.filter(
    ({ type, base }) => type === "spot" || !hasSpot(base),
  );
  const noteFailure = (reason) =>
    problems.note("The index is not published", reason);

  async function publish() {
    const prices = {};
    const venues = {};

    for (const { base, look } of sources) {
      const { books, price, problem } = look();
      problems.note(`${base} has no index price`, problem);
      if (problem) continue;

      prices[base] = formatUnits(price);
      venues[base] = books.map(({ venue }) => venue.name);
    }

    if (Object.keys(prices).length > 0) await send("index", { prices, venues });
    noteFailure(undefined);
  }

  const onError = (error) => noteFailure(explain(error));
  return repeat({ signal, pauseMs: SECOND_MS, onError }, publish);
}
