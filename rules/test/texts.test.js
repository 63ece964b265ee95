import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import {
  parseUnits,
  Refusal,
  renderNotice,
  renderRefusal,
  shortfall,
  texts,
} from "../index.js";
import { textFiles } from "../texts/on-disk.js";

const ROOT = new URL("../../", import.meta.url);

const CODE = ["rules", "server", "src"]
  .flatMap((folder) =>
    readdirSync(new URL(folder, ROOT), { recursive: true }).map(
      (file) => `${folder}/${file}`,
    ),
  )
  .filter(
    (file) => file.endsWith(".js") && !/\/(test|node_modules)\//.test(file),
  )
  .map((file) => readFileSync(new URL(file, ROOT), "utf8"))
  .join("\n");

const KEYS = Object.keys(texts.getResourceBundle("en", "refusals"));

const namesIn = (pattern) =>
  [...CODE.matchAll(pattern)].map(([, name]) => name);

test("a refusal is plain data, with its English sentence beside it", () => {
  const refusal = shortfall(parseUnits("10054.5"), parseUnits("9990"), "USDT");

  assert.deepEqual(JSON.parse(JSON.stringify(refusal)), {
    code: "insufficient_funds",
    params: { asset: "USDT", needed: "10054.5", available: "9990" },
    reason: "Not enough USDT: this needs 10,054.5 and 9,990 is available.",
    field: "amount",
  });
});

test("another language has its own words and separators, and falls back to English", () => {
  texts.addResources("de", "numbers", { group: ".", point: "," });
  texts.addResources("de", "refusals", {
    insufficient_funds: "Nötig: {{needed, amount}} {{asset}}",
  });

  assert.equal(
    renderRefusal(shortfall(parseUnits("10054.5"), 0n, "USDT"), "de"),
    "Nötig: 10.054,5 USDT",
  );
  assert.equal(
    renderRefusal({ code: "internal_error" }, "de"),
    "Something went wrong on our side.",
  );
});

test("a code or case from a newer server shows the sentence that came with it", () => {
  const reason = "Not on a Sunday.";

  assert.equal(Refusal.from({ code: "closed_today", reason }).reason, reason);
  assert.equal(
    Refusal.from({ code: "unavailable", params: { case: "sunday" }, reason })
      .reason,
    reason,
  );
});

test("a fill's average price is rounded to six digits, and keeps its cents", () => {
  const bodyAt = (averagePrice) =>
    renderNotice(
      {
        kind: "order_filled",
        params: { symbol: "SPOT_SOL_USDT", quantity: "3", averagePrice },
      },
      ["body"],
    ).body;

  assert.deepEqual(
    ["64012.34666666", "100.16666666", "100.5", "0.00001234"].map(bodyAt),
    ["64,012.35", "100.167", "100.5", "0.00001234"].map(
      (price) => `Bought 3 SOL at ${price} on SOL/USDT`,
    ),
  );
});

test("a user's text stays text", () => {
  const name = "$t(refusals:internal_error) {{name}} <b>";

  assert.equal(
    new Refusal("operator_exists", { name, lng: "de" }).reason,
    `There is already an operator named ${name}.`,
  );
});

test("every code and case in the product has a text", () => {
  const hasCode = (code) => KEYS.some((key) => key.split(".")[0] === code);
  const hasCase = (name) => KEYS.some((key) => key.split(".")[1] === name);

  assert.deepEqual(
    namesIn(/new \w*Refusal\(\s*"(\w+)"/g).filter((code) => !hasCode(code)),
    [],
  );
  assert.deepEqual(
    namesIn(/\bcase: "(\w+)"/g).filter((name) => !hasCase(name)),
    [],
  );
  assert.deepEqual(
    namesIn(/new \w*Refusal\(\s*"(\w+)",?\s*\)/g).filter(
      (code) => !KEYS.includes(code),
    ),
    [],
  );
});

test("no refusal is given a sentence in place of its params", () => {
  assert.deepEqual(namesIn(/new \w*Refusal\(\s*[^,()]+,\s*(["`].*)/g), []);
});

test("no file's text hides another file's", () => {
  const keys = textFiles.flatMap(([path, content]) =>
    Object.keys(content).map((key) => `${path.split("/", 2).join("/")}:${key}`),
  );

  assert.deepEqual(
    keys.filter((key, index) => keys.indexOf(key) !== index),
    [],
  );
});
