import { readdirSync, readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { testClusterUrl } from "../../server/test/support/database.js";
import { temporaryFolder } from "../support/temporary-folder.js";
import { buildTemporaryApp, ROOT, run } from "./run.js";

// Each end-to-end file runs a browser, a server and a database.
const END_TO_END_CONCURRENCY = Math.ceil(availableParallelism() / 2);

const newReportFile = () => path.join(temporaryFolder("stage"), "report");

const TEST_FILES = ["rules", "server", "dev", "e2e"]
  .flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) =>
      path.join(folder, file),
    ),
  )
  .filter((file) => file.endsWith(".test.js") && !file.includes("node_modules"))
  .sort();

/** A runner that fails outside any test still counts as a failure. */
const toCounts = (succeeded, passed, failed) => ({
  passed,
  failed: succeeded ? failed : Math.max(failed, 1),
});

async function lint() {
  const succeeded = await run(["npm", "run", "--silent", "lint"]);
  return toCounts(succeeded, Number(succeeded), 0);
}

async function nodeTests(
  pattern,
  { env, concurrency = availableParallelism() } = {},
) {
  const files = TEST_FILES.filter((file) => pattern.test(file));
  if (files.length === 0) throw new Error(`No test file matches ${pattern}.`);

  const reportFile = newReportFile();
  const options = [
    `--test-concurrency=${concurrency}`,
    "--test-reporter=spec",
    "--test-reporter-destination=stdout",
    "--test-reporter=tap",
    `--test-reporter-destination=${reportFile}`,
  ];
  const succeeded = await run(
    [process.execPath, "--test", ...options, ...files],
    { env: { ...process.env, ...env } },
  );

  const report = readFileSync(reportFile, "utf8");
  const count = (outcome) =>
    Number(report.match(new RegExp(`^# ${outcome} (\\d+)$`, "m"))[1]);
  return toCounts(succeeded, count("pass"), count("fail") + count("cancelled"));
}

async function jest() {
  const reportFile = newReportFile();
  const succeeded = await run([
    "node_modules/.bin/jest",
    "--json",
    `--outputFile=${reportFile}`,
  ]);

  const report = JSON.parse(readFileSync(reportFile, "utf8"));
  return toCounts(
    succeeded,
    report.numPassedTests,
    report.numFailedTests + report.numRuntimeErrorTestSuites,
  );
}

async function serverTests() {
  return nodeTests(/^(server|dev)\//, {
    env: { TEST_POSTGRES_URL: await testClusterUrl() },
  });
}

async function browserTests() {
  return nodeTests(/^e2e\/(?!native\/|sandbox)/, {
    env: { TEST_APP_DIR: await buildTemporaryApp() },
    concurrency: END_TO_END_CONCURRENCY,
  });
}

/** Each stage's `run` gives `{ passed, failed }`. Between them, their patterns cover every test file. */
export const STAGES = {
  lint: { run: lint },
  rules: { run: () => nodeTests(/^rules\//) },
  server: { run: serverTests, needs: ["PostgreSQL", "NATS"] },
  app: { run: jest },
  sandbox: {
    run: () =>
      nodeTests(/^e2e\/sandbox/, { concurrency: END_TO_END_CONCURRENCY }),
    needs: ["PostgreSQL", "Chromium"],
  },
  browser: { run: browserTests, needs: ["PostgreSQL", "Chromium"] },
  native: { run: () => nodeTests(/^e2e\/native\//) },
};
