import { callExchange, withPaging } from "./actions.js";
import { path } from "./client.js";

export function addRebateCommands(admin) {
  const rebates = admin
    .command("rebates")
    .description("review large trade rebates");

  withPaging(rebates.command("list"))
    .description("list those under review, oldest first")
    .action(callExchange((api, options) => api.get("/admin/rebates", options)));

  rebates
    .command("counterparties <id>")
    .description("list with whom one was earned")
    .action(
      callExchange((api, id) =>
        api.get(path`/admin/rebates/${id}/counterparties`),
      ),
    );

  rebates
    .command("pay <id>")
    .description("pay one")
    .action(
      callExchange((api, id) => api.post(path`/admin/rebates/${id}/pay`)),
    );

  rebates
    .command("refuse <id>")
    .description("refuse one as wash trading")
    .action(
      callExchange((api, id) => api.post(path`/admin/rebates/${id}/refuse`)),
    );
}
