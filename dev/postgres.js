import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { tieToThisProcess } from "./support/child-lifetime.js";
import { freePort } from "./support/free-port.js";

// Debian, Homebrew and Postgres.app keep each version's programs off the PATH.
const VERSION_FOLDERS = [
  "/usr/lib/postgresql",
  "/opt/homebrew/opt",
  "/usr/local/opt",
  "/Applications/Postgres.app/Contents/Versions",
];
const READY_LINE = "ready to accept connections";
const START_TRIES = 20;
const START_RETRY_MS = 250;

/** The folder of the installed PostgreSQL's server programs, if there is one. */
export function findPostgres() {
  const versions = VERSION_FOLDERS.filter(fs.existsSync).flatMap((folder) =>
    fs
      .readdirSync(folder)
      .sort((a, b) => b.localeCompare(a, "en", { numeric: true }))
      .map((version) => path.join(folder, version, "bin")),
  );

  return [...process.env.PATH.split(path.delimiter), ...versions].find(
    (folder) =>
      ["initdb", "postgres"].every((program) =>
        fs.existsSync(path.join(folder, program)),
      ),
  );
}

function spawnOn(directory, program, options) {
  const programs = findPostgres();
  if (!programs)
    throw new Error(
      "PostgreSQL is not installed: found no initdb and postgres programs.",
    );

  const file = path.join(programs, program);
  // Detached, so that Ctrl-C reaches only our process, which then stops things in order.
  const common = {
    cwd: "/",
    env: { ...process.env, LC_ALL: "C" },
    detached: true,
  };
  const stdio = ["ignore", "ignore", "pipe"];
  if (process.getuid() !== 0)
    return spawn(file, ["-D", directory, ...options], { ...common, stdio });

  // PostgreSQL will not run as root. "nobody" may be unable to walk the path to the cluster's
  // folder, so it is handed that one folder already open.
  const [uid, gid] = ["-u", "-g"].map((flag) =>
    Number(execFileSync("id", [flag, "nobody"])),
  );
  fs.chownSync(directory, uid, gid);
  const folder = fs.openSync(directory);
  const child = spawn(file, ["-D", "/proc/self/fd/3", ...options], {
    ...common,
    uid,
    gid,
    stdio: [...stdio, folder],
  });
  fs.closeSync(folder);
  return child;
}

/** Resolves when the program ends well or says that it is ready; otherwise rejects with what it printed. */
const finishedOrReady = (child) =>
  new Promise((resolve, reject) => {
    let printed = "";
    child.stderr.on("data", function collect(chunk) {
      printed += chunk;
      if (!printed.includes(READY_LINE)) return;
      child.stderr.off("data", collect).resume();
      resolve(child);
    });
    child.on("error", reject);
    child.on("close", (code) =>
      code === 0
        ? resolve(child)
        : reject(new Error(`PostgreSQL failed:\n${printed}`)),
    );
  });

const run = (directory, program, options) =>
  finishedOrReady(
    tieToThisProcess(spawnOn(directory, program, options), "QUIT"),
  );

async function launch(directory, settings) {
  const options = Object.entries(settings).flatMap(([name, value]) => [
    "-c",
    `${name}=${value}`,
  ]);

  // After a kill, the old server's workers hold the cluster for a moment longer.
  for (let tries = 1; ; tries += 1) {
    try {
      return await run(directory, "postgres", options);
    } catch (error) {
      const isStillHeld = /already exists|still in use/.test(error.message);
      if (!isStillHeld || tries === START_TRIES) throw error;
      await delay(START_RETRY_MS);
    }
  }
}

/** Runs a private cluster on loopback, creating it in `directory` the first time. */
export async function startPostgres({ directory, port, durable = true }) {
  directory = path.resolve(directory);
  fs.mkdirSync(directory, { recursive: true });
  if (!fs.existsSync(path.join(directory, "PG_VERSION"))) {
    const options = [
      "--username=tare",
      "--auth=trust",
      "--encoding=UTF8",
      "--no-sync",
    ];
    await run(directory, "initdb", options);
  }

  port ??= await freePort();
  const server = await launch(directory, {
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: "",
    max_connections: 300,
    timezone: "UTC",
    fsync: durable,
  });
  const exited = once(server, "exit");

  return {
    url: `postgres://tare@127.0.0.1:${port}/postgres`,
    port,

    /** Lets this process run out of work while the cluster is up. */
    unref() {
      server.unref();
      server.stderr.unref();
    },

    /** An immediate stop writes no checkpoint, as in a crash. */
    async stop({ immediate = false } = {}) {
      server.ref();
      server.kill(immediate ? "SIGQUIT" : "SIGINT");
      await exited;
    },
  };
}
