import assert from "node:assert/strict";
import { test } from "node:test";
import { readAdminConfig, readConfig } from "../../config.js";
import { REQUIRED_CONFIG } from "../support/config.js";

function problemsWith(environment, role) {
  try {
    readConfig(environment, role);
    return [];
  } catch (error) {
    return error.message.split("\n").map((line) => line.trim());
  }
}

test("every missing or wrong setting is named at once, and no value is repeated", () => {
  const problems = problemsWith({
    PORT: "70000",
    DATABASE_URL: "mysql://tare:hunter2@db/tare",
    TOKEN_SECRET: "hunter2",
    ENCRYPTION_KEY: "",
    RATE_LIMITS: "no",
  });

  const expected = [
    "PORT must be a whole number from 0 to 65535",
    "RATE_LIMITS must be one of on, off",
    "DATABASE_URL must be an address such as postgres://user:password@host/tare",
    "TOKEN_SECRET needs 32 characters or more; make one with `openssl rand -hex 32`",
    "ENCRYPTION_KEY is not set",
    "SMTP_URL is not set",
  ];
  assert.deepEqual(
    problems.filter((problem) => expected.includes(problem)),
    expected,
  );
  assert.doesNotMatch(problems.join(), /hunter2/);
});

test("a database may be reached through a Unix socket", () => {
  const problems = problemsWith({
    DATABASE_URL: "postgresql:///tare?host=/run/postgresql",
  });
  assert.doesNotMatch(problems.join(), /DATABASE_URL/);
});

const namesRefusedIn = (changes) =>
  problemsWith({ ...REQUIRED_CONFIG, ...changes }, changes.NATS_URL && "engine")
    .slice(1)
    .map((problem) => problem.split(" ")[0]);

test("what would be unsafe is refused by name", () => {
  for (const [name, value] of [
    ["NATS_URL", "nats://nats.example.com"],
    ["NATS_URL", "nats://127.0.0.1, tls://nats.example.com"],
    ["CUSTODY_URL", "http://bridge.example.com"],
    ["CUSTODY_URL", "http://127.0.0.1.example.com"],
    ["CUSTODY_URL", "https://tare:k7Qz@bridge.example.com"],
    ["SMTP_URL", "smtp://mail.example.com:587"],
    ["SMTP_URL", "smtp://mail.example.com?requireTLS=false"],
    ["DATABASE_URL", "postgres://db.example.com/tare"],
    ["DATABASE_URL", "postgres://localhost/tare?host=db.example.com"],
    ["ADMIN_PORT", "8080"],
    ["ENCRYPTION_KEY", `${REQUIRED_CONFIG.ENCRYPTION_KEY}\r`],
  ]) {
    assert.deepEqual(namesRefusedIn({ [name]: value }), [name], value);
  }

  assert.deepEqual(namesRefusedIn({ HOST: "0.0.0.0", SMTP_URL: "" }), [
    "SMTP_URL",
    "PROXY_HOPS",
  ]);
  assert.deepEqual(namesRefusedIn({ PORT: "8090", METRICS_PORT: "9090" }), [
    "ADMIN_PORT",
  ]);
});

test("the safe forms are taken, and loopback needs nothing more", () => {
  for (const changes of [
    { NATS_URL: "nats://tare:a,b@one.example.com,nats://two.example.com" },
    { NATS_URL: "nats://localhost" },
    { CUSTODY_URL: "https://bridge.example.com" },
    { CUSTODY_URL: "http://[::1]:7000" },
    { SMTP_URL: "smtps://me@example.com:k7Qz@mail.example.com" },
    { SMTP_URL: "smtp://mail.example.com:587?requireTLS=true" },
    {
      DATABASE_URL:
        "postgres://db.example.com:5432/tare?sslmode=verify-full&user=me@example.com",
    },
    { DATABASE_URL: "postgres://postgres/tare?sslmode=disable" },
    { DATABASE_URL: "postgres://%2Frun%2Fpostgresql/tare" },
    { HOST: "0.0.0.0", PROXY_HOPS: "0" },
    { HOST: "::1" },
    { PREVIOUS_ENCRYPTION_KEY: `${REQUIRED_CONFIG.ENCRYPTION_KEY}\n` },
  ]) {
    assert.deepEqual(namesRefusedIn(changes), [], JSON.stringify(changes));
  }
});

test("tare admin finds the admin port of this machine, and sends its token to no other without TLS", () => {
  const urlWith = (environment) =>
    readAdminConfig({ TARE_OPERATOR_TOKEN: "t", ...environment }).TARE_URL;

  assert.deepEqual(
    [{}, { PORT: "3000" }, { ADMIN_PORT: "7000" }].map(urlWith),
    ["http://127.0.0.1:9080", "http://127.0.0.1:4000", "http://127.0.0.1:7000"],
  );
  assert.throws(
    () => urlWith({ TARE_URL: "http://admin.example.com" }),
    /TARE_URL must start with https/,
  );
});
