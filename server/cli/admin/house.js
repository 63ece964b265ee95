import { callExchange, path } from "./client.js";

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
    .action(
      callExchange((api, amount, asset, accounts) =>
        api.post("/admin/house/transfers", { amount, asset, ...accounts }),
      ),
    );
}
