import { updateTables, withDatabase } from "./database.js";
import { print } from "./print.js";

// The first operator may be added before the exchange has ever run.
const withOperators = (work) =>
  withDatabase(async (context) => {
    const { createOperators } = await import("../features/admin/index.js");

    await updateTables(context);
    return work(createOperators(context));
  });

export function addOperatorCommands(program) {
  const group = program
    .command("operators")
    .description("manage who may use `tare admin`; needs DATABASE_URL");

  group
    .command("add <name>")
    .description(
      "add an operator and print their token, which is shown only once",
    )
    .action(async (name) =>
      console.log(await withOperators((operators) => operators.add(name))),
    );

  group
    .command("remove <name>")
    .description("end an operator's token; their actions stay in the log")
    .action(async (name) => {
      await withOperators((operators) => operators.remove(name));
      console.log(`Removed ${name}.`);
    });

  group
    .command("list")
    .description("list the operators")
    .option("--json", "print JSON instead of a table")
    .action(async (options, command) =>
      print(
        { items: await withOperators((operators) => operators.list()) },
        command,
      ),
    );
}
