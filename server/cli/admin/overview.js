import { callExchange, withPaging } from "./actions.js";
import { path } from "./client.js";

const withPeriod = (command) =>
  command
    .option("--from <day>", "such as 2027-01-01; 30 days are shown by default")
    .option("--to <day>", "today by default");

export function addOverviewCommands(admin) {
  admin
    .command("overview")
    .description("show health, queues, solvency and what is left to set up")
    .action(callExchange((api) => api.get("/admin/overview")));

  const alerts = admin.command("alerts").description("see and close alerts");

  withPaging(alerts.command("list"))
    .description("list alerts, newest first")
    .option("--state <state>", "open or closed", "open")
    .action(callExchange((api, options) => api.get("/admin/alerts", options)));

  alerts
    .command("close <id>")
    .description("close one; a condition that lasts opens another")
    .action(
      callExchange((api, id) => api.post(path`/admin/alerts/${id}/close`)),
    );

  const figures = admin
    .command("figures")
    .description("show volume, revenue and users");

  withPeriod(figures.command("days"))
    .description("by UTC day")
    .option("--symbol <symbol>", "of one market")
    .action(callExchange((api, options) => api.get("/admin/figures", options)));

  withPeriod(figures.command("markets"))
    .description("by market")
    .action(
      callExchange((api, options) =>
        api.get("/admin/figures/markets", options),
      ),
    );
}
