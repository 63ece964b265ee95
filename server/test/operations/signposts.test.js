import assert from "node:assert/strict";
import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { ROOT } from "../../../dev/scripts/run.js";
import { readProjectFile } from "./manual.js";

const proseOf = (page) => readProjectFile(page).replace(/^```.*?^```/gms, "");

const anchorsIn = (page) =>
  proseOf(page)
    .match(/(?<=^#+ ).+/gm)
    .map((heading) => heading.toLowerCase().replace(/[^\w -]/g, ""))
    .map((words) => words.replaceAll(" ", "-"));

function leadsSomewhere(page, link) {
  const [file, anchor] = link.split("#");
  const target = file ? path.join(path.dirname(page), file) : page;

  return (
    existsSync(path.join(ROOT, target)) &&
    (!anchor || anchorsIn(target).includes(anchor))
  );
}

test("every link within the manual leads to a file or a heading", () => {
  const pages = [".", "ccxt", "dev", "docs"].flatMap((folder) =>
    readdirSync(path.join(ROOT, folder))
      .filter((name) => name.endsWith(".md"))
      .map((name) => path.join(folder, name)),
  );
  const links = pages.flatMap((page) =>
    Array.from(proseOf(page).matchAll(/\]\((?!https:)(.+?)\)/g), ([, link]) => [
      page,
      link,
    ]),
  );

  assert.notEqual(links.length, 0);
  assert.deepEqual(
    links.filter(([page, link]) => !leadsSomewhere(page, link)),
    [],
  );
});

test("the architecture page names every folder of the server and the app", () => {
  const manual = readProjectFile("docs/architecture.md");
  const unnamed = ["server", "src"]
    .flatMap((root) =>
      readdirSync(path.join(ROOT, root), { withFileTypes: true }),
    )
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name)
    .filter((name) => !["console-dist", "node_modules", "test"].includes(name))
    .filter((name) => !manual.includes(`\`${name}/\``));

  assert.deepEqual(unnamed, []);
});
