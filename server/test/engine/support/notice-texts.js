import assert from "node:assert/strict";
import { renderNotice } from "@tare/rules";
import { ROUTES } from "../../../../src/routes/names.js";
import { formatJson } from "../../../formats.js";

const PARTS = ["title", "subject", "body", "facts", "mail"];
const SCREENS = [null, ...Object.values(ROUTES)];
const checked = new Set();

/** A kind is registered nowhere, so each test of a sender also shows that its texts and its screen exist. */
export function assertReadsWell(notice) {
  const { kind, params, screen } = notice;
  const given = Object.keys(params).filter((name) => params[name] !== null);
  const shape = [kind, params.outcome, params.reasonCode, ...given].join();
  if (checked.has(shape)) return;
  checked.add(shape);

  // The outbox adds the number of an alert, and engine tests leave networks and dates out.
  const stored = {
    number: 1,
    network: "tron",
    date: "2027-01-05",
    ...JSON.parse(formatJson(params)),
  };
  const { fault, ...words } = renderNotice({ kind, params: stored }, PARTS);
  assert.equal(fault, undefined, `${kind} has no text that fits its params`);
  assert.doesNotMatch(Object.values(words).join("\n"), /\{\{|undefined|null/);
  assert.ok(SCREENS.includes(screen), `The app has no screen ${screen}`);
}
