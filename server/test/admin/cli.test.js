import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFile, stat } from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import { after, test } from "node:test";
import { Command } from "commander";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { print } from "../../cli/print.js";
import {
  CLI_PATH,
  EMPTY_FOLDER,
  createTestDatabase,
  IDENTITY,
  PHOTO,
  runAdmin,
  runTare,
  startExchange,
  waitFor,
} from "../support/index.js";

const exchange = await startExchange();
after(() => exchange.stop());

const adminJson = async (...options) =>
  JSON.parse((await runAdmin(exchange, ...options, "--json")).stdout);

test("from an empty database: migrate, add an operator, serve, act, and stop on SIGTERM", async (t) => {
  const database = await createTestDatabase();
  t.after(database.drop);
  const env = { DATABASE_URL: database.url };

  assert.match(
    (await runTare(["migrate"], env)).stdout,
    /^Applied 001_accounts, /,
  );
  const { stdout: token } = await runTare(
    ["operators", "add", "night-shift"],
    env,
  );

  const server = spawn(process.execPath, [CLI_PATH, "serve"], {
    cwd: EMPTY_FOLDER,
    env: { ...exchange.environment, ...env, LOG_LEVEL: "info" },
  });
  t.after(() => server.kill("SIGKILL"));
  let logged = "";
  server.stdout.on("data", (chunk) => (logged += chunk));
  const [, url] = await waitFor(() =>
    logged.match(/"adminUrl":"([^"]+)".*Exchange started/),
  );

  const { stdout } = await runTare(["admin", "log"], {
    TARE_URL: url,
    TARE_OPERATOR_TOKEN: token,
  });
  assert.match(stdout, /│ tare operators add │.*night-shift/);

  server.kill("SIGTERM");
  assert.deepEqual(await once(server, "close"), [0, null]);
  assert.equal(logged.includes(token.trim()), false);
});

test("a refusal or a missing setting is printed plainly, with exit code 1", async () => {
  assert.deepEqual(
    await runAdmin(exchange, "users", "show", "a/b@example.com"),
    { exitCode: 1, stdout: "", stderr: "No such user.\n" },
  );
  assert.deepEqual(await runTare(["admin", "log"], {}), {
    exitCode: 1,
    stdout: "",
    stderr:
      "These variables are missing or wrong:\n  TARE_OPERATOR_TOKEN is not set\n",
  });
});

test("an answer that is cut off, or is no JSON, counts as none", async (t) => {
  const stranger = http.createServer(({ url }, response) => {
    if (url === "/admin/me") response.writeHead(502).end("<h1>Bad gateway");
    else response.write('{"items": [', () => response.destroy());
  });
  await once(stranger.listen(0, "127.0.0.1"), "listening");
  t.after(() => stranger.close());

  const adminUrl = `http://127.0.0.1:${stranger.address().port}`;
  for (const command of ["me", "list"]) {
    const { exitCode, stderr } = await runAdmin(
      { adminUrl, operatorToken: "token" },
      "team",
      command,
    );

    assert.equal(exitCode, 1);
    assert.ok(stderr.includes(adminUrl), stderr);
  }
});

test("a long list is printed whole and in order, with its heading repeated", (t) => {
  const ids = Array.from({ length: 101 }, (_, at) => String(at));
  const { mock } = t.mock.method(console, "log", () => {});

  print({ items: ids.map((id) => ({ id })) }, new Command());

  assert.deepEqual(mock.calls[0].arguments[0].match(/\w+/g), [
    ...["id", ...ids.slice(0, 50)],
    ...["id", ...ids.slice(50, 100)],
    ...["id", "100"],
  ]);
});

test("an operator lists a submission, saves its photos privately and rejects it", async () => {
  const folder = temporaryFolder("photos");
  const ana = await exchange.createUser();
  await ana.post("/kyc", IDENTITY);

  assert.deepEqual(
    (await adminJson("kyc", "list")).items.map(({ email }) => email),
    [ana.email],
  );

  const { id, photos } = await adminJson(
    "kyc",
    "show",
    ana.email,
    "--photos",
    folder,
  );
  assert.deepEqual(photos, [
    path.join(folder, `${id}-front.png`),
    path.join(folder, `${id}-selfie.png`),
  ]);
  assert.equal(await readFile(photos[0], "base64"), PHOTO);
  assert.equal((await stat(photos[0])).mode & 0o777, 0o600);

  await runAdmin(
    exchange,
    "kyc",
    "reject",
    ana.email,
    "--reason",
    "The passport has expired.",
  );
  assert.equal(
    (await ana.get("/me")).kycRejectionReason,
    "The passport has expired.",
  );
});

test("a user is shown as tables, with the scopes that their key was granted", async () => {
  const provider = await exchange.createUser({ twoFactor: true });
  const key = await exchange.createApiKey(provider, { scopes: ["read"] });
  await runAdmin(exchange, "keys", "grant", key.id, "quote", "index");

  const { stdout } = await runAdmin(
    exchange,
    "users",
    "freeze",
    provider.email,
  );
  assert.match(stdout, /│ frozen +│ true +│/);
  assert.match(stdout, /│ Bot +│ index, quote, read │/);
});
