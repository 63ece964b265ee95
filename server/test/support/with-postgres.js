// Runs a command whose tests all share one PostgreSQL cluster:
//   node server/test/support/with-postgres.js node --test server/test/auth/*.test.js

import { spawn } from "node:child_process";
import { once } from "node:events";
import { testClusterUrl } from "./database.js";

const [program, ...options] = process.argv.slice(2);
const env = { ...process.env, TEST_POSTGRES_URL: await testClusterUrl() };

const [exitCode] = await once(
  spawn(program, options, { env, stdio: "inherit" }),
  "exit",
);
process.exitCode = exitCode ?? 1;
