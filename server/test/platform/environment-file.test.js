import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { after, test } from "node:test";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { loadEnvironmentFile } from "../../environment/file.js";
import { createMigratedDatabase } from "../support/database.js";
import { runTare } from "../support/index.js";

const firstFolder = process.cwd();
process.chdir(temporaryFolder("env"));
after(() => process.chdir(firstFolder));

function load(content, environment = {}) {
  writeFileSync(".env", content);
  loadEnvironmentFile(environment);
  return environment;
}

const CLEAN = "# The bridge\nCUSTODY_TOKEN=made$up&token\n\nPORT=80\n";

test(".env is read the same however it was saved", () => {
  for (const content of [
    CLEAN,
    CLEAN.trim(),
    CLEAN.replaceAll("\n", "\r\n"),
    CLEAN.replaceAll("\n", " \t\n  "),
    CLEAN.replace("# The bridge\n", "\uFEFF"),
    CLEAN.replaceAll("=", " = "),
    CLEAN.replace(/^(?=\w)/gm, "export "),
    CLEAN.replace(/=(.*)/g, '="$1" # a note'),
    CLEAN.replace(/=(.*)/g, "=$1 #1"),
  ]) {
    assert.deepEqual(
      load(content),
      { CUSTODY_TOKEN: "made$up&token", PORT: "80" },
      JSON.stringify(content),
    );
  }
});

test("a variable that is set already wins", () => {
  assert.equal(load(CLEAN, { PORT: "81" }).PORT, "81");
});

test("what could be misread is refused with its cause", () => {
  assert.throws(
    () => load("PORT=80\nCUSTODY_TOKEN=made#up"),
    /CUSTODY_TOKEN in .env has a "#"/,
  );
  assert.throws(() => load(Buffer.from(CLEAN, "utf16le")), /UTF-8/);
  assert.deepEqual(load("CUSTODY_TOKEN='made#up'"), {
    CUSTODY_TOKEN: "made#up",
  });
});

test("tare reads the one in its folder", async (t) => {
  const database = await createMigratedDatabase();
  t.after(() => database.drop());
  writeFileSync(".env", `DATABASE_URL=${database.url}\r\n`);

  const { stdout } = await runTare(["migrate"], {}, process.cwd());
  assert.equal(stdout, "The database is up to date.\n");
});
