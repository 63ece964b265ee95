import { callExchange, withPaging } from "./actions.js";
import { path } from "./client.js";

export function addDepositCommands(admin) {
  const deposits = admin
    .command("deposits")
    .description("resolve deposits that no account could be credited with");

  withPaging(deposits.command("list"))
    .description("list the deposits in suspense, oldest first")
    .action(
      callExchange((api, options) => api.get("/admin/deposits", options)),
    );

  deposits
    .command("resolve <id>")
    .description("credit one to its owner")
    .requiredOption("--to <account>", "a subaccount's id, or a house account")
    .action(
      callExchange((api, id, options) =>
        api.post(path`/admin/deposits/${id}/resolve`, options),
      ),
    );
}
