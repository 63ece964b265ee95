import { formatUnits, unrealizedPnl } from "@tare/rules";
import { formatDecimal, formatId, formatTime } from "../../formats.js";
import { formatAveragePrice } from "../trade/index.js";

export const positionPresenter =
  ({ markets }) =>
  (position) => {
    const { markPrice } = markets.prices(position.symbol);

    return {
      id: String(position.id),
      subaccountId: String(position.subaccountId),
      symbol: position.symbol,
      mode: position.mode,
      side: position.side,
      size: formatUnits(position.size),
      cost: formatUnits(position.cost),
      entryPrice: formatUnits(position.entryPrice),
      margin: formatUnits(position.margin),
      postedMargin: formatUnits(position.postedMargin),
      leverage: position.leverage,
      loan: formatUnits(position.loan),
      liquidationPrice: formatDecimal(position.liquidationPrice),
      markPrice: formatDecimal(markPrice),
      unrealizedPnl: formatUnits(
        markPrice === null ? 0n : unrealizedPnl(position, markPrice),
      ),
      realizedPnl: formatUnits(position.realizedPnl),
      closedSize: formatUnits(position.closedSize),
      exitPrice: formatAveragePrice(
        position.closedNotional,
        position.closedSize,
      ),
      feesPaid: formatUnits(position.feesPaid),
      fundingPaid: formatUnits(position.fundingPaid),
      interestPaid: formatUnits(position.interestPaid),
      status: position.status,
      createdAt: formatTime(position.createdAt),
      updatedAt: formatTime(position.updatedAt),
    };
  };

function presentDetail([name, value]) {
  if (name.endsWith("Id")) return [name, formatId(value)];

  return [name, typeof value === "bigint" ? formatUnits(value) : value];
}

export const presentNotice = ({ id, kind, details, createdAt }) => ({
  id: String(id),
  kind,
  ...Object.fromEntries(Object.entries(details).map(presentDetail)),
  createdAt: formatTime(createdAt),
});
