import { readKeyConfig } from "../config.js";
import { abandonLostKey } from "../keys/index.js";
import { updateTables, withDatabase } from "./database.js";

export function defineCommand(command) {
  command
    .requiredOption(
      "--lose-secrets",
      "confirm that 2FA secrets, recovery codes and identity documents are given up",
    )
    .action(async () => {
      const { ENCRYPTION_KEY } = readKeyConfig(process.env);

      await withDatabase(async (context) => {
        await updateTables(context);
        await abandonLostKey(context.db, ENCRYPTION_KEY);
      });
      console.log(
        "The database has the new key. Each user with 2FA needs `tare admin users reset-2fa`.",
      );
    });
}
