// Where a perpetual position stands among those on its side, should the insurance fund have to close against them.

import { MODES, SECOND_MS, deleverageScore } from "@tare/rules";
import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { requireOwnSubaccount, selectOpen } from "../../trading/index.js";

/** A larger side is judged by a sample of this size, which is kept for a while. */
const SAMPLE_SIZE = 500;
const SAMPLE_LIFE_MS = 30 * SECOND_MS;

const Place = z.object({
  positionId: output.id,
  place: z
    .int()
    .describe(`1 goes first. An estimate among more than ${SAMPLE_SIZE}`),
  of: z.int().describe("The positions on its side of the market"),
});

const selectSample = (db, { symbol, side }) =>
  db.rows(
    `SELECT id, side, size, cost, margin, count(*) OVER () AS total FROM positions
     WHERE closing_sequence IS NULL AND symbol = $1 AND side = $2
     ORDER BY random() LIMIT ${SAMPLE_SIZE}`,
    [symbol, side],
  );

function placeIn(sample, position, markPrice) {
  const own = deleverageScore(position, markPrice);
  const ahead = sample.filter((other) => {
    const score = deleverageScore(other, markPrice);

    return score === own
      ? other.id < position.id
      : score > own && other.id !== position.id;
  });
  const of = sample[0]?.total ?? 1;
  const place = 1 + Math.round((ahead.length * of) / (sample.length || 1));

  return { positionId: position.id, place: Math.min(place, of), of };
}

export function deleveragingRoute(context) {
  const { db, clock, markets } = context;
  const samples = new Map();

  /** Readers that come together share one statement. */
  function sampleBeside(position) {
    const key = `${position.symbol} ${position.side}`;
    if (samples.get(key)?.expiresAt > clock.now()) return samples.get(key).rows;

    const rows = selectSample(db, position);
    const forget = () => samples.delete(key);
    samples.set(key, { rows, expiresAt: clock.now() + SAMPLE_LIFE_MS });
    rows.then(({ length }) => length < SAMPLE_SIZE && forget(), forget);

    return rows;
  }

  return {
    method: "GET",
    path: "/deleveraging-queue",
    summary:
      "Show each open perpetual position's place in the deleveraging queue",
    access: "read",
    query: z.object({ subaccountId: input.id }),
    response: output.list(Place),
    async handler({ caller, query: { subaccountId } }) {
      await requireOwnSubaccount(context, caller, subaccountId);

      const places = [];
      for (const position of await selectOpen(db, "positions", subaccountId)) {
        if (!MODES[position.mode].paysFunding) continue;

        const { markPrice } = markets.prices(position.symbol);
        places.push(placeIn(await sampleBeside(position), position, markPrice));
      }

      return toList(places);
    },
  };
}
