import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { giveUp, ROOT, run } from "./run.js";

function readManifest(...folders) {
  const file = path.join(...folders, "package.json");
  return existsSync(file) ? JSON.parse(readFileSync(file)) : {};
}

const SANDBOX_WORKSPACES = ["console", "dev", "rules", "server"];
const CHAIN_WORKSPACES = ["dev/chain", "evm-bridge", "settings"];
export const ALL_WORKSPACES = readManifest(ROOT).workspaces;

export const workspacesToStart = (args) =>
  args.includes("--chain")
    ? [...SANDBOX_WORKSPACES, ...CHAIN_WORKSPACES]
    : SANDBOX_WORKSPACES;

const librariesOf = ({ dependencies, devDependencies }) =>
  Object.entries({ ...dependencies, ...devDependencies }).filter(
    ([name]) => !name.startsWith("@tare/"),
  );

/** Every version is exact and hoisted. `npm ls --workspace` will not do: it overlooks a workspace that is not installed. */
export function missingPackages(root, workspaces) {
  const manifests = workspaces.map((folder) => readManifest(root, folder));
  const isMissing = ([name, version]) =>
    readManifest(root, "node_modules", name).version !== version;

  return [
    ...manifests.map(({ name, version }) => [name, version]),
    ...[readManifest(root), ...manifests].flatMap(librariesOf),
  ]
    .filter(isMissing)
    .map(([name]) => name);
}

/** Installs the lockfile's packages for the app and these workspaces. Those of other workspaces stay as they are. */
export async function installDependencies(workspaces) {
  if (missingPackages(ROOT, workspaces).length === 0) return;

  console.error(
    "Installing the project's packages. This takes a minute or two, once.",
  );
  const isInstalled = await run(
    [
      ...["npm", "install", "--no-save", "--include=dev", "--ignore-scripts"],
      ...["--loglevel=error", "--include-workspace-root"],
      // By name, since to npm the folder `dev` means `dev/chain` too.
      ...workspaces.map(
        (folder) => `--workspace=${readManifest(ROOT, folder).name}`,
      ),
    ],
    { stdio: ["ignore", process.stderr, process.stderr] },
  );
  if (!isInstalled) giveUp("npm could not install the packages.");
}
