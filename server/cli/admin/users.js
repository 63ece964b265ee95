import { callExchange, withPaging } from "./actions.js";
import { path } from "./client.js";

const FREEZING = {
  freeze: "cancel a user's orders, and stop them from trading and moving funds",
  unfreeze: "lift a freeze",
};

const ACTIONS = {
  lock: "sign a user out, end their keys, and stop sign-ins and withdrawals",
  unlock: "let a locked user sign in again, with their withdrawals held",
  "reset-2fa":
    "turn a user's 2FA off, sign them out and hold their withdrawals",
};

const inSubaccount = (command) =>
  command.option("--subaccount-id <id>", "only this subaccount's");
const history = (command) => withPaging(inSubaccount(command));
const inMarket = (command) =>
  history(command).option("--symbol <symbol>", "only in this market");
const openOrClosed = (command) =>
  inMarket(command).option("--state <state>", "open or closed", "open");

/** A user's lists, each with what adds its options. */
const LISTS = {
  balances: inSubaccount,
  orders: openOrClosed,
  positions: openOrClosed,
  fills: inMarket,
  ledger: history,
  deposits: history,
  withdrawals: history,
  sessions: (command) => command,
  "security-log": withPaging,
  notices: withPaging,
  notes: withPaging,
};

export function addUserCommands(admin) {
  const users = admin
    .command("users")
    .description("look up and restrict users, by id or email");

  users
    .command("show <user>")
    .description("show a user with their subaccounts and API keys")
    .action(callExchange((api, user) => api.get(path`/admin/users/${user}`)));

  withPaging(users.command("find [text...]"))
    .description(
      "find users by email, id, name, address or transaction hash, or list the newest",
    )
    .action(
      callExchange((api, words, options) =>
        api.get("/admin/users", { q: words.join(" "), ...options }),
      ),
    );

  for (const [list, withOptions] of Object.entries(LISTS)) {
    withOptions(users.command(`${list} <user>`))
      .description(`show a user's ${list}`)
      .action(
        callExchange((api, user, options) =>
          api.get(path`/admin/users/${user}/${list}`, options),
        ),
      );
  }

  users
    .command("note <user> <text>")
    .description("leave a note, which only operators see")
    .action(
      callExchange((api, user, text) =>
        api.post(path`/admin/users/${user}/notes`, { text }),
      ),
    );

  inSubaccount(users.command("cancel-orders <user>"))
    .description("cancel a user's orders, and tell them")
    .option("--order-id <id>", "only this one")
    .option("--symbol <symbol>", "only in this market")
    .option("--no-keep-stops", "also the stops that protect what they hold")
    .action(
      callExchange((api, user, options) =>
        api.post(path`/admin/users/${user}/cancel-orders`, options),
      ),
    );

  users
    .command("set-country <user> <code>")
    .description("correct a user's country, which may block or unblock them")
    .requiredOption("--reason <text>", "kept as a note")
    .action(
      callExchange((api, user, country, options) =>
        api.put(path`/admin/users/${user}/country`, { country, ...options }),
      ),
    );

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

  for (const [action, description] of Object.entries({
    ...FREEZING,
    ...ACTIONS,
  })) {
    const command = users
      .command(`${action} <user>`)
      .description(description)
      .action(
        callExchange((api, user, options) =>
          api.post(path`/admin/users/${user}/${action}`, options),
        ),
      );
    if (action in FREEZING) command.option("--reason <text>", "kept as a note");
  }
}
