import { chmodSync, writeFileSync } from "node:fs";
import path from "node:path";
import { freePort } from "../../../dev/support/free-port.js";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { supervise } from "../support/processes.js";

/** A PgBouncer in front of a test's database, which knows these passwords by user. Gives its URL, without a login. */
export async function startPgBouncer(t, databaseUrl, { mode, passwords }) {
  const { port: databasePort, pathname } = new URL(databaseUrl);
  const port = await freePort();
  const folder = temporaryFolder("pgbouncer");
  const [settings, logins] = ["settings.ini", "logins"].map((name) =>
    path.join(folder, name),
  );

  writeFileSync(
    logins,
    Object.entries(passwords)
      .map(
        ([user, password]) => `"${user}" "${password.replaceAll('"', '""')}"\n`,
      )
      .join(""),
  );
  writeFileSync(
    settings,
    `[databases]
     tare = host=127.0.0.1 port=${databasePort} dbname=${pathname.slice(1)} user=tare
     [pgbouncer]
     listen_addr = 127.0.0.1
     listen_port = ${port}
     unix_socket_dir =
     auth_type = md5
     auth_file = ${logins}
     pool_mode = ${mode}`,
  );

  // It will not run as root.
  chmodSync(folder, 0o755);
  await supervise(t, {
    program: "pgbouncer",
    options: [
      ...(process.getuid() === 0 ? ["--user", "nobody"] : []),
      settings,
    ],
    startedLine: "process up",
  });

  return `postgres://127.0.0.1:${port}/tare`;
}
