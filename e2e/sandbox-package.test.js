import assert from "node:assert/strict";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import {
  ALL_WORKSPACES,
  missingPackages,
  workspacesToStart,
} from "../dev/scripts/dependencies.js";
import { ROOT } from "../dev/scripts/run.js";
import { temporaryFolder } from "../dev/support/temporary-folder.js";

const read = (file) => readFileSync(path.join(ROOT, file), "utf8");
const { packages } = JSON.parse(read("package-lock.json"));

/** The folders of workspaces that these depend on, and that are not among them. */
const leftOutOf = (folders) =>
  folders
    .flatMap((folder) => Object.keys(packages[folder].dependencies))
    .map((name) => packages[`node_modules/${name}`])
    .filter(({ link, resolved }) => link && !folders.includes(resolved))
    .map(({ resolved }) => resolved);

// `npm pack` moves a workspace to node_modules/@tare/ but leaves its own node_modules behind, out of its reach.
// Naming such a library in the root package.json, at the same version, hoists it.
test("every library of a workspace is hoisted, so that the packed server finds it", () => {
  const nested = Object.keys(packages).filter((place) =>
    ALL_WORKSPACES.some((each) => place.startsWith(`${each}/node_modules/`)),
  );

  assert.deepEqual(nested, []);
});

// The root's .gitignore does not reach into a bundled workspace.
test("a program's .env is never packed", () => {
  for (const folder of ALL_WORKSPACES.filter((each) => packages[each].bin)) {
    const { files } = JSON.parse(read(`${folder}/package.json`));

    assert.ok(files.includes("!.env"), folder);
  }
});

test("no library's install script is allowed to run", () => {
  const denials = Object.keys(packages)
    .filter((place) => packages[place].hasInstallScript)
    .map((place) => [place.split("node_modules/").at(-1), false]);

  assert.deepEqual(
    JSON.parse(read("package.json")).allowScripts,
    Object.fromEntries(denials),
  );
});

test("npm start installs the local chain only for --chain, and the provider never", () => {
  const plain = workspacesToStart(["--empty"]);
  const onChain = workspacesToStart(["--empty", "--chain"]);

  assert.ok(!plain.includes("dev/chain") && onChain.includes("dev/chain"));
  assert.ok(!onChain.includes("provider"));
  assert.deepEqual([...leftOutOf(plain), ...leftOutOf(onChain)], []);
});

test("a package is missing if a wanted workspace names it, and it is absent or of another version", () => {
  const root = temporaryFolder("checkout");
  const one = { name: "@tare/one", version: "1", dependencies: { a: "1" } };

  for (const [folder, manifest] of Object.entries({
    ".": { dependencies: { "@tare/two": "1" }, devDependencies: { old: "2" } },
    one,
    two: { name: "@tare/two", version: "1", devDependencies: { b: "1" } },
    "node_modules/@tare/one": one,
    "node_modules/a": { version: "1" },
    "node_modules/old": { version: "1" },
  })) {
    const file = path.join(root, folder, "package.json");
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, JSON.stringify(manifest));
  }

  assert.deepEqual(missingPackages(root, ["one"]), ["old"]);
  assert.deepEqual(missingPackages(root, ["two"]), ["@tare/two", "old", "b"]);
});

test("each stage of the Dockerfile has the workspaces that its own depends on", () => {
  for (const stage of read("Dockerfile").split("\nFROM ")) {
    const copied = stage.match(/(?<=^COPY )\S+(?=\/package\.json)/gm);

    assert.deepEqual(leftOutOf(copied), []);
  }
});
