import { callExchange } from "./actions.js";
import { path } from "./client.js";

export function addProviderCommands(admin) {
  const providers = admin
    .command("providers")
    .description("see the liquidity providers");

  providers
    .command("list")
    .description("list them with their keys and caps")
    .action(callExchange((api) => api.get("/admin/providers")));

  providers
    .command("rename <user> <name>")
    .description("change the name beside its index prices")
    .action(
      callExchange((api, user, name) =>
        api.patch(path`/admin/providers/${user}`, { name }),
      ),
    );
}
