import { callExchange, withPaging } from "./actions.js";

export function addLogCommand(admin) {
  withPaging(admin.command("log"))
    .description("show what operators have done, newest first")
    .option("--operator <name>", "only this operator's actions")
    .option("--user <user>", "only what concerns this customer, by id or email")
    .option("--from <time>", "such as 2027-01-31T00:00:00Z")
    .option("--to <time>", "only what came before this time")
    .action(callExchange((api, options) => api.get("/admin/actions", options)));
}
