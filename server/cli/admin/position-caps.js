import { callExchange } from "./actions.js";
import { path } from "./client.js";

const setCap = (api, user, cap) =>
  api.put(path`/admin/position-caps/${user}`, { cap });

export function addCapCommands(admin) {
  const caps = admin
    .command("caps")
    .description("let providers hold more than a market's position cap");

  caps
    .command("list")
    .description("show the raised caps")
    .action(callExchange((api) => api.get("/admin/position-caps")));

  caps
    .command("raise <user> <usdt>")
    .description("let a user hold this much in each market")
    .action(callExchange(setCap));

  caps
    .command("reset <user>")
    .description("return a user to the usual caps")
    .action(callExchange((api, user) => setCap(api, user, null)));
}
