import { callExchange, withPaging } from "./actions.js";

export function addCustodyCommands(admin) {
  const custody = admin
    .command("custody")
    .description("see how the ledger and the custodian agree");

  custody
    .command("balances")
    .description("show the last reconciliation")
    .action(callExchange((api) => api.get("/admin/custody/balances")));

  withPaging(custody.command("events"))
    .description("list the custodian's events that could not be applied")
    .action(
      callExchange((api, options) => api.get("/admin/custody/events", options)),
    );
}
