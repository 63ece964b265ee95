import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { HOUR_MS } from "@tare/rules";
import { ROOT } from "../../dev/scripts/run.js";
import { createClient } from "../../dev/support/api-client.js";
import { tieToThisProcess } from "../../dev/support/child-lifetime.js";
import { codeInMail } from "../../dev/support/customer.js";
import { temporaryFolder } from "../../dev/support/temporary-folder.js";
import { BRIEF_NODE } from "../../dev/support/thrifty-node.js";
import {
  copyOfShared,
  createMigratedDatabase,
} from "../../server/test/support/database.js";
import { createUser, signInAs } from "./users.js";

/** A seed's clock runs on while it waits to be copied, and must not pass the time that its copies start at. */
const SEED_AGE_MS = 3 * HOUR_MS;

/** Runs dev/sandbox.js as an outside program would, in a process group of its own. */
export async function launchSandbox(args, env) {
  const child = spawn(
    process.execPath,
    [...BRIEF_NODE, "dev/sandbox.js", ...args],
    {
      cwd: ROOT,
      // A test must never write to the database that a developer's shell happens to name.
      env: { ...process.env, DATABASE_URL: "", ...env },
      detached: true,
      stdio: ["ignore", "pipe", "pipe"],
    },
  );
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

async function seed(folder, now) {
  const database = await createMigratedDatabase();
  const earlier = now && new Date(Date.parse(now) - SEED_AGE_MS).toISOString();
  const { end } = await launchSandbox(
    argumentsOf({ directory: folder, now: earlier }),
    { LOG_LEVEL: "error", DATABASE_URL: database.url },
  );

  await end("SIGTERM");
  return database;
}

/**
 * An empty sandbox's first start lists the markets and funds the house, which takes longer than most tests. Given
 * TEST_SEEDS_DIR, that is done once, and each sandbox goes on from a copy of the folder and the database.
 */
async function prepareDatabase({ directory, now, lively, onChain }) {
  const { TEST_SEEDS_DIR } = process.env;
  if (!TEST_SEEDS_DIR || lively || onChain) return createMigratedDatabase();

  const folder = path.join(TEST_SEEDS_DIR, now ?? "today");
  const database = await copyOfShared(folder, () => seed(folder, now));

  cpSync(folder, directory, { recursive: true });
  return database;
}

const argumentsOf = ({ directory, port = 0, withApp, lively, onChain, now }) =>
  [
    `--data=${directory}`,
    `--port=${port}`,
    !withApp && "--no-app",
    !lively && "--empty",
    onChain && "--chain",
    now && `--now=${now}`,
  ].filter(Boolean);

/**
 * A sandbox on free ports and a fresh folder. It is empty unless `lively`. Unless it `ownsDatabase`, it gets one in
 * the tests' cluster, which is much quicker than making its own.
 */
export async function startSandbox({
  ownsDatabase = false,
  directory = temporaryFolder("sandbox"),
  env,
  ...others
} = {}) {
  const options = { directory, ...others };
  const database = ownsDatabase ? null : await prepareDatabase(options);
  const launch = () =>
    launchSandbox(argumentsOf(options), {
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
