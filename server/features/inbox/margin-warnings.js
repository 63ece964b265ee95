import { warningLevel } from "@tare/rules";
import { z } from "zod";
import { output, toList } from "../../http/index.js";
import { selectRecords } from "../../records/index.js";

const MarginWarning = z.object({
  positionId: output.id,
  subaccountId: output.id,
  atRisk: z.boolean().describe("False while the mark price has recovered"),
});

async function listMarginWarnings({ db, markets }, userId) {
  const positions = await selectRecords(
    db,
    "positions",
    `WHERE subaccount_id = ANY(ARRAY(SELECT id FROM subaccounts WHERE user_id = $1))
       AND closing_sequence IS NULL AND warned`,
    [userId],
  );

  return positions.map((position) => {
    const { instrument, prices } = markets.find(position.symbol);
    const level = warningLevel(position, instrument.tickSize);
    const mark = prices.markPrice ?? level;

    return {
      positionId: position.id,
      subaccountId: position.subaccountId,
      atRisk: position.side === "long" ? mark <= level : mark >= level,
    };
  });
}

export const marginWarningsRoute = (context) => ({
  method: "GET",
  path: "/margin-warnings",
  summary:
    "List the open positions, in any subaccount, that you were warned of",
  access: "session",
  response: output.list(MarginWarning),
  handler: ({ caller }) =>
    listMarginWarnings(context, caller.userId).then(toList),
});
