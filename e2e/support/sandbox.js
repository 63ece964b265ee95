import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { ROOT } from "../../dev/scripts/run.js";
import { createClient } from "../../dev/support/api-client.js";
import { tieToThisProcess } from "../../dev/support/child-lifetime.js";
import { codeInMail } from "../../dev/support/customer.js";
import { temporaryFolder } from "../../dev/support/temporary-folder.js";
import { createMigratedDatabase } from "../../server/test/support/database.js";
import { createUser, signInAs } from "./users.js";

/** Runs dev/sandbox.js as an outside program would, in a process group of its own. */
export async function launchSandbox(args, env) {
  const child = spawn(process.execPath, ["dev/sandbox.js", ...args], {
    cwd: ROOT,
    // A test must never write to the database that a developer's shell happens to name.
    env: { ...process.env, DATABASE_URL: "", ...env },
    detached: true,
    stdio: ["ignore", "pipe", "pipe"],
  });
  tieToThisProcess(child, "TERM");

  const printed = { lines: [], errors: "" };
  const stdout = createInterface(child.stdout).on("line", (line) =>
    printed.lines.push(line),
  );
  child.stderr.on("data", (chunk) => (printed.errors += chunk));

  const closed = once(child, "close");
  await Promise.race([once(stdout, "line"), closed]);
  if (printed.lines.length === 0) throw new Error(printed.errors.trim());
  child.stderr.pipe(process.stderr);

  return {
    urls: JSON.parse(printed.lines[0]),
    printed,

    /** Gives the exit code. */
    async end(signal) {
      if (child.exitCode === null && child.signalCode === null)
        process.kill(signal === "SIGKILL" ? -child.pid : child.pid, signal);
      const [code] = await closed;
      return code;
    },
  };
}

/**
 * A sandbox on free ports and a fresh folder. It is empty unless `lively`. Unless it `ownsDatabase`, it gets one in
 * the tests' cluster, which is much quicker than making its own.
 */
export async function startSandbox({
  lively = false,
  withApp = false,
  onChain = false,
  ownsDatabase = false,
  directory = temporaryFolder("sandbox"),
  port = 0,
  now,
  env,
} = {}) {
  const args = [
    `--data=${directory}`,
    `--port=${port}`,
    !withApp && "--no-app",
    !lively && "--empty",
    onChain && "--chain",
    now && `--now=${now}`,
  ].filter(Boolean);
  const database = ownsDatabase ? null : await createMigratedDatabase();
  const launch = () =>
    launchSandbox(args, {
      LOG_LEVEL: "error",
      DATABASE_URL: database?.url ?? "",
      ...env,
    });

  const sandbox = {
    ...(await launch()),
    directory,
    api: createClient(() => sandbox.urls.api),
    control: createClient(() => sandbox.urls.control),
    operator: createClient(
      () => sandbox.urls.admin,
      async () => (await sandbox.control.get("/overview")).operatorToken,
    ),

    createUser: (options) => createUser(sandbox, options),
    signInAs: (role) => signInAs(sandbox, role),
    setPrices: (prices) => sandbox.control.post("/prices", prices),
    moveClock: (time) => sandbox.control.post("/clock", { now: time }),
    mailTo: async (address) =>
      (await sandbox.control.get(`/mail?to=${encodeURIComponent(address)}`))
        .items,

    async advanceClock(ms) {
      const time = await sandbox.api.get("/time");
      return sandbox.moveClock(new Date(Date.parse(time.now) + ms));
    },

    async mailedCode(address) {
      const [newest] = await sandbox.mailTo(address);
      return codeInMail(newest);
    },

    /** The same folder on new ports, unless it has a `port`. Clients follow it; an open app does not. */
    async restart(signal = "SIGTERM") {
      await sandbox.end(signal);
      Object.assign(sandbox, await launch());
    },

    stop: () => sandbox.end("SIGTERM").finally(database?.drop),
  };
  return sandbox;
}
