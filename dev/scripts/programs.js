import which from "which";
import { findChromium } from "../../e2e/support/browser.js";
import { findPostgres } from "../postgres.js";
import { giveUp, run } from "./run.js";

const findProgram = (name) => which.sync(name, { nothrow: true });

// Debian puts nats-server here, which is not on an ordinary user's PATH.
process.env.PATH += ":/usr/sbin";

const PROGRAMS = {
  PostgreSQL: { find: findPostgres, apt: "postgresql", brew: "postgresql@17" },
  Chromium: {
    find: findChromium,
    apt: "chromium-headless-shell",
    brew: "google-chrome",
  },
  NATS: {
    find: () => findProgram("nats-server"),
    apt: "nats-server",
    brew: "nats-server",
  },
  PgBouncer: {
    find: () => findProgram("pgbouncer"),
    apt: "pgbouncer",
    brew: "pgbouncer",
  },
};

function installCommands(names) {
  const packagesFor = (manager) => names.map((name) => PROGRAMS[name][manager]);

  if (findProgram("apt-get")) {
    const apt = process.getuid() === 0 ? ["apt-get"] : ["sudo", "apt-get"];
    return [
      [...apt, "update"],
      [...apt, "install", "-y", ...packagesFor("apt")],
    ];
  }
  return findProgram("brew")
    ? [["brew", "install", ...packagesFor("brew")]]
    : [];
}

/** Installs those of the named programs that are missing. Where it may not, it says what to run and exits. */
export async function installPrograms(names) {
  const findMissing = () =>
    [...new Set(names)].filter((name) => !PROGRAMS[name].find());
  const missing = findMissing();
  if (missing.length === 0) return;

  const need = `The tests need ${missing.join(", ")}`;
  const commands = installCommands(missing);
  if (commands.length === 0)
    giveUp(`${need}. Install that with your system's package manager.`);

  const commandLine = commands.map((command) => command.join(" ")).join(" && ");
  console.log(`${need}. Installing with: ${commandLine}`);
  for (const command of commands)
    await run(command, {
      env: { ...process.env, DEBIAN_FRONTEND: "noninteractive" },
    });

  if (findMissing().length > 0)
    giveUp(`${need}. Run this, then try again:\n\n  ${commandLine}\n`);
}
