import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { inParallel, outcomeOf, startExchange } from "../support/index.js";

const exchange = await startExchange();
after(() => exchange.stop());

const refresh = (refreshToken) =>
  exchange.api.request("POST", "/auth/refresh", { refreshToken });
const use = (accessToken) =>
  outcomeOf(exchange.client(accessToken).request("GET", "/me"));
const signIn = ({ email, password }, device) =>
  exchange.api.post("/auth/login", { email, password, device });

test("an access token lasts 15 minutes by the exchange's clock", async () => {
  const { accessToken } = await exchange.createUser();

  exchange.clock.advance(15 * MINUTE_MS - 1);
  assert.equal(await use(accessToken), "200");
  exchange.clock.advance(1);
  assert.equal(await use(accessToken), "401 unauthorized");
});

test("a 51st session ends the one that was unused the longest", async () => {
  const ana = await exchange.createUser();
  exchange.clock.advance(1);
  for (let count = 2; count <= 50; count += 1) await signIn(ana);
  assert.equal(await use(ana.accessToken), "200");

  const { accessToken } = await signIn(ana);

  assert.equal(await use(ana.accessToken), "401 unauthorized");
  assert.equal(
    (await exchange.client(accessToken).get("/sessions")).items.length,
    50,
  );
});

test("altered tokens are refused, and leave the session as it was", async () => {
  const [ana, bo] = [await exchange.createUser(), await exchange.createUser()];
  const [header, , signature] = ana.accessToken.split(".");
  const claims = bo.accessToken.split(".")[1];
  const unsigned = Buffer.from('{"alg":"none"}').toString("base64url");

  for (const token of [
    `${header}.${claims}.${signature}`,
    `${unsigned}.${claims}.`,
    ana.refreshToken,
  ]) {
    assert.equal(await use(token), "401 unauthorized");
  }
  for (const token of [
    ana.refreshToken.replace(".0.", ".1."),
    ana.accessToken,
    "",
    "\0",
  ]) {
    assert.equal(await outcomeOf(refresh(token)), "401 unauthorized");
  }
  assert.equal(await outcomeOf(refresh(ana.refreshToken)), "200");
});

test("a refresh token works until its successor is used, however long after its answer was lost", async () => {
  const ana = await exchange.createUser();
  await refresh(ana.refreshToken);

  exchange.clock.advance(20 * DAY_MS);
  const { body: successor } = await refresh(ana.refreshToken);
  assert.equal(await use(successor.accessToken), "200");
  assert.equal(await outcomeOf(refresh(successor.refreshToken)), "200");
});

test("of two parties who share a refresh token, the second to go on ends the session", async () => {
  const ana = await exchange.createUser();
  const { body: thief } = await refresh(ana.refreshToken);
  const { body: owner } = await refresh(ana.refreshToken);
  const { body: thiefLater } = await refresh(thief.refreshToken);

  assert.equal(
    await outcomeOf(refresh(owner.refreshToken)),
    "401 unauthorized",
  );
  assert.equal(await use(thiefLater.accessToken), "401 unauthorized");
  assert.equal(
    await outcomeOf(refresh(thiefLater.refreshToken)),
    "401 unauthorized",
  );
});

test("a refresh token older than the previous one ends the session at once", async () => {
  const ana = await exchange.createUser();
  const { body: second } = await refresh(ana.refreshToken);
  const { body: third } = await refresh(second.refreshToken);

  assert.equal(await outcomeOf(refresh(ana.refreshToken)), "401 unauthorized");
  assert.equal(await use(third.accessToken), "401 unauthorized");
});

test("parallel refreshes all succeed", async () => {
  const ana = await exchange.createUser();
  assert.deepEqual(await inParallel(10, () => refresh(ana.refreshToken)), {
    200: 10,
  });
});

test("a refresh token lasts 30 days", async () => {
  const ana = await exchange.createUser();

  exchange.clock.advance(30 * DAY_MS - 1000);
  const { status, body } = await refresh(ana.refreshToken);
  assert.equal(status, 200);

  exchange.clock.advance(30 * DAY_MS);
  assert.equal(await outcomeOf(refresh(body.refreshToken)), "401 unauthorized");
});

test("signing out stops that session's tokens at once, tells listeners, and holds after a restart", async () => {
  const ana = await exchange.createUser();
  const other = await signIn(ana);
  const { sessionId } = exchange.context.tokens.verify(ana.accessToken);
  const announced = [];
  exchange.context.tokens.onEnded((ids) => announced.push(...ids));

  await ana.post("/auth/logout");
  assert.deepEqual(announced, [sessionId]);
  assert.equal(await use(ana.accessToken), "401 unauthorized");

  await exchange.restart();
  assert.equal(await use(ana.accessToken), "401 unauthorized");
  assert.equal(await outcomeOf(refresh(ana.refreshToken)), "401 unauthorized");
  assert.equal(await use(other.accessToken), "200");
});

test("a user sees their own devices and can sign one out", async () => {
  const [ana, bo] = [await exchange.createUser(), await exchange.createUser()];
  const device = { name: "Pixel 9", os: "Android 16", rooted: true };
  const phone = await signIn(ana, device);

  const { items } = await ana.get("/sessions");
  assert.deepEqual(
    items.map(({ current, device, address }) => ({ current, device, address })),
    [
      {
        current: true,
        device: { name: null, os: null, rooted: false },
        address: "127.0.0.1",
      },
      { current: false, device, address: "127.0.0.1" },
    ],
  );

  assert.equal(
    (await bo.refused.delete(`/sessions/${items[1].id}`)).status,
    404,
  );
  await ana.delete(`/sessions/${items[1].id}`);
  assert.equal(await use(phone.accessToken), "401 unauthorized");
  assert.equal((await ana.get("/sessions")).items.length, 1);
});

test("expired sessions, sign-ups, codes and counts are deleted", async () => {
  await exchange.api.post("/auth/signup", {
    email: "late@example.com",
    password: "never verified 1",
    country: "PT",
  });
  exchange.clock.advance(31 * DAY_MS);
  await exchange.context.jobs.runNow("delete-expired-credentials");

  for (const table of ["sessions", "signups", "mailed_codes", "attempts"]) {
    assert.deepEqual(
      await exchange.db.row(`SELECT count(*) FROM ${table}`),
      { count: 0 },
      table,
    );
  }
});

test("a new token secret signs nobody out while the previous one is set", async () => {
  const [ana, bo] = [await exchange.createUser(), await exchange.createUser()];
  const { environment } = exchange;

  environment.PREVIOUS_TOKEN_SECRET = environment.TOKEN_SECRET;
  environment.TOKEN_SECRET = "n".repeat(32);
  await exchange.restart();
  assert.equal(await use(ana.accessToken), "200");
  const { body: renewed } = await refresh(ana.refreshToken);

  delete environment.PREVIOUS_TOKEN_SECRET;
  await exchange.restart();
  assert.equal(await outcomeOf(refresh(renewed.refreshToken)), "200");
  assert.equal(await use(bo.accessToken), "401 unauthorized");
  assert.equal(await outcomeOf(refresh(bo.refreshToken)), "401 unauthorized");
});
