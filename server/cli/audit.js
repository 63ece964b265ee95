import { audit } from "../audit/index.js";
import { requireCurrentTables } from "../database/version.js";
import { withDatabase } from "./database.js";
import { print } from "./print.js";

export function defineCommand(command) {
  command
    .option("--json", "print JSON instead of sentences")
    .option(
      "--seal <seal>",
      "one from the daily mail, which the log must still have",
    )
    .action(async ({ json, seal }) => {
      const report = await withDatabase(async ({ db }) => {
        await requireCurrentTables(db);
        return audit(db, { seal });
      });

      if (json) print(report, command);
      else
        console.log(
          report.ok ? "No problems found." : report.problems.join("\n"),
        );

      if (!report.ok) process.exitCode = 1;
    });
}
