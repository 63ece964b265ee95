// Balances and positions. Each connection starts by reading them whole.

import { symbolFilter } from "../methods/fields.js";
import { Feed } from "./feed.js";
import { lastOf, streamOf, watchItems } from "./watching.js";

function accountStream(exchange) {
  const balanceByAsset = new Map();
  const balance = new Feed(() => "balance");
  const positions = new Feed(({ symbol, side }) => `${symbol} ${side}`);
  exchange.positions = positions.items;

  return {
    isPrivate: true,
    balance,
    positions,

    async catchUp() {
      const [balances, open] = await Promise.all([
        exchange.privateGet("balances"),
        exchange.privateGet("positions"),
      ]);

      const hasEnded = ({ id, info }) =>
        info.status === "open" && !open.items.some((each) => each.id === id);
      const ended = await Promise.all(
        positions.items
          .filter(hasEnded)
          .map(({ id }) => exchange.privateGet("positions/{id}", { id })),
      );

      return { balances: balances.items, positions: [...ended, ...open.items] };
    },

    receive(message) {
      for (const position of message.positions ?? [])
        positions.add(exchange.parsePosition(position));
      if (!message.balances) return;

      for (const each of message.balances) balanceByAsset.set(each.asset, each);
      const items = [...balanceByAsset.values()];
      exchange.balance = exchange.parseBalance({ items });
      balance.add(exchange.balance);
    },
  };
}

const accountOf = (exchange) =>
  streamOf(exchange, "account", () => accountStream(exchange));

export const accountStreamMethods = {
  async watchBalance() {
    await this.loadMarkets();
    const stream = accountOf(this);

    const [balance] = await watchItems(this, {
      name: "balance",
      streams: [stream],
      feeds: [stream.balance],
    });
    return balance;
  },

  /** The first call gives those that are open. One that has ended comes with 0 `contracts`. */
  async watchPositions(symbols, since, limit) {
    const isWanted = await symbolFilter(this, symbols);
    const stream = accountOf(this);

    const positions = await watchItems(this, {
      name: `positions ${symbols ?? ""}`,
      streams: [stream],
      feeds: [stream.positions],
      isWanted,
      mayStartEmpty: true,
    });
    return lastOf(this, positions, since, limit);
  },
};
