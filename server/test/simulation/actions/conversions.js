import { ASSETS, worth } from "../world.js";

/** A whole balance, or up to 300 USDT's worth, for about what that was worth at the start. */
export function convert(run) {
  const { random, tables } = run;
  const { id, userId } = run.anyRow("subaccounts");
  const [from, to] = [random.pick(ASSETS), random.pick(ASSETS)];
  const usdt = random.pick([5, 11, 40, 300]);

  run.send({
    type: "convert",
    userId,
    subaccountId: id,
    from,
    to,
    amount: random.chance(0.2)
      ? tables.balance(id, from).available
      : worth(usdt, from),
    minReceive: random.percentOf(worth(usdt, to), 0, 105),
  });
}
