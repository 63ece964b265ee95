import { formatPrice, formatRounded } from "../../../helpers/formatNumber";

const FEE_DECIMALS = 4;

/** Whether a preview has figures. It has none for an order that no balance could make valid. */
export const isSound = (preview) => preview?.quantity !== undefined;

export const formatQuote = (units, { quote }, options) =>
  `${formatRounded(units, options)} ${quote}`;

const ESTIMATES = {
  margin: ({ margin }, instrument) => formatQuote(margin, instrument),
  fee: ({ fee }, instrument) =>
    formatQuote(fee, instrument, { decimals: fee === 0n ? 0 : FEE_DECIMALS }),
  spotCost: ({ notional, fee }, instrument) =>
    formatQuote(notional + fee, instrument),
  leveragedCost: ({ margin, fee }, instrument) =>
    formatQuote(margin + fee, instrument),
  proceeds: ({ notional, fee }, instrument) =>
    formatQuote(notional - fee, instrument),
  liquidation: ({ liquidationPrice }, instrument) =>
    formatPrice(liquidationPrice, instrument),
};

function namesFor({ mode, side }) {
  if (mode !== "spot") return ["margin", "fee", "leveragedCost", "liquidation"];
  return ["fee", side === "buy" ? "spotCost" : "proceeds"];
}

/** The `{ name, value }` lines that the form and the confirm sheet both show, with dashes until there is a preview. */
export const estimatesOf = (order, preview, instrument) =>
  namesFor(order).map((name) => ({
    name,
    value: isSound(preview)
      ? ESTIMATES[name](preview, instrument)
      : formatRounded(null),
  }));
