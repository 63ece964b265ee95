import assert from "node:assert/strict";
import { test } from "node:test";
import { transformSync } from "@babel/core";
import { ROOT } from "../../dev/scripts/run.js";

test("a build takes in its two settings, and nothing else of its environment", () => {
  const names = ["TARE_API_URL", "BUGSNAG_API_KEY", "DATABASE_URL"];
  for (const name of names) process.env[name] = `value of ${name}`;

  const source = names.map((name) => `use(process.env.${name});`).join("");
  const { code } = transformSync(source, { cwd: ROOT, filename: "index.js" });

  assert.deepEqual(code.match(/value of \w+/g), [
    "value of TARE_API_URL",
    "value of BUGSNAG_API_KEY",
  ]);
});
