import { randomUUID } from "node:crypto";
import { callExchange } from "./actions.js";
import { path } from "./client.js";

async function move(api, amount, asset, { key = randomUUID(), ...accounts }) {
  try {
    return await api.post(
      "/admin/house/transfers",
      { amount, asset, ...accounts },
      { "Idempotency-Key": key },
    );
  } catch (error) {
    if (error.code !== "unavailable") throw error;

    throw new Error(
      `${error.reason}\nThe money may have moved. To move it only once, repeat with --key ${key}`,
      { cause: error },
    );
  }
}

export function addHouseCommands(admin) {
  const house = admin
    .command("house")
    .description(
      "show and fund the house accounts: fees, insurance, lending, rewards",
    );

  house
    .command("show")
    .description(
      "show their balances, with those of custody, clearing and suspense",
    )
    .action(callExchange((api) => api.get("/admin/house")));

  house
    .command("fund <account> <asset> <network>")
    .description("show the address whose deposits go to that account")
    .action(
      callExchange((api, account, asset, network) =>
        api.post(path`/admin/house/${account}/deposit-addresses`, {
          asset,
          network,
        }),
      ),
    );

  house
    .command("move <amount> <asset>")
    .description("move the house's own money")
    .requiredOption("--from <account>", "a house account")
    .requiredOption("--to <account>", "a house account, or a subaccount's id")
    .option("--key <key>", "repeat a move whose outcome is unknown")
    .action(callExchange(move));
}
