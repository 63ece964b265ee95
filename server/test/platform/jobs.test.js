import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@tare/rules";
import { createJobRunner } from "../../jobs.js";
import { waitFor } from "../support/wait.js";

/** A started runner with one job, each of whose runs lasts until the test calls its entry in `runs`. */
async function startHeldJob() {
  const runs = [];
  const jobs = createJobRunner();
  jobs.add({
    name: "held",
    everyMs: HOUR_MS,
    run: () => new Promise((finish) => runs.push(finish)),
  });

  jobs.start();
  await waitFor(() => runs.length === 1);
  return { jobs, runs };
}

test("calls that arrive during a run share one further run", async () => {
  const { jobs, runs } = await startHeldJob();
  const calls = [jobs.runNow("held"), jobs.runNow("held"), jobs.runAll()];
  await new Promise(setImmediate);
  assert.equal(runs.length, 1);

  runs[0]();
  await waitFor(() => runs.length === 2);
  runs[1]();
  await Promise.all(calls);

  await jobs.stop();
  assert.equal(runs.length, 2);
});

test("stopping waits for the run under way and starts no other", async () => {
  const { jobs, runs } = await startHeldJob();
  const events = [];

  jobs.runNow("held");
  const stopped = jobs.stop().then(() => events.push("stopped"));
  await new Promise(setImmediate);
  events.push("finished");
  runs[0]();
  await stopped;

  assert.deepEqual([events, runs.length], [["finished", "stopped"], 1]);
});

test("a failing job is logged and gets its next turn", async () => {
  const logged = [];
  const jobs = createJobRunner({
    error: ({ job, err }) => logged.push(`${job}: ${err.message}`),
  });
  jobs.add({
    name: "flaky",
    everyMs: 1,
    run: () => Promise.reject(new Error("no luck")),
  });

  jobs.start();
  await waitFor(() => logged.length >= 2);
  await jobs.stop();
  assert.deepEqual(logged.slice(0, 2), ["flaky: no luck", "flaky: no luck"]);
});

test("a job that belongs beside the engine runs only while the engine is active", async (t) => {
  let isEngineActive = false;
  const run = t.mock.fn();
  const jobs = createJobRunner(undefined, () => isEngineActive);
  jobs.add({ name: "credits", everyMs: 3_600_000, besideEngine: true, run });
  jobs.start();
  t.after(jobs.stop);

  await jobs.runNow("credits");
  assert.equal(run.mock.callCount(), 0);

  isEngineActive = true;
  await jobs.runNow("credits");
  assert.equal(run.mock.callCount(), 1);
});

test("a job that runs elsewhere is asked for there, but not nudged", async () => {
  const asked = [];
  const jobs = createJobRunner(null, null, (name) => asked.push(name));
  jobs.add({ name: "mail", everyMs: HOUR_MS, run: assert.fail });

  jobs.nudge("mail");
  await jobs.runNow("mail");

  assert.deepEqual(asked, ["mail"]);
});
