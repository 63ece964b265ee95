import { parseUnits, splitSymbol } from "@tare/rules";
import i18next from "i18next";

import { formatAmount } from "../../helpers/formatNumber";
import { marketName } from "../../helpers/marketName";

function noticeOf(topic, kind, { symbol, asset, amount, context }) {
  const replace = {
    asset,
    amount: formatAmount(amount),
    market: symbol && marketName(symbol),
  };

  return {
    topic,
    title: i18next.t(`status:notices.${kind}.title`, { context }),
    body: i18next.t(`status:notices.${kind}.body`, { replace }),
  };
}

// An order that sweeps ten levels is one event to its owner.
function fillNotices({ orders = [], fills = [] }) {
  return orders.flatMap(({ id, symbol, side, status }) => {
    const filled = fills
      .filter((fill) => fill.orderId === id)
      .reduce((sum, fill) => sum + parseUnits(fill.qty), 0n);
    if (filled === 0n) return [];

    const { base: asset } = splitSymbol(symbol);
    return noticeOf("fills", `fill_${side}`, {
      symbol,
      asset,
      amount: filled,
      context: status === "filled" ? undefined : "part",
    });
  });
}

const hasStatus =
  (...statuses) =>
  ({ status }) =>
    statuses.includes(status);

/** What a message of the user's channels is worth telling, as `{ topic, title, body }`, most urgent first. */
export function describe(message) {
  const {
    notices = [],
    deposits = [],
    withdrawals = [],
    rewards = [],
  } = message;

  return [
    ...notices.map((notice) => noticeOf("risk", notice.kind, notice)),
    ...fillNotices(message),
    ...withdrawals
      .filter(hasStatus("completed", "failed"))
      .map((item) => noticeOf("funds", `withdrawal_${item.status}`, item)),
    ...deposits
      .filter(hasStatus("completed"))
      .map((deposit) => noticeOf("funds", "deposit", deposit)),
    ...rewards
      .filter(hasStatus("paid"))
      .map((reward) => noticeOf("rewards", reward.kind, reward)),
  ];
}
