// The wording of the engine's notices. Their details come from the table, so amounts are decimal strings.

import { COLLATERAL } from "@tare/rules";
import { marketName, paragraphs } from "../../formats.js";
import { presenterOf } from "../../records/index.js";
import { loadReceipt } from "./receipt.js";
import { Liquidation } from "./schemas.js";

const yours = ({ symbol, side }) => `Your ${marketName(symbol)} ${side}`;
const section = (heading, lines) =>
  lines.length > 0 && [heading, ...lines].join("\n  ");

function whereMarginWent({
  tradingLoss,
  toInsurance,
  takenOverSize,
  takenOverMargin,
}) {
  const lines = [
    `Trading loss: ${tradingLoss} ${COLLATERAL}`,
    toInsurance.startsWith("-")
      ? `Paid by the insurance fund: ${toInsurance.slice(1)} ${COLLATERAL}`
      : `To the insurance fund: ${toInsurance} ${COLLATERAL}`,
  ];
  if (takenOverSize === "0") return lines;

  return [
    ...lines,
    `With the size of ${takenOverSize} that the insurance fund took over: ${takenOverMargin} ${COLLATERAL}`,
  ];
}

const describeReceipt = (receipt) =>
  paragraphs(
    `The mark price reached your liquidation price. You lost the position's margin of ${receipt.margin} ${COLLATERAL}, and nothing else.`,
    section("The position", [
      `Size: ${receipt.size}`,
      `Entry price: ${receipt.entryPrice}`,
      `Liquidation price: ${receipt.liquidationPrice ?? "any"}`,
    ]),
    section(`Prices at ${receipt.createdAt}`, [
      `Mark: ${receipt.markPrice}`,
      `Index: ${receipt.indexPrice}`,
      `Index sources: ${receipt.indexSources.map(({ price }) => price).join(", ")}`,
    ]),
    section(
      "Fills",
      receipt.fills.map(({ qty, price }) => `${qty} at ${price}`),
    ),
    section("Where the margin went", whereMarginWent(receipt)),
  );

/** By kind, `(details, db)` gives the mail to the user. */
export const USER_MAILS = {
  margin_warning: (details) => ({
    topic: "risk",
    subject: `${yours(details)} is at risk of liquidation`,
    text: paragraphs(
      `Half of its margin is gone. The mark price is ${details.markPrice}.`,
      details.liquidationPrice &&
        `It will be liquidated at ${details.liquidationPrice}.`,
      "You can add margin or close the position in the app.",
    ),
  }),

  liquidation: async (details, db) => ({
    topic: "risk",
    subject: `${yours(details)} was liquidated`,
    text: describeReceipt(
      presenterOf(Liquidation)(await loadReceipt(db, details.positionId)),
    ),
  }),

  deleverage: (details) => ({
    topic: "risk",
    subject: `${yours(details)} was reduced`,
    text: `The book could not take another trader's liquidation, so ${details.size} of your position was closed against it at ${details.price}, without a fee.`,
  }),

  stop_triggered: (details) => ({
    topic: "risk",
    subject: `${yours(details)} stop was triggered`,
    text: paragraphs(
      `Order ${details.orderId} is now ${details.status.replace("_", " ")}.`,
      details.reason,
    ),
  }),

  order_cancelled: (details) => ({
    topic: "risk",
    subject: `${yours(details)} order was cancelled`,
    text: paragraphs(`Order ${details.orderId} was cancelled.`, details.reason),
  }),
};

// A subject is mailed once an hour, so the number keeps one loss from hiding the next.
const lossAlert = (title) => (notices) => ({
  subject: `${title} (no. ${notices[0].id})`,
  text: notices
    .map(
      ({ details }) => `${details.symbol}: ${details.amount} ${details.asset}`,
    )
    .join("\n"),
});

/** By kind, one alert for a list of notices, since a cascade makes many. */
export const OPERATOR_ALERTS = {
  insurance_loss: lossAlert("The insurance account bore a loss"),
  loan_written_off: lossAlert("The lending account wrote off a loan"),

  index_stale(notices) {
    const assets = new Set(notices.flatMap(({ details }) => details.assets));

    return {
      subject: `The index is stale for ${[...assets].join(", ")}`,
      text: "Too few providers agree on a price. Until they do, orders that add leverage are refused and liquidations wait.",
    };
  },
};
