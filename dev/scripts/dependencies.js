import { giveUp, run } from "./run.js";

/** Installs the lockfile's packages, unless all that the project names are there already. */
export async function installDependencies() {
  if (await run(["npm", "ls", "--include=dev"], { stdio: "ignore" })) return;

  console.error(
    "Installing the project's packages. This takes a minute or two, once.",
  );
  const isInstalled = await run(
    ["npm", "install", "--no-save", "--include=dev", "--loglevel=error"],
    {
      stdio: ["ignore", process.stderr, process.stderr],
    },
  );
  if (!isInstalled) giveUp("npm could not install the packages.");
}
