import { formatUnits, parseUnits } from "@tare/rules";
import i18next from "i18next";

function noticeOf(topic, kind, details) {
  const [, base, quote] = details.symbol?.split("_") ?? [];
  const replace = { ...details, base, market: `${base}/${quote}` };

  return {
    topic,
    title: i18next.t(`status:notices.${kind}.title`),
    body: i18next.t(`status:notices.${kind}.body`, { replace }),
  };
}

// An order that sweeps ten levels is one event to its owner.
function fillNotices({ orders = [], fills = [] }) {
  return orders.flatMap(({ id, symbol, side }) => {
    const filled = fills
      .filter((fill) => fill.orderId === id)
      .reduce((sum, fill) => sum + parseUnits(fill.qty), 0n);
    if (filled === 0n) return [];

    const quantity = formatUnits(filled);
    return noticeOf("fills", `fill_${side}`, { symbol, quantity });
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
