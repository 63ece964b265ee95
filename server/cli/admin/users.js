import { callExchange } from "./actions.js";
import { path } from "./client.js";

const ACTIONS = {
  freeze: "cancel a user's orders, and stop them from trading and moving funds",
  unfreeze: "lift a freeze",
  lock: "sign a user out, end their keys, and stop sign-ins and withdrawals",
  unlock: "let a locked user sign in again, with their withdrawals held",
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

  users
    .command("change-email <user> <new-email>")
    .description(
      "replace a lost mailbox, sign the user out and hold their withdrawals",
    )
    .action(
      callExchange((api, user, newEmail) =>
        api.post(path`/admin/users/${user}/change-email`, { newEmail }),
      ),
    );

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
