import { callExchange, withPaging } from "./actions.js";
import { path } from "./client.js";

const setPaused = (withdrawalsPaused) =>
  callExchange((api, asset) =>
    api.patch(path`/admin/assets/${asset}`, { withdrawalsPaused }),
  );

export function addWithdrawalCommands(admin) {
  const withdrawals = admin
    .command("withdrawals")
    .description("review withdrawals, and pause or resume those of an asset");

  withPaging(withdrawals.command("list"))
    .description("list the unfinished ones, oldest first")
    .option("--under-review", "only those that wait for you")
    .action(
      callExchange((api, options) => api.get("/admin/withdrawals", options)),
    );

  withdrawals
    .command("show <id>")
    .description("show one with its user's history")
    .action(callExchange((api, id) => api.get(path`/admin/withdrawals/${id}`)));

  withdrawals
    .command("release <id>")
    .description("let one that is under review go to the custodian")
    .action(
      callExchange((api, id) =>
        api.post(path`/admin/withdrawals/${id}/release`),
      ),
    );

  withdrawals
    .command("reject <id>")
    .description("fail a pending one and return its funds")
    .requiredOption("--reason <text>", "what the user will read")
    .action(
      callExchange((api, id, options) =>
        api.post(path`/admin/withdrawals/${id}/reject`, options),
      ),
    );

  withdrawals
    .command("pause <asset>")
    .description("refuse new withdrawals of an asset, and send none that wait")
    .action(setPaused(true));

  withdrawals
    .command("resume <asset>")
    .description("end a pause, also one that a custody shortfall began")
    .action(setPaused(false));
}
