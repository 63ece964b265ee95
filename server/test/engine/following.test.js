// Changes that the simulation's standby seldom meets just before it is compared.

import assert from "node:assert/strict";
import { test } from "node:test";
import { noCounts } from "../simulation/counts.js";
import { FollowedTables, Standby } from "../simulation/standby.js";
import { openVenue } from "./support/index.js";

/** `follow(change)` gives the state of a standby that loaded before the change. It has been compared with a cold load. */
function openFollowedVenue() {
  const tables = new FollowedTables();

  function follow(change) {
    const standby = new Standby(tables, 1, noCounts());
    change();

    return standby.takeOver().state;
  }

  return { ...openVenue({ tables }), follow };
}

test("a standby knows which holds a new tier has left to be refitted", () => {
  const { venue, ana, follow } = openFollowedVenue();
  const order = ana.spot.buy("1", { price: "99" });

  const { markets } = follow(() => {
    venue.finishesWork = false;
    ana.stake("1800");
  });

  const { misfits } = markets.get(order.symbol);
  assert.deepEqual(
    misfits.map(({ id }) => id),
    [order.id],
  );
});

test("a standby follows a new name, a deleted subaccount and a closed account", () => {
  const { venue, ana, follow } = openFollowedVenue();
  const cleo = venue.customer({ USDT: "0.001" });
  const old = ana.send("createSubaccount", { name: "Old" });
  const { subaccountId, userId } = ana.spot.buy("1", { price: "99" });

  const { traders } = follow(() => {
    ana.send("renameSubaccount", { subaccountId, name: "Savings" });
    ana.send("deleteSubaccount", { subaccountId: old.id });
    cleo.send("closeAccount", { forfeitDust: true });
  });

  assert.deepEqual(
    traders
      .get(userId)
      .subaccounts.map(({ name, orders }) => [name, orders.size]),
    [["Savings", 1]],
  );
  assert.deepEqual([...traders.keys()], ["user-1", "user-2", "user-3"]);
});
