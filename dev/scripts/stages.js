// A stage is a list of jobs, each of which keeps about one core busy. `test.js` runs the jobs of all stages in one pool.

import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { testClusterUrl } from "../../server/test/support/database.js";
import { temporaryFolder } from "../support/temporary-folder.js";
import { LASTING_NODE } from "../support/thrifty-node.js";
import { ROOT } from "./run.js";

const JEST_SHARDS = 3;

// Tests wait for sockets, timers and one another's processes, so more of them run than there are cores.
export const JOBS_AT_ONCE = Math.ceil(availableParallelism() * 1.5);

const sizeOf = (file) => statSync(path.join(ROOT, file)).size;

// The largest go first, so that no long file is left to run alone at the end.
const TEST_FILES = readdirSync(ROOT)
  .filter((folder) => existsSync(path.join(ROOT, folder, "package.json")))
  .flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) =>
      path.join(folder, file),
    ),
  )
  .filter((file) => file.endsWith(".test.js") && !file.includes("node_modules"))
  .sort((a, b) => sizeOf(b) - sizeOf(a));

/** Gives `{ passed, failed, output }`. A program that fails outside any test still counts as a failure. */
async function runNode(args, countTests, env) {
  const child = spawn(process.execPath, [...LASTING_NODE, ...args], {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding("utf8").on("data", (text) => (output += text));

  const [exitCode] = await once(child, "close");
  const count = (pattern) => Number(output.match(pattern)?.[1] ?? 0);
  const { passed, failed = 0 } = countTests?.(count) ?? {
    passed: Number(exitCode === 0),
  };

  return { passed, failed: exitCode === 0 ? failed : failed || 1, output };
}

const countNodeTests = (count) => ({
  passed: count(/^ℹ pass (\d+)$/m),
  failed: count(/^ℹ fail (\d+)$/m) + count(/^ℹ cancelled (\d+)$/m),
});

const countJestTests = (count) => ({
  passed: count(/^Tests:.*?(\d+) passed/m),
  failed: count(/^Tests:.*?(\d+) failed/m),
});

function tool(commandLine, countTests, env) {
  const [program, ...args] = commandLine.split(" ");

  return {
    name: commandLine,
    run: () =>
      runNode([`node_modules/.bin/${program}`, ...args], countTests, env),
  };
}

/** Workers that share the files out as they go. `ready` gives the variables that they need, once what those name is there. */
function nodeTests(name, pattern, ready) {
  const files = TEST_FILES.filter((file) => pattern.test(file));
  if (files.length === 0) throw new Error(`No test file matches ${pattern}.`);

  const worker = [
    "dev/scripts/test-worker.js",
    temporaryFolder("claims"),
    ...files,
  ];

  return files.slice(0, JOBS_AT_ONCE).map((_, index) => ({
    name: `${name} worker ${index + 1}`,
    ready,
    run: (env) =>
      runNode(["--test-reporter=spec", ...worker], countNodeTests, env),
  }));
}

const withCluster = async (env) => ({
  ...env,
  TEST_POSTGRES_URL: await testClusterUrl(),
});

let onBuilt;
const built = new Promise((resolve) => (onBuilt = resolve));

/** Other builds wait for the browser's, and find much of the app compiled. */
const afterBrowserBuild = (stages) =>
  stages.includes("browser") ? built : Promise.resolve();

function browserTests() {
  const folder = temporaryFolder("app");
  const env = {
    TEST_APP_DIR: folder,
    TEST_SEEDS_DIR: temporaryFolder("seeds"),
  };

  return [
    {
      name: "the browser build",
      run: () => runNode(["dev/scripts/build-app.js", folder]).finally(onBuilt),
    },
    ...nodeTests(
      "browser",
      /^e2e\/(?!native\/|sandbox)/,
      built.then(() => withCluster(env)),
    ),
  ];
}

// Every test runs as iOS. These differ by platform or reach a native library, and run as Android too.
const ANDROID_TESTS =
  "__tests__/(phone/|account/identity|auth/appLock|components/overlays|services/crashReports)";

const appTests = () => [
  tool(`jest --runInBand ${ANDROID_TESTS}`, countJestTests, {
    PHONE: "android",
  }),
  ...Array.from({ length: JEST_SHARDS }, (_, index) =>
    tool(
      `jest --runInBand --shard=${index + 1}/${JEST_SHARDS}`,
      countJestTests,
    ),
  ),
];

/**
 * Earlier stages have the longer jobs, and get free cores first. Between them, they cover every test file. `jobs` is
 * given the names of all the stages that run.
 */
export const STAGES = {
  browser: { jobs: browserTests, needs: ["PostgreSQL", "Chromium"] },
  native: {
    jobs: (stages) =>
      nodeTests("native", /^e2e\/native\//, afterBrowserBuild(stages)),
  },
  lint: {
    jobs: () => [
      tool("eslint --max-warnings 0 ."),
      tool("prettier --check ."),
      tool("knip"),
    ],
  },
  app: { jobs: appTests },
  sandbox: {
    jobs: (stages) =>
      nodeTests(
        "sandbox",
        /^e2e\/sandbox/,
        afterBrowserBuild(stages).then(withCluster),
      ),
    needs: ["PostgreSQL", "Chromium"],
  },
  programs: {
    jobs: () =>
      nodeTests("programs", /^(ccxt|evm-bridge|provider)\//, withCluster()),
    needs: ["PostgreSQL"],
  },
  server: {
    jobs: () => nodeTests("server", /^(server|dev)\//, withCluster()),
    needs: ["PostgreSQL", "NATS", "PgBouncer"],
  },
  rules: { jobs: () => nodeTests("rules", /^(rules|console)\//) },
};
