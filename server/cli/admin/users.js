import { callExchange } from "./actions.js";
import { path } from "./client.js";

const ACTIONS = {
  freeze: "cancel a user's orders, and stop them from trading and moving funds",
  unfreeze: "lift a freeze",
  "reset-2fa":
    "turn a user's 2FA off, sign them out and hold their withdrawals",
};

export function addUserCommands(admin) {
  const users = admin
    .command("users")
    .description("look up and restrict users, by id or email");

  users
    .command("show <user>")
    .description("show a user with their subaccounts and API keys")
    .action(callExchange((api, user) => api.get(path`/admin/users/${user}`)));

  for (const [action, description] of Object.entries(ACTIONS)) {
    users
      .command(`${action} <user>`)
      .description(description)
      .action(
        callExchange((api, user) =>
          api.post(path`/admin/users/${user}/${action}`),
        ),
      );
  }
}
