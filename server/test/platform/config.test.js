import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfig } from "../../config.js";

function problemsWith(environment) {
  try {
    readConfig(environment);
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
