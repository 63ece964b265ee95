import { callExchange, withPaging } from "./actions.js";

export function addLogCommand(admin) {
  withPaging(admin.command("log"))
    .description("show what operators have done, newest first")
    .option("--operator <name>", "only this operator's actions")
    .action(callExchange((api, options) => api.get("/admin/actions", options)));
}
