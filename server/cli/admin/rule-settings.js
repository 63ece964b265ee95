import { callExchange } from "./actions.js";
import { path } from "./client.js";

export function addSettingCommands(admin) {
  const settings = admin
    .command("settings")
    .description(
      "show and set the staking APR, price bands and other rule settings",
    );

  settings
    .command("show")
    .description("show each setting with its limits and meaning")
    .action(callExchange((api) => api.get("/admin/settings")));

  settings
    .command("set <name> <value>")
    .description("change a setting at once; rates are fractions, so 5% is 0.05")
    .action(
      callExchange((api, name, value) =>
        api.put(path`/admin/settings/${name}`, { value }),
      ),
    );
}
