import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE_MS } from "@tare/rules";
import {
  inParallel,
  newEmail,
  outcomeOf,
  PASSWORD,
  startExchange,
} from "../support/index.js";

const exchange = await startExchange();
after(() => exchange.stop());

const signIn = (email, password = PASSWORD) =>
  exchange.api.request("POST", "/auth/login", { email, password });
const guess = (email, count) =>
  inParallel(count, () => signIn(email, "wrong password 1"));

test("the fifth wrong password locks sign-in for 15 minutes, which further tries do not extend", async () => {
  const ana = await exchange.createUser();
  const retryAt = new Date(exchange.clock.now() + 15 * MINUTE_MS).toISOString();

  assert.deepEqual(await guess(ana.email, 4), { "401 invalid_credentials": 4 });
  assert.deepEqual(await guess(ana.email, 1), { "423 sign_in_locked": 1 });

  exchange.clock.advance(15 * MINUTE_MS - 1);
  await guess(ana.email, 1);
  assert.deepEqual((await signIn(ana.email)).body, {
    code: "sign_in_locked",
    params: { count: 1 },
    reason:
      "Too many wrong passwords, so sign-in is locked for one more minute.",
    retryAt,
  });

  exchange.clock.advance(1);
  assert.deepEqual(await guess(ana.email, 4), { "401 invalid_credentials": 4 });
  assert.equal(await outcomeOf(signIn(ana.email)), "200");
});

test("open sessions go on during the lock, and the lock outlasts a restart", async () => {
  const ana = await exchange.createUser();
  await guess(ana.email, 5);
  await exchange.restart();

  assert.equal((await ana.get("/me")).id, ana.id);
  assert.equal(await outcomeOf(signIn(ana.email)), "423 sign_in_locked");
});

test("only wrong passwords in a row count", async () => {
  const ana = await exchange.createUser();
  await guess(ana.email, 4);
  await signIn(ana.email);
  assert.deepEqual(await guess(ana.email, 4), { "401 invalid_credentials": 4 });
});

test("parallel guesses cannot pass the limit, and an unknown address answers like a known one", async () => {
  const [known, unknown] = [(await exchange.createUser()).email, newEmail()];

  for (const email of [known, unknown]) {
    assert.deepEqual(await guess(email, 20), {
      "401 invalid_credentials": 4,
      "423 sign_in_locked": 16,
    });
  }
  assert.deepEqual((await signIn(unknown)).body, (await signIn(known)).body);
});

test("parallel right passwords all sign in", async () => {
  const ana = await exchange.createUser();
  assert.deepEqual(await inParallel(12, () => signIn(ana.email)), { 200: 12 });
});

test("a stranger's sign-up for the address cannot clear the count", async () => {
  const ana = await exchange.createUser();
  const password = "a stranger's 1";
  await exchange.api.post("/auth/signup", {
    email: ana.email,
    password,
    country: "PT",
  });

  await guess(ana.email, 4);
  assert.equal(
    await outcomeOf(signIn(ana.email, password)),
    "422 email_not_verified",
  );
  assert.equal(
    await outcomeOf(signIn(ana.email, "a fifth guess")),
    "423 sign_in_locked",
  );
});

test("a password is never trimmed, matches however its accents are composed, and is stored with argon2id", async () => {
  const email = newEmail();
  const password = " café olé 42 ";
  await exchange.createUser({ email, password });

  assert.equal(
    await outcomeOf(signIn(email, password.trim())),
    "401 invalid_credentials",
  );
  assert.equal(
    await outcomeOf(signIn(email, password.normalize("NFD"))),
    "200",
  );

  const { passwordHash } = await exchange.db.row(
    "SELECT password_hash FROM users WHERE email = $1",
    [email],
  );
  assert.match(passwordHash, /^\$argon2id\$/);
});
