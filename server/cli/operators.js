import { readAdminAddress } from "../config.js";
import { createOperators } from "../operators/index.js";
import { enrolmentLink } from "../operators/team.js";
import { updateTables, withDatabase } from "./database.js";
import { print } from "./print.js";

// The first operator may be added before the exchange has ever run.
const withOperators = (work) =>
  withDatabase(async (context) => {
    await updateTables(context);
    return work(createOperators(context));
  });

const ROLES_OPTION = [
  "--roles <roles...>",
  "of support, compliance, markets, treasury and owner (the default)",
];

async function printLink(invite) {
  console.log(
    enrolmentLink(readAdminAddress(process.env), await withOperators(invite)),
  );
}

export function defineCommand(group) {
  group
    .command("add <name>")
    .description(
      "add an operator and print their token, which is shown only once",
    )
    .option(...ROLES_OPTION)
    .option("--expires-at <time>", "such as 2027-12-31T00:00:00Z")
    .action(async (name, options) =>
      console.log(
        await withOperators((operators) => operators.add(name, options)),
      ),
    );

  group
    .command("invite <name> <email>")
    .description(
      "add a person, and print the link at which they choose a password and set up 2FA",
    )
    .option(...ROLES_OPTION)
    .action((name, email, options) =>
      printLink((operators) => operators.invite(name, { email, ...options })),
    );

  group
    .command("reset <name>")
    .description("end a person's password, 2FA and ties, and print a new link")
    .action((name) => printLink((operators) => operators.reset(name)));

  group
    .command("remove <name>")
    .description("remove a person or a token; their actions stay in the log")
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
