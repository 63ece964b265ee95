import { updateTables, withDatabase } from "./database.js";

export function defineCommand(command) {
  command.action(async () => {
    const applied = await withDatabase(updateTables);
    console.log(
      applied.length > 0
        ? `Applied ${applied.join(", ")}.`
        : "The database is up to date.",
    );
  });
}
