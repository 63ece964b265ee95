import {
  formatPrice,
  formatQuote,
  UNKNOWN,
} from "../../../helpers/formatNumber";

const FEE_DECIMALS = 4;

/** A preview has no figures when its order would be refused whatever the balance. */
export const hasFigures = (preview) => preview?.quantity !== undefined;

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
    value: hasFigures(preview) ? ESTIMATES[name](preview, instrument) : UNKNOWN,
  }));
